import { MEGABYTE } from '@pathlamp/domain/media';
import { MAX_ROSTER_MB, rosterApi, type RosterChoices } from '@pathlamp/domain/roster';
import { getDocumentAsync } from 'expo-document-picker';
import { t } from '@/lib/i18n';
import { UserFacingError } from '@/services/api/errors';
import { sendDocument } from '@/services/imports/sendDocument';
import type { ChosenFile } from '@/services/media/pickDocument';

export type RosterFile = ChosenFile;

/** It offers files of every type, since Android's apps give a CSV any of half a dozen. */
export async function pickRosterFile(): Promise<RosterFile | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return undefined;
  const { uri, name, size: bytes = 0, file } = asset;
  if (bytes > MAX_ROSTER_MB * MEGABYTE)
    throw new UserFacingError(t('roster.errors.tooLarge', { max: MAX_ROSTER_MB }));
  // A copy, because a browser can't send a file again once it has been saved over.
  return { uri, name, bytes, blob: file && new Blob([await file.arrayBuffer()]) };
}

interface RosterRequest {
  churchId: string;
  file: RosterFile;
  choices: RosterChoices;
  dryRun: boolean;
  signal?: AbortSignal;
}

export function sendRoster(
  origin: string,
  token: string,
  { file, choices, signal, ...input }: RosterRequest,
) {
  const form = { choices: JSON.stringify(choices) };
  return sendDocument(rosterApi.import, input, file, { origin, token, signal, form });
}
