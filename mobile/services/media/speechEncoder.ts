import { registerMp3Encoder } from '@mediabunny/mp3-encoder';
import { maxBytes } from '@pathlamp/domain/media';
import { BlobSource, BufferTarget, Conversion, Input, MP3, Mp3OutputFormat, MP4, Output } from 'mediabunny';
import { t } from '@/lib/i18n';
import { UserFacingError } from '@/services/api/errors';
import type { Shrinking } from './shrinkRecording';

/** MP3's bit rates at which speech is clear, best first. */
const BIT_RATES = [64_000, 56_000, 48_000, 40_000, 32_000, 24_000];
const ROOM_BYTES = maxBytes('audio') * 0.99;

registerMp3Encoder();

async function convert(input: Input, { signal, onProgress }: Shrinking) {
  const seconds = await input.computeDuration();
  const bitrate = BIT_RATES.find((rate) => (rate / 8) * seconds <= ROOM_BYTES);
  if (!bitrate) throw new UserFacingError(t('editor.shrink.tooLong'));
  const output = new Output({ format: new Mp3OutputFormat(), target: new BufferTarget() });
  const conversion = await Conversion.init({
    input,
    output,
    video: { discard: true },
    audio: {
      bitrate,
      numberOfChannels: 1,
      sampleRate: bitrate >= 48_000 ? 44_100 : 22_050,
      forceTranscode: true,
    },
    tags: {},
    showWarnings: false,
  });
  signal.throwIfAborted();
  signal.addEventListener('abort', () => void conversion.cancel());
  conversion.onProgress = onProgress;
  await conversion.execute();
  return new Blob([output.target.buffer ?? '']);
}

/** Encodes a recording again as a mono MP3, at the best bit rate that fits a lesson. */
export async function encodeSpeech(recording: Blob, shrinking: Shrinking) {
  const input = new Input({ source: new BlobSource(recording), formats: [MP3, MP4] });
  try {
    return await convert(input, shrinking);
  } catch (error) {
    throw error instanceof UserFacingError ? error : new UserFacingError(t('editor.shrink.unable'));
  } finally {
    input.dispose();
  }
}
