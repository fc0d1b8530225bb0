import type { RosterFile } from './sendRoster';

export function holdText(text: string, name: string): RosterFile {
  const blob = new Blob([text]);
  return { uri: URL.createObjectURL(blob), name, bytes: blob.size, blob };
}

export const releaseFile = ({ uri }: RosterFile) => URL.revokeObjectURL(uri);
