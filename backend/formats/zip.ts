import { Unzip, UnzipInflate } from 'fflate';

/** Deflate packs a thousandfold at most, so a piece this small never unpacks to much. */
const PIECE_BYTES = 4096;

/**
 * Unpacks the wanted files of an archive, or gives nothing if all its files come to more than `maxBytes`. It counts
 * what comes out, since the sizes that an archive declares may be false. It throws on a broken archive.
 */
export function unpackWithin(bytes: Uint8Array, maxBytes: number, isWanted: (name: string) => boolean) {
  const files = new Map<string, Uint8Array>();
  let unpacked = 0;
  const archive = new Unzip((file) => {
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (!isWanted(file.name)) return;
      chunks.push(chunk);
      if (isLast) files.set(file.name, Buffer.concat(chunks.splice(0)));
    };
    if ((file.originalSize ?? 0) > maxBytes) unpacked = Infinity;
    else file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length && unpacked <= maxBytes; at += PIECE_BYTES)
    archive.push(bytes.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= bytes.length);
  return unpacked > maxBytes ? undefined : files;
}

export const unpacksBeyond = (bytes: Uint8Array, maxBytes: number) =>
  !unpackWithin(bytes, maxBytes, () => false);
