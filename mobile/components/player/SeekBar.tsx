import Slider from '@react-native-community/slider';
import { type KeyboardEvent, useState } from 'react';
import { Platform, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FIXED_COLORS, PALETTES } from '@/constants/theme';
import type { Playback } from '@/hooks/player/usePlayback';
import { useFontScale } from '@/hooks/ui/useTheme';
import { formatClock } from '@/lib/format';
import { t, useT } from '@/lib/i18n';

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -5,
  ArrowDown: -5,
  ArrowRight: 5,
  ArrowUp: 5,
  Home: -Infinity,
  End: Infinity,
};

/** The slider brings neither keys nor values for screen readers to a browser. */
function browserProps({ second, duration, seek }: Playback) {
  return {
    tabIndex: 0 as const,
    'aria-valuemin': 0,
    'aria-valuemax': Math.floor(duration ?? 0),
    'aria-valuenow': Math.floor(second),
    'aria-valuetext': t('player.clockOf', {
      second: formatClock(second),
      duration: formatClock(duration ?? 0),
    }),
    onKeyDown(event: KeyboardEvent) {
      const step = KEY_STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      seek(second + step);
    },
  };
}

function Clock({ seconds }: { seconds: number }) {
  return (
    <Text variant="meta" tone="white" style={{ fontVariant: ['tabular-nums'] }}>
      {formatClock(seconds)}
    </Text>
  );
}

export function SeekBar({ playback }: { playback: Playback }) {
  const t = useT();
  const { second, duration, seek } = playback;
  const [drag, setDrag] = useState<{ from: number; to: number }>();
  const roomy = useFontScale() < 1.5;

  function moveThumb(to: number) {
    // TalkBack and keyboards move it with no drag around the change.
    if (!drag && Platform.OS === 'android') seek(to);
    else setDrag((current) => current && { ...current, to });
  }

  return (
    <View className="flex-1 flex-row items-center gap-2">
      <Clock seconds={drag?.to ?? second} />
      <View className="flex-1">
        <Slider
          {...(Platform.OS === 'web' && browserProps(playback))}
          accessibilityLabel={t('player.seek')}
          // Held still during a drag, or the playhead would pull the thumb from under the finger.
          value={drag?.from ?? second}
          maximumValue={duration ?? Math.max(1, second)}
          disabled={!duration}
          tapToSeek
          minimumTrackTintColor={FIXED_COLORS.gold}
          maximumTrackTintColor={PALETTES.dark.field}
          thumbTintColor={FIXED_COLORS.gold}
          style={{ height: 44 }}
          onSlidingStart={() => setDrag({ from: second, to: second })}
          onValueChange={moveThumb}
          onSlidingComplete={(to) => {
            setDrag(undefined);
            seek(to);
          }}
        />
      </View>
      {duration && roomy ? <Clock seconds={duration} /> : null}
    </View>
  );
}
