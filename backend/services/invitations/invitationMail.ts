import { locate } from '@pathlamp/domain/endpoint';
import { INVITATION_DAYS, invitationsApi } from '@pathlamp/domain/invitations';
import { addHours } from 'date-fns/addHours';
import type { Call, Services } from '../../context';
import type { Mail } from '../../platform/mailer';
import type { Letter } from '../../platform/mailLayout';
import {
  clearMailed,
  type DueInvitation,
  markRefused,
  noteMailFailure,
  selectDueInvitation,
  stampMailed,
} from '../../queries/invitations/invitationMail';
import { selectLogoOf } from '../../queries/logos/logos';
import { notFound } from '../../refusal';
import { inLanguage, translatorFor } from '../../wording';
import { sendPaced } from '../mail/pacing';
import { expiryFrom, linkOf } from './links';

/** Whoever types a stranger's address also types the names, which must not carry a link or a number to call. */
function harmless(name: string) {
  const words = name.replace(/\.(?! |$)|[^\p{L}\p{M}\p{N} .,'’&-]/gu, ' ');
  const digits = words.match(/\p{N}/gu)?.length ?? 0;
  return (digits > 4 ? words.replace(/[\p{N}-]/gu, ' ') : words).replace(/ +/g, ' ').trim();
}

async function mailOf(
  services: Services,
  { email, language, seed, addressDigest, name, churchId, churchName }: DueInvitation,
): Promise<Mail> {
  const t = translatorFor(language);
  const facts = { name: harmless(name), church: harmless(churchName), days: INVITATION_DAYS };
  const { url: path } = locate(invitationsApi.refuse, { token: addressDigest.toString('hex') });
  const url = inLanguage(`${services.settings.PUBLIC_URL}/api${path}`, language);
  // A picture can't be made harmless, so it is sent only where strangers can't make a church.
  const logo =
    services.settings.SIGN_UP === 'invited' ? await selectLogoOf(services.db, churchId) : undefined;
  return {
    to: email,
    logo,
    language,
    subject: t('invitations.letter.subject', facts),
    paragraphs: t('invitations.letter.body', facts).split('\n'),
    link: { label: t('invitations.letter.action'), url: linkOf(services, seed) },
    postscript: t('invitations.letter.postscript', facts),
    unsubscribe: { label: t('invitations.letter.refuse'), url, oneClickUrl: url },
  };
}

export async function sendDueInvitations(services: Services, stopping?: AbortSignal) {
  const { db, clock } = services;
  while (!stopping?.aborted) {
    const now = clock();
    const due = await selectDueInvitation(db, now);
    if (!due) return;
    const outcome = await sendPaced(services, await mailOf(services, due), {
      set: () => stampMailed(db, due, now, expiryFrom(now)),
      clear: () => clearMailed(db, due),
    });
    if (outcome === 'hourIsFull' || outcome === 'serverIsDown') return;
    if (outcome === 'badAddress') await noteMailFailure(db, due, null);
    if (outcome === 'deferred' || outcome === 'refused') await noteMailFailure(db, due, addHours(now, 1));
  }
}

export function askToRefuse({ t }: Call): Letter {
  return {
    subject: t('invitations.refusal.question'),
    paragraphs: [t('invitations.refusal.help')],
    confirm: t('invitations.letter.refuse'),
  };
}

export async function refuseInvitations({ db, t }: Call, { token }: { token: string }): Promise<Letter> {
  if (!(await markRefused(db, Buffer.from(token, 'hex')))) throw notFound('address');
  return { subject: t('invitations.refusal.done'), paragraphs: [t('invitations.refusal.help')] };
}
