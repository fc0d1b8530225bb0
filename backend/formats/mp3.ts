import { readAt, withOpenFile } from './bytes';

const MPEG_1 = { samples: 1152, kbps: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320] };
const MPEG_2 = { samples: 576, kbps: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160] };

/** By the two version bits of a frame's header. */
const VERSIONS = [
  { ...MPEG_2, hertz: [11025, 12000, 8000] },
  undefined,
  { ...MPEG_2, hertz: [22050, 24000, 16000] },
  { ...MPEG_1, hertz: [44100, 48000, 32000] },
];

function tagBytes(head: Buffer) {
  if (head.toString('latin1', 0, 3) !== 'ID3') return 0;
  return 10 + head.subarray(6, 10).reduce((size, sevenBits) => size * 128 + sevenBits, 0);
}

/** An encoder that varies its bit rate counts the frames in the first one. */
function countedFrames(frame: Buffer) {
  const note = /Xing|Info|VBRI/.exec(frame.toString('latin1', 0, 44));
  if (!note) return undefined;
  if (note[0] === 'VBRI') return frame.readUInt32BE(note.index + 14);
  return frame.readUInt32BE(note.index + 4) & 1 ? frame.readUInt32BE(note.index + 8) : undefined;
}

export function mp3Seconds(path: string) {
  return withOpenFile(path, async (file, size) => {
    const start = tagBytes(await readAt(file, 0, 10));
    const frame = await readAt(file, start, 64);
    const header = frame.readUInt32BE(0);
    const version = header >>> 21 === 0x7ff ? VERSIONS[(header >> 19) & 3] : undefined;
    const hertz = version?.hertz[(header >> 10) & 3];
    const kbps = version?.kbps[(header >> 12) & 15];
    if (!version || !hertz || !kbps) return undefined;
    const frames = countedFrames(frame);
    return frames ? (frames * version.samples) / hertz : ((size - start) * 8) / (kbps * 1000);
  });
}
