import { hash } from 'node:crypto';
import { foldName, type Identity, phoneEnding } from '@pathlamp/domain/people/identity';

/** Stands for a record after its name and contact have been erased. */
export function fingerprintOf(churchId: string, { name, email, phone }: Identity) {
  return hash(
    'sha256',
    [churchId, foldName(name), email ?? phoneEnding(phone ?? '')].join('\n'),
    'base64url',
  );
}
