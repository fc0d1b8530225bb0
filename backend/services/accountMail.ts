import { CODE_MINUTES } from '@pathlamp/domain/auth';
import type { User } from '@pathlamp/domain/users';
import type { Call } from '../context';
import type { Letter } from '../platform/mailLayout';
import { deliverLater } from './mailDelivery';

// No letter quotes a name: whoever types someone else's address must not get to write to them.
const LIFE = `It works once, for ${CODE_MINUTES} minutes. Don’t share it with anyone.`;

export const letters = {
  confirmAddress: (code: string) => ({
    subject: 'Confirm your email for Pathlamp',
    paragraphs: ['Enter this code in Pathlamp to confirm that this address is yours.'],
    code,
    postscript: `${LIFE} You can ask for a new one in your Profile. If you don’t use Pathlamp, ignore this email.`,
  }),
  recovery: (code: string, url: string) => ({
    subject: 'Reset your Pathlamp password',
    paragraphs: [
      'Enter this code in Pathlamp, or use the link under it. All your progress is waiting for you.',
    ],
    code,
    link: { label: 'Choose a new password', url },
    postscript: `${LIFE} If you didn’t ask for it, ignore this email and your password stays as it is.`,
  }),
  linking: (code: string, provider: string) => ({
    subject: `Finish signing in to Pathlamp with ${provider}`,
    paragraphs: [`Enter this code in Pathlamp to sign in with ${provider} under this address.`],
    code,
    postscript: `${LIFE} If this wasn’t you, ignore this email and nothing changes.`,
  }),
  proof: (code: string) => ({
    subject: 'Confirm it’s you in Pathlamp',
    paragraphs: ['Enter this code in Pathlamp to change your email or password, or to delete your account.'],
    code,
    postscript: `${LIFE} If this wasn’t you, open Account in your Profile and sign out your other devices.`,
  }),
  passwordChanged: {
    subject: 'Your Pathlamp password was changed',
    paragraphs: ['Your account has a new password, and your other devices were signed out.'],
    postscript:
      'If this wasn’t you, choose “Forgot password?” on the sign-in screen to take your account back.',
  },
  unlinked: (provider: string) => ({
    subject: `${provider} was unlinked from your Pathlamp account`,
    paragraphs: [`${provider} is no longer linked to your account, and your other devices were signed out.`],
    postscript:
      'If this wasn’t you, choose “Forgot password?” on the sign-in screen to take your account back.',
  }),
  emailChanged: (email: string) => ({
    subject: 'Your Pathlamp email was changed',
    paragraphs: [`Your account now uses ${email} instead of this address.`],
    postscript: 'If this wasn’t you, reply to this email at once.',
  }),
  deleted: {
    subject: 'Your Pathlamp account was deleted',
    paragraphs: [
      'Your account has been erased, with your progress, points and certificates. This is our last email to you.',
      'Thank you for learning with us. You are welcome back at any time.',
    ],
  },
};

/** Tells of a change to an account, unless its address may be a stranger's. */
export function notify(call: Call, { email, emailVerified }: User, letter: Letter) {
  if (email && emailVerified) deliverLater(call, { to: email, ...letter });
}
