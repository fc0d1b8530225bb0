import type { MediaType } from '@pathlamp/domain/media';
import { secondsToUnlock, type Span } from '@pathlamp/domain/playback';
import { t } from '@/locales';

function amountOf(seconds: number) {
  return seconds <= 90
    ? t('player.left.seconds', { count: seconds })
    : t('player.left.minutes', { count: Math.round(seconds / 60) });
}

/** What still stands between the learner and "Mark complete". */
export function whatIsLeft(
  type: MediaType,
  visit: { unlocked: boolean; played: Span[]; durationSec: number | null },
) {
  if (visit.unlocked) return undefined;
  if (type === 'none') return t('player.left.text');
  if (type === 'image' || type === 'pdf') return t(`player.left.${type}`);
  const amount = visit.durationSec
    ? amountOf(secondsToUnlock(visit.played, visit.durationSec))
    : t('player.left.recording');
  return t(`player.left.${type}`, { amount });
}
