import { readFile } from 'node:fs/promises';
import {
  BufferSource,
  FilePathSource,
  Input,
  type InputTrack,
  Logging,
  LogLevel,
  MP3,
  MP4,
  QTFF,
} from 'mediabunny';

/** AAC, MP3, and H.264 in its 8-bit profiles. */
const COMMON_CODEC = /^(mp4a\.|mp3|avc[13]\.(42|4d|58|64))/;
/** About as far as the library looks for an MP3's first frame. */
const LONG_PADDING = Buffer.alloc(4000);

Logging.level = LogLevel.Silent;

async function describeTrack(track: InputTrack) {
  // A file that was cut still states its whole length.
  const missing = ((await track.getDurationFromMetadata()) ?? 0) - (await track.computeDuration());
  return { isShort: missing > 1, isCommon: COMMON_CODEC.test((await track.getCodecParameterString()) ?? '') };
}

async function describe(input: Input) {
  try {
    if (!(await input.canRead())) return undefined;
    const [video, audio] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
    return {
      // Counted from the frames, since a header may be missing or wrong.
      seconds: (await input.computeDuration()) - Math.max(0, await input.getFirstTimestamp()),
      video: video && (await describeTrack(video)),
      audio: audio && (await describeTrack(audio)),
    };
  } finally {
    input.dispose();
  }
}

/** Gives nothing for a file of another kind, and rejects one that is damaged. */
export function describeMovie(file: string) {
  return describe(new Input({ source: new FilePathSource(file), formats: [MP4, QTFF] }));
}

export async function describeMp3(file: string) {
  const bytes = await readFile(file);
  const from = (start: number) =>
    describe(new Input({ source: new BufferSource(bytes.subarray(start)), formats: [MP3] }));
  const padding =
    bytes[0] === 0 || bytes.toString('latin1', 0, 3) === 'ID3' ? bytes.indexOf(LONG_PADDING) : -1;
  const afterPadding = () => bytes.findIndex((byte, at) => at > padding && byte !== 0);
  return (await from(0)) ?? (padding < 0 ? undefined : from(afterPadding()));
}
