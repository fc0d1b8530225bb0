import type { ParsedInputOf } from '@pathlamp/domain/endpoint';
import { type Logo, type logosApi, NO_LOGO } from '@pathlamp/domain/logos';
import { message } from '@pathlamp/locales/message';
import { fileTypeFromBuffer } from 'file-type';
import type { Call, UserCall } from '../../context';
import { prepareLogo } from '../../formats/logo';
import { lockChurch } from '../../queries/churches/churches';
import { deleteLogo, saveLogo, selectLogo, selectLogoOf, type StoredLogo } from '../../queries/logos/logos';
import { found, Refusal } from '../../refusal';
import { digestOf } from '../auth/sessions';
import { refuseUnseenChange } from '../common/unseenChange';

type Change = ParsedInputOf<typeof logosApi.save>;

const LOGOS_PER_ACCOUNT = { name: 'logo', tries: 30, minutes: 60 };

const asShown = ({ png, ...logo }: StoredLogo): Logo => ({
  ...logo,
  image: `data:image/png;base64,${png.toString('base64')}`,
});

export async function getLogo({ db }: Call, { key }: { key: string }) {
  return asShown(found(await selectLogo(db, key), 'file'));
}

export async function getLogoOf({ db }: Call, churchId: string) {
  const logo = await selectLogoOf(db, churchId);
  return logo ? asShown(logo) : null;
}

function changeLogo(call: UserCall, { churchId, replaces }: Change, wanted: StoredLogo | undefined) {
  return call.db.transaction(async (db) => {
    await lockChurch(db, churchId);
    refuseUnseenChange({
      present: { key: (await selectLogoOf(db, churchId))?.key ?? NO_LOGO },
      replaces: replaces === undefined ? undefined : { key: replaces },
      wanted: { key: wanted?.key ?? NO_LOGO },
    });
    await (wanted ? saveLogo(db, churchId, wanted) : deleteLogo(db, churchId));
  });
}

export async function uploadLogo(call: UserCall, change: Change, receive: () => Promise<Buffer>) {
  await call.limiter.spend([LOGOS_PER_ACCOUNT, call.userId]);
  const file = await receive();
  const label = (await fileTypeFromBuffer(file))?.ext;
  if (label !== 'jpg' && label !== 'png')
    throw new Refusal(415, 'wrong_type', message('logos.errors.wrongType'));
  const { png, aspect } = await prepareLogo(file);
  // The same picture gets the same key, so a retry after a lost reply isn't taken for another admin's change.
  const key = digestOf(call, `logo ${change.churchId} ${png.toString('base64')}`).toString('hex', 0, 16);
  await changeLogo(call, change, { key, aspect, png });
  return asShown({ key, aspect, png });
}

export const removeLogo = (call: UserCall, change: Change) => changeLogo(call, change, undefined);
