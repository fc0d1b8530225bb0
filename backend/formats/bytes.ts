import { type FileHandle, open } from 'node:fs/promises';

export async function withOpenFile<Result>(
  path: string,
  work: (file: FileHandle, size: number) => Promise<Result>,
) {
  const file = await open(path, 'r+');
  try {
    return await work(file, (await file.stat()).size);
  } finally {
    await file.close();
  }
}

/** Past the end of the file, the bytes are zero. */
export async function readAt(file: FileHandle, position: number, length: number) {
  return (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
}
