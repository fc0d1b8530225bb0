import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from './fileSystem';

/** After expo-print's ExpoPrintToFile.swift and PrintModule.kt. Its "PDF" is the HTML that it was given. */
export async function print({ html }) {
  if (/(src=|url\()["']?(?!["']|data:|#)/.test(html)) throw new Error('A printed page can load nothing.');
  const folder = new Directory(Paths.cache, 'Print');
  folder.create({ idempotent: true });
  const file = new File(folder, `${randomUUID()}.pdf`);
  file.write(html);
  return { uri: file.uri };
}

export const printToFileAsync = jest.fn(print);
