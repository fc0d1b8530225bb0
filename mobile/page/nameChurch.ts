import type { InvitingChurch } from '@pathlamp/domain/invitations';
import { heardEarly, INVITING_IDS } from '@/lib/earlyInvitation';

/** Puts an invitation's church into the room that the form holds for it. What a refusal means is left to the app. */
export async function nameChurch(early: Element) {
  const [name, logo] = [INVITING_IDS.name, INVITING_IDS.logo].map((id) => early.querySelector(`#${id}`));
  if (!name) return;
  const code = location.pathname.split('/')[2] ?? '';
  const reply = await fetch(`/api/invitations/${code}/church`);
  if (!reply.ok) return;
  const church = (await reply.json()) as InvitingChurch;
  heardEarly[code] = church;
  name.textContent = church.name;
  if (!church.logo) return;
  const picture = Object.assign(new Image(), { src: church.logo.image, alt: '' });
  picture.style.cssText = 'height: 100%; border-radius: 12px';
  logo?.replaceChildren(picture);
}
