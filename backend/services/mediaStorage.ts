import { hasRoom, MEGABYTE, STORAGE_FULL_MESSAGE, type UploadedMedia } from '@pathlamp/domain/media';
import { subHours } from 'date-fns/subHours';
import type { Services, UserCall } from '../context';
import type { Database } from '../platform/database';
import {
  deleteMediaUnusedSince,
  deleteReleasedMedia,
  deleteUnsavedUpload,
  insertMedia,
  lockStorage,
  noteUnusedMedia,
  selectStoredBytes,
} from '../queries/media';
import { notFound, Refusal } from '../refusal';

/** How long a file waits for a draft on someone's device to be saved. */
const UNUSED_HOURS = 30 * 24;

/** The rows are committed last, so a crash can leave a row for the next sweep but never a file without one. */
function removeMedia({ db, mediaStore }: Services, deleteRows: (db: Database) => Promise<string[]>) {
  return db.transaction(async (inner) => {
    const keys = await deleteRows(inner);
    for (const key of keys) await mediaStore.remove(key);
    return keys.length;
  });
}

export async function getStorageUse({ db, userId, settings }: UserCall) {
  return { ...(await selectStoredBytes(db, userId)), quotaBytes: settings.MEDIA_QUOTA_MB * MEGABYTE };
}

export async function assertRoom(call: UserCall, bytes: number) {
  const storage = await getStorageUse(call);
  if (!hasRoom(storage, bytes)) throw new Refusal(413, 'storage_full', STORAGE_FULL_MESSAGE);
  return storage;
}

/** Counts a file against its owner's quota. Files that they took out of lessons go early to make room. */
export function registerMedia(outer: UserCall, media: UploadedMedia) {
  const { userId, now } = outer;
  return outer.db.transaction(async (db) => {
    const call = { ...outer, db };
    await lockStorage(db, userId);
    const { diskBytes, quotaBytes } = await assertRoom(call, media.bytes);
    await insertMedia(db, media, userId, now);
    if (diskBytes + media.bytes > quotaBytes) await removeMedia(call, () => deleteReleasedMedia(db, userId));
  });
}

export async function discardUpload(call: UserCall, { key }: { key: string }) {
  if ((await removeMedia(call, (db) => deleteUnsavedUpload(db, call.userId, key))) === 0)
    throw notFound('File');
}

export async function sweepMedia(services: Services) {
  const now = services.clock();
  await services.mediaStore.removeScratchFiles(subHours(now, 1));
  await noteUnusedMedia(services.db, now);
  await removeMedia(services, (db) => deleteMediaUnusedSince(db, subHours(now, UNUSED_HOURS)));
}
