import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import type { KeyValueStore } from '@/services/device/keyValueStore';

/** Stands between a draft's name and the id of a copy that has branched from it. */
export const BRANCH_MARK = '~';

export const branchName = (name: string, branch: string | undefined) =>
  branch ? `${name.split(BRANCH_MARK)[0]}${BRANCH_MARK}${branch}` : name;

/**
 * Stores one open form's draft. It replaces or removes only what this form has seen: once another
 * tab has written under the same name, it goes on under a name of its own, and says so.
 */
export function createDraftWriter<Draft extends { stamp?: string }>(
  storage: KeyValueStore<Draft>,
  opened: { name: string; draft: Draft | undefined },
  onBranch: (branch: string) => void,
) {
  const inTurn = pLimit(1);
  let { name } = opened;
  let seen = opened.draft?.stamp;

  return (draft: Draft | undefined) =>
    inTurn(async () => {
      const stored = await storage.read(name);
      const overtaken = stored !== undefined && stored.stamp !== seen;
      if (!draft) return overtaken ? undefined : storage.remove([name]);
      if (overtaken) {
        const branch = randomUUID();
        name = branchName(name, branch);
        onBranch(branch);
      }
      const stamp = randomUUID();
      await storage.write(name, { ...draft, stamp });
      seen = stamp;
    });
}
