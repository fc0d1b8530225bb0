import { BOARD_SIZE } from '@pathlamp/domain/leaderboard';
import type { Database } from '../../platform/database';

interface Placing {
  rank: number;
  userId: string;
  /** Null where the board may not show it. */
  name: string | null;
  points: number;
  /** On the viewer's row, when their rank came from the tallies. */
  untalliedChanges: number | null;
}

interface BoardSource {
  board: string;
  /** Gives each person's `id`, `name`, `points` and `entered_at`. */
  people: string;
}

/** The top of a board, then the viewer `$1` if they are further down. As one statement, it sees one moment. */
function boardQuery({ board, people }: BoardSource) {
  const order = 'ORDER BY points DESC, entered_at, id';
  const higherScore = 'points > me.points';
  const earlierDay = 'points = me.points AND day < my_day';
  const tallied = (table: string, ahead: string) =>
    `(SELECT coalesce(sum(people), 0) FROM ${table} WHERE board = ${board} AND (${ahead}))`;
  return `
    WITH entrants AS NOT MATERIALIZED (${people}),
    top AS (SELECT * FROM entrants ${order} LIMIT ${BOARD_SIZE})
    SELECT row_number() OVER (${order}) AS rank, id AS "userId", name, points, NULL AS "untalliedChanges" FROM top
    UNION ALL
    SELECT ${tallied('score_tallies', higherScore)}
         + ${tallied('score_day_tallies', earlierDay)}
         + ${tallied('score_changes', `${higherScore} OR ${earlierDay}`)}
         + (SELECT count(*) FROM entrants
            WHERE points = me.points AND entered_at BETWEEN my_day AND me.entered_at
              AND (entered_at < me.entered_at OR id <= me.id)),
           id, name, points, (SELECT count(*) FROM score_changes)
    FROM entrants me, entry_day(me.entered_at) my_day
    WHERE id = $1 AND NOT EXISTS (SELECT FROM top WHERE id = $1)
    ORDER BY rank`;
}

const churchBoard = boardQuery({
  board: '$2',
  people: `
    SELECT user_id AS id, (SELECT display_name FROM users WHERE id = user_id) AS name, points, joined_at AS entered_at
    FROM memberships WHERE church_id = $2 AND left_at IS NULL AND has_account`,
});

const knownToViewer = `u.id = $1 OR EXISTS (
  SELECT FROM memberships WHERE user_id = u.id AND left_at IS NULL
  AND church_id = ANY(ARRAY(SELECT church_id FROM memberships WHERE user_id = $1 AND left_at IS NULL)) OFFSET 0)`;

const globalBoard = boardQuery({
  board: 'global_board()',
  people: `
    SELECT id, CASE WHEN coalesce(shows_name_globally, ${knownToViewer}) THEN display_name END AS name,
           total_points AS points, created_at AS entered_at
    FROM users u WHERE NOT hidden_from_board`,
});

/** Without a church, the global board. */
export function selectBoard(db: Database, viewerId: string, churchId: string | undefined) {
  return churchId
    ? db.rows<Placing>(churchBoard, [viewerId, churchId])
    : db.rows<Placing>(globalBoard, [viewerId]);
}

export async function tallyScores(db: Database) {
  await db.run('SELECT tally_scores()');
}

export function updateHiddenFromBoard(db: Database, userId: string, hidden: boolean) {
  return db.maybe<{ name: string | null }>(
    'UPDATE users SET hidden_from_board = $2 WHERE id = $1 RETURNING display_name AS name',
    [userId, hidden],
  );
}
