import { File, Paths } from 'expo-file-system';
import type { RosterFile } from './sendRoster';

/** A phone's forms take a file only by its address. */
export function holdText(text: string, name: string): RosterFile {
  const file = new File(Paths.cache, 'pasted-rows.csv');
  file.write(text);
  return { uri: file.uri, name, bytes: file.size };
}

/** Deletes the app's copy, which may hold far more about people than is imported. */
export function releaseFile({ uri }: RosterFile) {
  const file = new File(uri);
  if (file.exists) file.delete();
}
