import { ROSTER_CHANGED, rosterApi, type RosterChoices } from '@pathlamp/domain/roster';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useRead, useWrite } from '@/hooks/client/useRequests';
import { useClient, useServices } from '@/hooks/client/useServices';
import { useLastKnown } from '@/hooks/ui/useLastKnown';
import { isRefusal } from '@/services/api/errors';
import { refresh } from '@/services/client/queries';
import { readsShowing } from '@/services/client/readsShowing';
import { type RosterFile, sendRoster } from '@/services/roster/sendRoster';

const refreshes = [...readsShowing.groupMembers, rosterApi.imports];

export const useImports = (churchId: string) => useRead(rosterApi.imports, { churchId });
export const useUndoImport = () => useWrite(rosterApi.undo, { refreshes });

/** The server keeps no file, so each choice sends it again for a new dry run. */
export function useRosterImport(churchId: string, file: RosterFile) {
  const { origin } = useServices();
  const { withToken, queryClient } = useClient();
  const [choices, setChoices] = useState<RosterChoices>({});
  const preview = useQuery({
    queryKey: [rosterApi.import.path, useId(), choices],
    queryFn: ({ signal }) =>
      withToken((token) => sendRoster(origin, token, { churchId, file, choices, dryRun: true, signal })),
    gcTime: 0,
    staleTime: Infinity,
    refetchOnReconnect: false,
    structuralSharing: false,
  });
  const confirm = useMutation({
    mutationFn: (seen: string) =>
      withToken((token) =>
        sendRoster(origin, token, { churchId, file, choices: { ...choices, seen }, dryRun: false }),
      ),
    onError: (error) => isRefusal(error, ROSTER_CHANGED) && void preview.refetch(),
    onSettled: () => void refresh(queryClient, refreshes),
  });

  function choose(change: RosterChoices) {
    confirm.reset();
    setChoices({ ...choices, ...change });
  }

  return { roster: useLastKnown(preview.data), preview, confirm, choices, choose };
}
