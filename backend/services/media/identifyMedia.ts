import { MAX_DURATION_SEC } from '@pathlamp/domain/lessons';
import { isMediaExtension, MEDIA_FORMATS } from '@pathlamp/domain/media';
import { message } from '@pathlamp/locales/message';
import { faultOfPdf } from '../../formats/pdf';
import { describeMovie, describeMp3 } from '../../formats/recording';
import { invalid } from '../../refusal';
import { labelOf, MP4_FAMILY, sizeWithinLimit, wrongType } from './mediaFormat';

const damaged = () => invalid(message('media.errors.damagedRecording'));

async function identifyPdf(file: string) {
  const fault = await faultOfPdf(file);
  if (fault) throw invalid(message(`media.errors.${fault}`));
  return { extension: 'pdf', durationSec: null, playsEverywhere: true };
}

/** An MP3 that begins with padding has no label, and Android's recorders label their m4a an mp4 or a 3gp. */
async function identifyRecording(file: string, label = 'mp3') {
  const describe = MP4_FAMILY.includes(label) ? describeMovie : describeMp3;
  const recording = await describe(file).catch(() => Promise.reject(damaged()));
  if (!recording) throw wrongType();
  const { seconds, audio } = recording;
  // The picture in an m4a is its cover.
  const video = label === 'm4a' ? null : recording.video;
  const tracks = [video, audio].filter((track) => track !== null);
  // The length that an MP3 states may be only a guess.
  const cut = label !== 'mp3' && tracks.some(({ isShort }) => isShort);
  if (!(seconds > 0) || tracks.length === 0 || cut) throw damaged();
  if (seconds > MAX_DURATION_SEC) throw invalid(message('lessons.errors.tooLongRecording'));
  return {
    extension: video || label === 'mp3' ? label.replace('m4v', 'mp4') : 'm4a',
    durationSec: Math.max(1, Math.round(seconds)),
    playsEverywhere: tracks.every(({ isCommon }) => isCommon),
  };
}

/** Reads a PDF or a recording through, and refuses one with which no learner could complete a lesson. */
export async function identifyMedia(file: string) {
  const label = await labelOf(file);
  const { extension, ...facts } = await (label === 'pdf'
    ? identifyPdf(file)
    : identifyRecording(file, label));
  if (!isMediaExtension(extension)) throw wrongType();
  const mediaType = MEDIA_FORMATS[extension].kind;
  return { extension, mediaType, bytes: await sizeWithinLimit(file, mediaType), ...facts };
}
