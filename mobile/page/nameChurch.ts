import type { ErrorReply } from '@pathlamp/domain/endpoint';
import type { InvitingChurch } from '@pathlamp/domain/invitations';
import { askedEarly, INVITING_IDS } from '@/lib/earlyInvitation';

async function lookUp(code: string) {
  const reply = await fetch(`/api/invitations/${code}/church`);
  if (reply.ok) return (await reply.json()) as InvitingChurch;
  return ((await reply.json()) as ErrorReply).error.code === 'not_found' ? 'dead' : undefined;
}

/** Puts an invitation's church into the room that the form holds for it. Saying that it is dead is left to the app. */
export async function nameChurch(early: Element) {
  const [name, logo] = [INVITING_IDS.name, INVITING_IDS.logo].map((id) => early.querySelector(`#${id}`));
  if (!name) return;
  const code = location.pathname.split('/')[2] ?? '';
  const answer = lookUp(code).catch(() => undefined);
  askedEarly[code] = { answer };
  const church = await answer;
  if (!church || church === 'dead') return;
  askedEarly[code] = { church };
  name.textContent = church.name;
  if (!church.logo) return;
  const picture = Object.assign(new Image(), { src: church.logo.image, alt: '' });
  picture.style.cssText = 'height: 100%; border-radius: 12px';
  logo?.replaceChildren(picture);
}
