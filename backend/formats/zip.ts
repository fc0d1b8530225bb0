import { constants, inflateRawSync } from 'node:zlib';
import { strFromU8, type UnzipFileInfo, unzipSync } from 'fflate';

const FILE_HEADER = { mark: 'PK\x03\x04', flags: 6, nameLength: 26, extraLength: 28, name: 30 };
const NAME_IS_UTF8 = 0x800;

function listFiles(bytes: Uint8Array) {
  const listed = new Map<string, UnzipFileInfo>();
  function note(file: UnzipFileInfo) {
    listed.set(file.name, file);
    return false;
  }
  unzipSync(bytes, { filter: note });
  return listed;
}

/**
 * Each listed file with its packed bytes. Neither of fflate's readers will do: one inflates on past a false size, and
 * the other takes an archive within a file, such as a chart's workbook, for more files.
 */
function* packedFiles(zip: Buffer, listed: Map<string, UnzipFileInfo>) {
  for (let left = listed.size, at = zip.indexOf(FILE_HEADER.mark); left > 0; left--) {
    const field = (place: number) => zip.readUInt16LE(at + place);
    const nameEnd = at + FILE_HEADER.name + field(FILE_HEADER.nameLength);
    const isLatin1 = !(field(FILE_HEADER.flags) & NAME_IS_UTF8);
    const file = listed.get(strFromU8(zip.subarray(at + FILE_HEADER.name, nameEnd), isLatin1));
    if (!file) throw new Error('An archive doesn’t hold the files that it lists.');
    const start = nameEnd + field(FILE_HEADER.extraLength);
    yield { ...file, packed: zip.subarray(start, start + file.size) };
    at = zip.indexOf(FILE_HEADER.mark, start + file.size);
  }
}

/**
 * Unpacks the wanted files of an archive, or gives nothing if all its files come to more than `maxBytes`. It throws on
 * a broken archive, and as soon as a file outgrows the size that was declared for it.
 */
export function unpackWithin(bytes: Uint8Array, maxBytes: number, isWanted: (name: string) => boolean) {
  const listed = listFiles(bytes);
  const declared = [...listed.values()].reduce(
    (sum, file) => sum + Math.max(file.size, file.originalSize),
    0,
  );
  if (declared > maxBytes) return undefined;

  const files = new Map<string, Uint8Array>();
  const zip = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  for (const { name, compression, originalSize, packed } of packedFiles(zip, listed)) {
    if (!isWanted(name)) continue;
    const room = { maxOutputLength: originalSize || 1, chunkSize: originalSize + constants.Z_MIN_CHUNK };
    files.set(name, compression && packed.length > 0 ? inflateRawSync(packed, room) : new Uint8Array(packed));
  }
  return files;
}
