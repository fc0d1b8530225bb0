import type { MemberSorting } from '@pathlamp/domain/tracking';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useClient } from '@/hooks/client/useServices';
import { useIsGone, useMembers } from '@/hooks/tracking/useTracking';
import { type Listing, openMember } from './navigation';

/** Who is open stands in the address, so that a reload opens nobody else. */
type Address = { churchId?: string; member?: string };

/**
 * A list whose members open beside it on a wide screen, and on a screen of their own elsewhere. The first other person
 * opens by itself, once for each listing: a list that re-sorts must not swap the person under a half-written note.
 */
export function useMemberList(
  listing: Listing,
  wide: boolean,
  view?: MemberSorting & { withPlaces?: boolean },
) {
  const members = useMembers({ ...listing, ...view });
  const { churchId } = listing;
  const params = useLocalSearchParams<Address>();
  const navigation = useNavigation<{ setParams: (params: Address) => void }>();
  const key = JSON.stringify(listing);
  const [chosen, setChosen] = useState({
    key,
    userId: params.churchId === churchId ? params.member : undefined,
  });
  const openId = wide && chosen.key === key ? chosen.userId : undefined;
  const open = (userId: string) => (wide ? setChosen({ key, userId }) : openMember(churchId, userId));

  // Whoever is removed while they are open gives way to the one who has moved up into their row.
  const gone = useIsGone(churchId, openId);
  const row = members.data?.findIndex(({ userId }) => userId === openId) ?? -1;
  const [lastRow, setLastRow] = useState(0);
  if (row >= 0 && row !== lastRow) setLastRow(row);
  if (gone && row < 0 && members.data)
    setChosen({ key, userId: (members.data[lastRow] ?? members.data.at(-1))?.userId });

  const { userId: ownId } = useClient();
  const listed = members.isPlaceholderData ? undefined : members.data;
  const first = listed?.find(({ userId }) => userId !== ownId) ?? listed?.[0];
  if (wide && !openId && first) open(first.userId);
  useEffect(() => {
    if (openId) navigation.setParams({ churchId, member: openId });
  }, [navigation, churchId, openId]);
  return { members, openId, open };
}
