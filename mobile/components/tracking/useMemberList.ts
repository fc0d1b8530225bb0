import { useState } from 'react';
import { useIsWide } from '@/hooks/theme';
import { useMembers } from '@/hooks/tracking';
import { type Listing, openMember } from './navigation';

/**
 * A list whose members open beside it on a wide screen, and on a screen of their own elsewhere. The first row
 * opens by itself, once for each listing: a list that re-sorts must not swap the person under a half-written note.
 */
export function useMemberList(listing: Listing) {
  const members = useMembers(listing);
  const wide = useIsWide();
  const key = JSON.stringify(listing);
  const [chosen, setChosen] = useState<{ key: string; userId: string }>();
  const openId = wide && chosen?.key === key ? chosen.userId : undefined;
  const open = (userId: string) => (wide ? setChosen({ key, userId }) : openMember(listing.churchId, userId));

  const first = members.isPlaceholderData ? undefined : members.data?.[0];
  if (wide && !openId && first) open(first.userId);
  return { members, openId, open };
}
