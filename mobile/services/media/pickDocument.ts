import { MEDIA_FORMATS, type MediaKind } from '@pathlamp/domain/media';
import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  uri: string;
  name: string;
  bytes: number;
  kind: MediaKind;
  /** Only in a browser. */
  blob?: Blob;
}

export type ChosenFile = Omit<PickedFile, 'kind'>;

export async function pickFile(type: string[]): Promise<ChosenFile | undefined> {
  const asset = (await getDocumentAsync({ type, base64: false })).assets?.[0];
  return asset && { uri: asset.uri, name: asset.name, bytes: asset.size ?? 0, blob: asset.file };
}

/** Needs no permission. Asked for these types alone, Safari turns a HEIC photo into a jpg. */
export async function pickDocument(kind: MediaKind): Promise<PickedFile | undefined> {
  const types = Object.values(MEDIA_FORMATS).flatMap((format) => (format.kind === kind ? [format.mime] : []));
  const file = await pickFile(kind === 'audio' ? [...types, 'audio/x-m4a'] : types);
  return file && { ...file, kind };
}
