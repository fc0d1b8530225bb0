import type { MediaType } from '@pathlamp/domain/media';
import { secondsToUnlock, type Span } from '@pathlamp/domain/progress/playback';
import { t } from '@/lib/i18n';

/** What still stands between the learner and "Mark complete". */
export function whatIsLeft(
  type: MediaType,
  visit: { unlocked: boolean; played: Span[]; durationSec: number | null },
  brief: boolean,
) {
  const tasks = brief ? 'player.leftBriefly' : 'player.left';
  if (visit.unlocked) return undefined;
  if (type === 'none') return t(`${tasks}.text`);
  if (type === 'image' || type === 'pdf' || !visit.durationSec) return t(`${tasks}.${type}`);
  const seconds = secondsToUnlock(visit.played, visit.durationSec);
  return seconds <= 90
    ? t(`${tasks}.${type}Seconds`, { count: seconds })
    : t(`${tasks}.${type}Minutes`, { count: Math.round(seconds / 60) });
}
