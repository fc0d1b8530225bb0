import { message } from '@pathlamp/locales/message';
import { endpoint, replies } from './endpoint';
import { noInput } from './fields';
import * as z from './zod';

export const MEDIA_KINDS = ['image', 'video', 'audio', 'pdf'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];
export type MediaType = MediaKind | 'none';

export const MEDIA_FORMATS = {
  jpg: { kind: 'image', mime: 'image/jpeg' },
  png: { kind: 'image', mime: 'image/png' },
  mp4: { kind: 'video', mime: 'video/mp4' },
  mov: { kind: 'video', mime: 'video/quicktime' },
  m4a: { kind: 'audio', mime: 'audio/mp4' },
  mp3: { kind: 'audio', mime: 'audio/mpeg' },
  pdf: { kind: 'pdf', mime: 'application/pdf' },
} as const satisfies Record<string, { kind: MediaKind; mime: string }>;
export type MediaExtension = keyof typeof MEDIA_FORMATS;

export function isMediaExtension(extension: string | undefined): extension is MediaExtension {
  return extension !== undefined && Object.keys(MEDIA_FORMATS).includes(extension);
}

export const MEGABYTE = 1024 * 1024;

export function maxBytes(kind: MediaKind) {
  return (kind === 'video' ? 500 : 25) * MEGABYTE;
}

export const WRONG_TYPE_MESSAGE = message('media.errors.wrongType');
export const TOO_LARGE_MESSAGE = message('media.errors.tooLarge');

const OTHER_SPELLINGS: Record<string, MediaExtension> = { jpeg: 'jpg', jfif: 'jpg', m4v: 'mp4' };

/** What a name and size alone show to be wrong with a file. The server goes on to judge its bytes. */
export function problemWithFile({ name, bytes, kind }: { name: string; bytes: number; kind: MediaKind }) {
  const ending = /\.([a-z][a-z\d]{2,4})$/.exec(name.trim().toLowerCase())?.[1];
  const extension = ending && (OTHER_SPELLINGS[ending] ?? ending);
  if (extension !== undefined && !isMediaExtension(extension)) return WRONG_TYPE_MESSAGE;
  return bytes > maxBytes(extension ? MEDIA_FORMATS[extension].kind : kind) ? TOO_LARGE_MESSAGE : undefined;
}

export function isPlayable(type: MediaType) {
  return type === 'video' || type === 'audio';
}

/** A browser's media elements send no headers, so there the token travels in this cookie. */
export const MEDIA_COOKIE = 'pathlamp_media';

export const mediaKey = z.string().regex(/^[0-9a-f-]{36}\.[a-z0-9]{3}$/, message('media.errors.badKey'));

export interface UploadedMedia {
  key: string;
  mediaType: MediaKind;
  bytes: number;
  durationSec: number | null;
  /** False for a recording, such as an HEVC video, that some devices can't decode. */
  playsEverywhere: boolean;
  /** A picture's size in pixels. */
  width?: number;
  height?: number;
}

export interface StorageUse {
  usedBytes: number;
  quotaBytes: number;
  /** Whether confirming the account's address would raise its quota. */
  growsOnceVerified: boolean;
}

export function storageFullMessage({ growsOnceVerified }: StorageUse) {
  return growsOnceVerified ? message('media.errors.unverifiedQuota') : message('media.errors.quota');
}

export function hasRoom({ usedBytes, quotaBytes }: StorageUse, bytes: number) {
  return usedBytes + bytes <= quotaBytes;
}

export const mediaApi = {
  upload: endpoint({
    method: 'POST',
    path: '/media',
    access: 'signedIn',
    input: noInput,
    reply: replies<UploadedMedia>(),
    status: 201,
    repeatable: true,
  }),
  download: endpoint({
    method: 'GET',
    path: '/media/:key',
    access: 'mediaViewer',
    input: z.object({ key: mediaKey, size: z.literal('small').optional() }),
    reply: replies(),
  }),
  /** Gives back an upload of the caller's that was never saved in a course. */
  discard: endpoint({
    method: 'DELETE',
    path: '/media/:key',
    access: 'signedIn',
    input: z.object({ key: mediaKey }),
    reply: replies(),
    repeatable: true,
  }),
  storage: endpoint({
    method: 'GET',
    path: '/me/storage',
    access: 'signedIn',
    input: noInput,
    reply: replies<StorageUse>(),
  }),
};
