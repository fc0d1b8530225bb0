import type { Member } from '@pathlamp/domain/tracking';
import { useState } from 'react';
import { useIsWide } from '@/hooks/theme';
import { openMember } from './navigation';

/**
 * Opens a member beside the list on a wide screen, and on a screen of their own elsewhere. The first
 * row opens by itself, once: a list that re-sorts must not swap the person under a half-written note.
 */
export function useOpenMember(members: { data: Member[] | undefined; isPlaceholderData: boolean }) {
  const wide = useIsWide();
  const [chosen, setChosen] = useState<string>();
  const first = members.isPlaceholderData ? undefined : members.data?.[0];
  if (wide && !chosen && first) setChosen(first.userId);
  return {
    openId: wide ? chosen : undefined,
    open: wide ? setChosen : openMember,
    close: () => setChosen(undefined),
  };
}
