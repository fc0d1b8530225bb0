import { hasRoom, MEGABYTE, storageFullMessage, type UploadedMedia } from '@pathlamp/domain/media';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import type { Services, UserCall } from '../../context';
import type { Database } from '../../platform/database';
import { selectUser } from '../../queries/accounts/users';
import {
  deleteMediaUnusedSince,
  deleteReleasedMedia,
  deleteReservation,
  deleteUnsavedUpload,
  insertMedia,
  insertReservation,
  lockStorage,
  noteUnusedMedia,
  selectStoredBytes,
} from '../../queries/media/media';
import { diskFull, notFound, Refusal } from '../../refusal';

/** How long a file waits for a draft on someone's device to be saved. */
const UNUSED_HOURS = 30 * 24;
const UNVERIFIED_QUOTA_BYTES = 1024 * MEGABYTE;
/** Left free for the database, the logs and the system. */
export const DISK_RESERVE_BYTES = 1024 * MEGABYTE;
const RESERVATION_MINUTES = 5;

/** An upload under way, with the room that is held for it. */
export type UploadCall = UserCall & { reservationId?: string };

/** The rows are committed last, so a crash can leave a row for the next sweep but never a file without one. */
function removeMedia({ db, mediaStore }: Services, deleteRows: (db: Database) => Promise<string[]>) {
  return db.transaction(async (inner) => {
    const keys = await deleteRows(inner);
    for (const key of keys) await mediaStore.remove(key);
    return keys.length;
  });
}

export async function getStorageUse({ db, userId, settings, now }: UserCall) {
  const fullQuota = settings.MEDIA_QUOTA_MB * MEGABYTE;
  const growsOnceVerified =
    fullQuota > UNVERIFIED_QUOTA_BYTES && !(await selectUser(db, userId)).emailVerified;
  const quotaBytes = growsOnceVerified ? UNVERIFIED_QUOTA_BYTES : fullQuota;
  return { ...(await selectStoredBytes(db, userId, now)), quotaBytes, growsOnceVerified };
}

/** In a transaction, gives up the upload's room and checks that this many bytes fit in its place. */
async function assertRoom(call: UploadCall, bytes: number) {
  await lockStorage(call.db, call.userId);
  await deleteReservation(call.db, call.reservationId);
  const storage = await getStorageUse(call);
  if (!hasRoom(storage, bytes)) throw new Refusal(413, 'storage_full', storageFullMessage(storage));
  return storage;
}

export async function assertDiskRoom({ mediaStore, log }: Services, bytes: number) {
  if ((await mediaStore.freeBytes()) - bytes >= DISK_RESERVE_BYTES) return;
  log.warn('An upload was refused, since the disk of MEDIA_DIR is nearly full');
  throw diskFull();
}

/** Holds room for an upload for the next few minutes, if its account and the disk have it. */
export async function reserveRoom(upload: UploadCall, announced: number, received: number) {
  const bytes = Math.max(announced, received);
  await assertDiskRoom(upload, bytes - received);
  upload.reservationId = await upload.db.transaction(async (db) => {
    const now = upload.clock();
    await assertRoom({ ...upload, db, now }, bytes);
    return insertReservation(db, upload.userId, bytes, addMinutes(now, RESERVATION_MINUTES));
  });
}

export function releaseRoom({ db, reservationId }: UploadCall) {
  return deleteReservation(db, reservationId);
}

/** Counts a file against its owner's quota. Files that they took out of lessons go early to make room. */
export function registerMedia(outer: UploadCall, media: UploadedMedia) {
  const { userId, now } = outer;
  return outer.db.transaction(async (db) => {
    const call = { ...outer, db };
    const { diskBytes, quotaBytes } = await assertRoom(call, media.bytes);
    await insertMedia(db, media, userId, now);
    if (diskBytes + media.bytes > quotaBytes) await removeMedia(call, () => deleteReleasedMedia(db, userId));
  });
}

/** Removes an upload of the caller's unless a course has taken it, and says whether it did. */
export async function discardUnsaved(call: UserCall, key: string) {
  return (await removeMedia(call, (db) => deleteUnsavedUpload(db, call.userId, key))) > 0;
}

export async function discardUpload(call: UserCall, { key }: { key: string }) {
  if (!(await discardUnsaved(call, key))) throw notFound('file');
}

export async function sweepMedia(services: Services) {
  const now = services.clock();
  await services.mediaStore.removeScratchFiles(subHours(now, 1));
  await noteUnusedMedia(services.db, now);
  await removeMedia(services, (db) => deleteMediaUnusedSince(db, subHours(now, UNUSED_HOURS)));
}
