import type { FileHandle } from 'node:fs/promises';
import { readAt, withOpenFile } from './bytes';

/** An mp4, mov or m4a file is a tree of boxes. `start` and `end` bound what one holds. */
interface Box {
  type: string;
  headerAt: number;
  start: number;
  end: number;
}

// Real files have a handful at each level, with the movie's description among the first.
const MAX_BOXES = 32;
const MAX_NOTE_BYTES = 64 * 1024;

async function boxesIn(file: FileHandle, parent: Pick<Box, 'start' | 'end'> | undefined) {
  const boxes: Box[] = [];
  let at = parent?.start ?? 0;
  while (parent && at + 8 <= parent.end && boxes.length < MAX_BOXES) {
    const header = await readAt(file, at, 16);
    const wide = header.readUInt32BE(0) === 1;
    const size = wide ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE(0) || parent.end - at;
    const box = {
      type: header.toString('latin1', 4, 8),
      headerAt: at,
      start: at + (wide ? 16 : 8),
      end: at + size,
    };
    if (box.end < box.start || box.end > parent.end) break;
    boxes.push(box);
    at = box.end;
  }
  return boxes;
}

async function descend(file: FileHandle, from: Pick<Box, 'start' | 'end'> | undefined, path: string) {
  let box: Box | undefined;
  for (const type of path.split('/')) {
    box = (await boxesIn(file, box ?? from)).find((child) => child.type === type);
    if (!box) break;
  }
  return box;
}

/** Blanks the notes in which phones record where a video was filmed. Nothing else in the file moves. */
export function eraseMp4Location(path: string) {
  return withOpenFile(path, async (file, size) => {
    const movie = await descend(file, { start: 0, end: size }, 'moov');
    const notes = [
      ...(await boxesIn(file, movie)),
      ...(await boxesIn(file, await descend(file, movie, 'udta'))),
    ];
    for (const { type, headerAt, start, end } of notes) {
      if (!['©xyz', 'loci', 'meta'].includes(type) || end - start > MAX_NOTE_BYTES) continue;
      const note = await readAt(file, start, end - start);
      if (type === 'meta' && !note.includes('location')) continue;
      await file.write('free', headerAt + 4);
      await file.write(note.fill(0), 0, note.length, start);
    }
  });
}
