import { Unzip, UnzipInflate } from 'fflate';

/** Deflate packs a thousandfold at most, so a piece this small never unpacks to much. */
const PIECE_BYTES = 4096;

/** Counts what comes out, since the sizes that an archive declares may be false. It throws on a broken archive. */
export function unpacksBeyond(bytes: Uint8Array, maxBytes: number) {
  let unpacked = 0;
  const archive = new Unzip((part) => {
    part.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
    };
    if ((part.originalSize ?? 0) > maxBytes) unpacked = Infinity;
    else part.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length && unpacked <= maxBytes; at += PIECE_BYTES)
    archive.push(bytes.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= bytes.length);
  return unpacked > maxBytes;
}
