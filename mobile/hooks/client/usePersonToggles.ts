import type { Endpoint } from '@pathlamp/domain/endpoint';
import { useMutation } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { toast } from '@/lib/toast';
import { messageOf } from '@/services/api/errors';
import { type Reads, refresh } from '@/services/client/queries';
import { useClient } from './useServices';

interface Toggle {
  userId: string;
  checked: boolean;
}

/** Checkboxes in a list of people. Each shows at once, is saved in its turn, and is taken back if that fails. */
export function usePersonToggles(
  list: Endpoint,
  refreshes: Reads[],
  save: (userId: string, checked: boolean) => Promise<unknown>,
) {
  const { queryClient } = useClient();
  const [toggles, setToggles] = useState<Toggle[]>([]);
  const { mutate } = useMutation({
    scope: { id: useId() },
    mutationFn: ({ userId, checked }: Toggle) => save(userId, checked),
    onSuccess() {
      // The list itself isn't read again yet, so a row stays where a slip can be undone.
      void refresh(queryClient, [list], 'none');
      void refresh(
        queryClient,
        refreshes.filter((read) => read !== list),
      );
    },
    onError(error, failed) {
      setToggles((all) => all.filter((toggle) => toggle !== failed));
      toast(messageOf(error), 'error');
    },
  });

  /** The props of one person's row, given how they stood when it was read. */
  return (userId: string, stored: boolean) => {
    const chosen = toggles.find((toggle) => toggle.userId === userId)?.checked ?? stored;
    function onPress() {
      const toggle = { userId, checked: !chosen };
      setToggles((all) => [toggle, ...all]);
      mutate(toggle);
    }
    return { chosen, onPress };
  };
}
