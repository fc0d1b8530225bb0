import { hash } from 'node:crypto';
import { foldName, type Identity } from '@pathlamp/domain/people/identity';
import { identityKeysOf, type Named, SIGNS } from '../roster/namesakes';

const digestsOf = (churchId: string, keys: (string | null)[]) =>
  [...new Set(keys)].filter(Boolean).map((key) => hash('sha256', `${churchId}\n${key}`, 'base64url'));

/** They stand for a record after its name and contact have been erased. */
export const fingerprintsOfRecord = (churchId: string, record: Identity) =>
  digestsOf(churchId, identityKeysOf({ ...record, foldedName: foldName(record.name) }));

/** A row shares one with the record that it made, whatever contact has been added to either since. */
export const fingerprintsOfRow = (churchId: string, row: Named) =>
  digestsOf(
    churchId,
    (row.email ?? row.phone) ? [SIGNS.sameEmail(row), SIGNS.samePhone(row)] : [SIGNS.nothingDiffers(row)],
  );
