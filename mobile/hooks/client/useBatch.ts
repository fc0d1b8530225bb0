import type { Person } from '@pathlamp/domain/groups';
import { useState } from 'react';
import { formatList } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { isRefusal, UserFacingError } from '@/services/api/errors';

/**
 * The people whom an open sheet is about, as they were when it opened. Any whom the
 * server refuses are named in `error` and left out, so that trying again does the rest.
 */
export function useBatch<Member extends Person>(chosen: Member[], writeError: unknown) {
  const [everyone] = useState(chosen);
  const [people, setPeople] = useState(chosen);
  const t = useT();
  const refused = everyone.filter(
    ({ userId }) => isRefusal(writeError, 404) && writeError.details.memberIds?.includes(userId),
  );
  if (people.some((person) => refused.includes(person)))
    setPeople(people.filter((person) => !refused.includes(person)));

  const namesOf = (some: Member[]) => formatList(some.map(({ displayName }) => displayName));
  const reason = t(people.length > 0 ? 'common.leftOut' : 'common.notMembers', {
    count: refused.length,
    names: namesOf(refused),
  });
  return {
    people,
    memberIds: people.map(({ userId }) => userId),
    names: namesOf(people),
    error: refused.length > 0 ? new UserFacingError(reason) : writeError,
  };
}
