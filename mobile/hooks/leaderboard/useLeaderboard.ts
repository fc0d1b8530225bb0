import { type BoardKey, leaderboardApi } from '@pathlamp/domain/leaderboard';
import { useRead } from '@/hooks/client/useRequests';

/** Read afresh at every visit, since a lesson just completed moves the viewer. It names others, so it isn't kept. */
export function useBoard(board: BoardKey) {
  return useRead(leaderboardApi.get, board, { staleTime: 0 });
}
