import * as z from 'zod';
import { endpoint, replies } from './endpoint';
import { noInput } from './fields';

export type MediaKind = 'image' | 'video' | 'audio' | 'pdf';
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

export const WRONG_TYPE_MESSAGE =
  'That kind of file is not allowed. Use jpg, png, mp4, mov, m4a, mp3 or pdf.';
export const TOO_LARGE_MESSAGE =
  'That file is too large. A video can be up to 500 MB, other files up to 25 MB.';

export function isPlayable(type: MediaType) {
  return type === 'video' || type === 'audio';
}

/** A browser's media elements send no headers, so there the token travels in this cookie. */
export const MEDIA_COOKIE = 'pathlamp_media';

export const mediaKey = z.string().regex(/^[0-9a-f-]{36}\.[a-z0-9]{3}$/, 'That file was not found.');

export interface UploadedMedia {
  key: string;
  mediaType: MediaKind;
  bytes: number;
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
    input: z.object({ key: mediaKey }),
    reply: replies(),
  }),
};
