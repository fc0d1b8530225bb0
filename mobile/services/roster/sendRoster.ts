import { locate } from '@pathlamp/domain/endpoint';
import { MEGABYTE } from '@pathlamp/domain/media';
import { MAX_ROSTER_MB, type Roster, rosterApi, type RosterChoices } from '@pathlamp/domain/roster';
import { getDocumentAsync } from 'expo-document-picker';
import { i18n, t } from '@/lib/i18n';
import { checkReply, Unreachable, UserFacingError } from '@/services/api/errors';
import { bearer } from '@/services/api/httpApi';
import type { PickedFile } from '@/services/media/pickDocument';
import { postForm } from '@/services/media/postForm';
import { withStallTimeout } from '@/services/media/transfer';

export type RosterFile = Pick<PickedFile, 'uri' | 'name' | 'blob'>;

/** It offers files of every type, since Android's apps give a CSV any of half a dozen. */
export async function pickRosterFile(): Promise<RosterFile | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return undefined;
  if ((asset.size ?? 0) > MAX_ROSTER_MB * MEGABYTE)
    throw new UserFacingError(t('roster.errors.tooLarge', { max: MAX_ROSTER_MB }));
  // A copy, because a browser can't send a file again once it has been saved over.
  return { uri: asset.uri, name: asset.name, blob: asset.file && new Blob([await asset.file.arrayBuffer()]) };
}

interface RosterRequest {
  churchId: string;
  file: RosterFile;
  choices: RosterChoices;
  dryRun: boolean;
  signal?: AbortSignal;
}

export async function sendRoster(origin: string, token: string, request: RosterRequest) {
  const { churchId, file, choices, dryRun, signal } = request;
  const target = {
    url: `${origin}/api${locate(rosterApi.import, { churchId }).url}?dryRun=${dryRun}`,
    headers: { ...bearer(token), 'Accept-Language': i18n.language },
  };
  const fields = { choices: JSON.stringify(choices) };
  const reply = await withStallTimeout({ signal }, (transfer) =>
    postForm(file, { ...target, ...transfer }, fields).catch(() => Promise.reject(new Unreachable())),
  );
  checkReply(reply);
  return reply.data as Roster;
}
