import { useMutation } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { toast } from '@/components/ui/Toasts';
import { messageOf } from '@/services/errors';
import { useAccount } from './services';

interface Tick {
  userId: string;
  ticked: boolean;
}

/** Ticks in a list of people. Each shows at once, is saved in its turn, and is taken back if that fails. */
export function useTicks(save: (userId: string, ticked: boolean) => Promise<unknown>) {
  const { queryClient } = useAccount();
  const [ticks, setTicks] = useState<Tick[]>([]);
  const { mutate } = useMutation({
    scope: { id: useId() },
    mutationFn: ({ userId, ticked }: Tick) => save(userId, ticked),
    // The list on screen isn't read again, so a row stays where a slip can be undone.
    onSuccess: () => queryClient.invalidateQueries({ refetchType: 'none' }),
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
