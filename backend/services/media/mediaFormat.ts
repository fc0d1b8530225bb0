import { stat } from 'node:fs/promises';
import { MAX_DURATION_SEC } from '@pathlamp/domain/lessons';
import {
  isMediaExtension,
  maxBytes,
  MEDIA_FORMATS,
  TOO_LARGE_MESSAGE,
  WRONG_TYPE_MESSAGE,
} from '@pathlamp/domain/media';
import { fileTypeFromFile } from 'file-type';
import { mp3Seconds } from '../../formats/mp3';
import { describeMp4 } from '../../formats/mp4';
import { Refusal } from '../../refusal';

interface Format {
  extension: string | undefined;
  seconds?: number;
  playsEverywhere?: boolean;
}

const MP4_FAMILY = ['mp4', 'm4v', 'mov', 'm4a', '3gp'];
/** H.264 and AAC. */
const COMMON_CODECS = ['avc1', 'avc3', 'mp4a'];

/** The label at the start of these files misleads: Android's recorders call their m4a an mp4 or a 3gp. */
async function formatByTracks(file: string, label: string): Promise<Format> {
  const { isMovie, video, audio, seconds } = await describeMp4(file);
  // Notes that begin “The free gift” have the first bytes of an old QuickTime film.
  if (!isMovie) return { extension: undefined };
  const isAudio = label === 'm4a' || (video.length === 0 && audio.includes('mp4a'));
  const codecs = isAudio ? [audio[0]] : [video[0], ...audio.slice(0, 1)];
  return {
    extension: isAudio ? 'm4a' : label.replace('m4v', 'mp4'),
    seconds,
    playsEverywhere: codecs.every((codec = '') => COMMON_CODECS.includes(codec)),
  };
}

async function formatOf(file: string): Promise<Format> {
  const extension = (await fileTypeFromFile(file))?.ext;
  if (extension === 'mp3') return { extension, seconds: await mp3Seconds(file) };
  return extension && MP4_FAMILY.includes(extension) ? formatByTracks(file, extension) : { extension };
}

/** Judges a file by its bytes, and refuses a type that isn't allowed or a size over its type's limit. */
export async function identifyMedia(file: string) {
  const { extension, seconds = 0, playsEverywhere = true } = await formatOf(file);
  if (!isMediaExtension(extension)) throw new Refusal(415, 'wrong_type', WRONG_TYPE_MESSAGE);
  const mediaType = MEDIA_FORMATS[extension].kind;
  const { size: bytes } = await stat(file);
  if (bytes > maxBytes(mediaType)) throw new Refusal(413, 'too_large', TOO_LARGE_MESSAGE);
  const durationSec = seconds > 0 && seconds <= MAX_DURATION_SEC ? Math.max(1, Math.round(seconds)) : null;
  return { extension, mediaType, bytes, durationSec, playsEverywhere };
}
