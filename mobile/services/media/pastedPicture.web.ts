import type { PickedFile } from './pickDocument';

export function pastedPicture(base64: string, name: string): PickedFile {
  const blob = new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]);
  return { uri: '', name, bytes: blob.size, kind: 'image', blob };
}
