import { type Board, BOARD_SIZE } from '@pathlamp/domain/leaderboard';
import type { UserCall } from '../../context';
import { selectBoard, tallyScores } from '../../queries/leaderboard/leaderboard';
import type { GrantOf } from '../permissions/permissions';

/** Every reading adds up the untallied changes, so the one that finds this many tallies them. */
const TALLY_FROM = 1000;

export async function readPlacings({ db, userId }: UserCall, church: GrantOf<'boardViewer'>) {
  const placings = await selectBoard(db, userId, church?.churchId);
  if ((placings.at(-1)?.untalliedChanges ?? 0) >= TALLY_FROM) await tallyScores(db);
  return placings;
}

export async function getBoard(
  call: UserCall,
  _input: unknown,
  church: GrantOf<'boardViewer'>,
): Promise<Board> {
  const rows = (await readPlacings(call, church)).map(({ rank, name, points, userId }) => ({
    rank,
    ...(name ? { name } : { name: call.t('common.unnamedLearner'), unnamed: true as const }),
    points,
    isMe: userId === call.userId,
  }));
  return { items: rows.slice(0, BOARD_SIZE), nextCursor: null, me: rows.find(({ isMe }) => isMe) ?? null };
}
