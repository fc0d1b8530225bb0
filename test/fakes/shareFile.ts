import { File } from 'expo-file-system';

/** Records each call in `shared`, with the bytes that the file held at that moment, or null if it had none. */
export function createFakeShareFile() {
  const shared = [];
  const shareFile = jest.fn(async (path, mime, anchor) => {
    const file = new File(path);
    shared.push({ path, mime, anchor, bytes: file.exists ? Buffer.from(await file.bytes()) : null });
  });
  return Object.assign(shareFile, { shared });
}
