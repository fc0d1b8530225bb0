import type { MediaType } from '@pathlamp/domain/media';
import { secondsToUnlock, type Span } from '@pathlamp/domain/progress/playback';
import { dotted } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { Hint } from '@/services/progress/lessonTracker';

interface Standing {
  unlocked: boolean;
  played: Span[];
  durationSec: number | null;
  hint?: Hint;
}

/** What still stands between the learner and "Mark complete". */
export function whatIsLeft(
  type: MediaType,
  { hint, ...visit }: Standing,
  brief: boolean,
): string | undefined {
  const tasks = brief ? 'leftBriefly' : 'left';
  if (visit.unlocked) return undefined;
  if (hint === 'orRead') return dotted(whatIsLeft(type, visit, true), t(`player.${tasks}.orRead`));
  if (hint || type === 'none') return t(`player.${tasks}.${hint ?? 'text'}`);
  if (type === 'image' || type === 'pdf' || !visit.durationSec) return t(`player.${tasks}.${type}`);
  const seconds = secondsToUnlock(visit.played, visit.durationSec);
  return seconds <= 90
    ? t(`player.${tasks}.${type}Seconds`, { count: seconds })
    : t(`player.${tasks}.${type}Minutes`, { count: Math.round(seconds / 60) });
}
