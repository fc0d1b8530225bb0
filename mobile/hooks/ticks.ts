import type { Endpoint } from '@pathlamp/domain/endpoint';
import { useMutation } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { toast } from '@/lib/toast';
import { messageOf } from '@/services/errors';
import { useAccount } from './services';

interface Tick {
  userId: string;
  ticked: boolean;
}

/** Ticks in a list of people. Each shows at once, is saved in its turn, and is taken back if that fails. */
export function useTicks(list: Endpoint, save: (userId: string, ticked: boolean) => Promise<unknown>) {
  const { queryClient } = useAccount();
  const [ticks, setTicks] = useState<Tick[]>([]);
  const { mutate } = useMutation({
    scope: { id: useId() },
    mutationFn: ({ userId, ticked }: Tick) => save(userId, ticked),
    onSuccess() {
      // The list itself isn't read again yet, so a row stays where a slip can be undone.
      void queryClient.invalidateQueries({ queryKey: [list.path], refetchType: 'none' });
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== list.path });
    },
    onError(error, failed) {
      setTicks((all) => all.filter((tick) => tick !== failed));
      toast(messageOf(error), 'error');
    },
  });

  /** The props of one person's row, given how they stood when it was read. */
  return (userId: string, stored: boolean) => {
    const chosen = ticks.find((tick) => tick.userId === userId)?.ticked ?? stored;
    function onPress() {
      const tick = { userId, ticked: !chosen };
      setTicks((all) => [tick, ...all]);
      mutate(tick);
    }
    return { chosen, onPress };
  };
}
