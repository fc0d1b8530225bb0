import { toByteArray } from 'base64-js';
import { File, Paths } from 'expo-file-system';
import type { PickedFile } from './pickDocument';

/** A phone uploads from its disk. Pasted pictures go one at a time, so one file serves them all. */
export function pastedPicture(base64: string, name: string): PickedFile {
  const file = new File(Paths.cache, 'pasted-picture');
  file.write(toByteArray(base64));
  return { uri: file.uri, name, bytes: file.size, kind: 'image' };
}
