import { message } from '@pathlamp/locales/message';
import { endpoint, type Page, replies } from './endpoint';
import { id } from './fields';
import * as z from './zod';

export const BOARD_SIZE = 100;

export const oneBoard = z.object({
  scope: z.enum(['church', 'global'], message('leaderboard.errors.scope')),
  churchId: id.optional(),
});

export type BoardKey = z.output<typeof oneBoard>;

export interface BoardRow {
  rank: number;
  name: string;
  /** Set where `name` only stands in for one that isn't shown. */
  unnamed?: true;
  points: number;
  isMe: boolean;
}

export interface Board extends Page<BoardRow> {
  /** Null for someone whom the operator has hidden from the global board. */
  me: BoardRow | null;
}

export const leaderboardApi = {
  get: endpoint({
    method: 'GET',
    path: '/leaderboard',
    access: 'boardViewer',
    input: oneBoard,
    reply: replies<Board>(),
  }),
};
