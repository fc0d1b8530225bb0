import { startSignInProvider } from '../../../dev/signInProvider';
import { answerFrom, newEmail, openMail, recoveryMail } from '../../support/accounts';
import { PASSWORD } from '../../support/world';
import { EVERYONE, SIGNED_IN } from './stage';

let started;

/** The provider that the world was started with or, failing that, one that its running server is told about. */
async function providersOf(world) {
  if (world.providers) return world.providers;
  const providers = await (started ??= startSignInProvider());
  const { GOOGLE_CLIENT_ID, GOOGLE_ISSUER } = providers.environment;
  Object.assign(world.services.settings, { GOOGLE_CLIENT_ID, GOOGLE_ISSUER });
  return providers;
}

const answer = async (world) => answerFrom(await providersOf(world));

export default {
  'GET /about': [EVERYONE, () => ['/about']],
  'POST /auth/revoke': [EVERYONE, () => ['/auth/revoke', { unsignedToken: 'a.b' }]],
  'POST /auth/recovery/code': [EVERYONE, () => ['/auth/recovery/code', { email: newEmail() }]],
  'POST /auth/recovery': [
    EVERYONE,
    async ({ world }) => {
      const { email } = await world.person();
      return ['/auth/recovery', { email, code: (await recoveryMail(world, email)).code, password: PASSWORD }];
    },
  ],
  'GET /auth/social/:provider/start': [
    EVERYONE,
    async ({ world }) => {
      await providersOf(world);
      return [
        `/auth/social/google/start?redirect_uri=pathlamp://signing-in&state=abcdefgh&nonce=${'a'.repeat(64)}`,
      ];
    },
  ],
  'POST /auth/social/return': [EVERYONE, () => ['/auth/social/return']],
  'POST /auth/social': [EVERYONE, async ({ world }) => ['/auth/social', await answer(world)]],
  'POST /auth/social/code': [EVERYONE, async ({ world }) => ['/auth/social/code', await answer(world)]],

  'GET /me/account': [SIGNED_IN, () => ['/me/account']],
  'GET /me/data': [SIGNED_IN, () => ['/me/data']],
  'POST /me/proof/code': [SIGNED_IN, () => ['/me/proof/code']],
  'POST /me/proof': [SIGNED_IN, () => ['/me/proof', { password: PASSWORD }]],
  'POST /me/email/code': [SIGNED_IN, () => ['/me/email/code', { email: newEmail() }]],
  'PUT /me/email': [
    SIGNED_IN,
    async ({ world }, { email }) => [
      '/me/email',
      { email, code: email && (await openMail(world, email, /Confirm your email/)).code },
    ],
  ],
  'PUT /me/password': [SIGNED_IN, () => ['/me/password', { password: PASSWORD }]],
  'DELETE /me/providers/:provider': [SIGNED_IN, () => ['/me/providers/google']],
  'DELETE /me/other-sessions': [SIGNED_IN, () => ['/me/other-sessions']],
  'DELETE /me': [
    SIGNED_IN,
    async ({ church, member }, caller) => {
      if (caller === church.admin)
        await caller.patch(`/churches/${church.id}/members/${member.id}`, { role: 'admin' });
      return ['/me'];
    },
  ],
};
