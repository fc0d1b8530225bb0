import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { Playback } from '@/hooks/player/usePlayback';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { useT } from '@/lib/i18n';

const SKIP_SEC = 10;
const FADE_AFTER_MS = 3000;

function Skip({ icon, ...touchable }: TouchableProps & { icon: LucideIcon }) {
  return (
    <Touchable {...touchable}>
      <Icon as={icon} tone="white" size={32} weight={1.4} />
      <Text
        variant="tab"
        tone="white"
        allowFontScaling={false}
        className="absolute"
        style={{ fontSize: 11, lineHeight: 14 }}
      >
        {SKIP_SEC}
      </Text>
    </Touchable>
  );
}

interface TransportProps {
  playback: Playback;
  compact?: boolean;
  /** Called on each press and focus. */
  onUse?: () => void;
}

/** Back, play and forward, for a row. */
export function Transport({ playback, compact, onUse }: TransportProps) {
  const t = useT();
  const { playing, waiting, second, seek, toggle } = playback;
  const act = (action: () => void) => ({
    onFocus: onUse,
    onPress() {
      onUse?.();
      action();
    },
  });
  const skip = clsx('h-12 w-12 items-center justify-center rounded-full', !compact && 'bg-scrim');
  return (
    <>
      <Skip
        icon={RotateCcw}
        aria-label={t('player.back', { seconds: SKIP_SEC })}
        className={skip}
        {...act(() => seek(second - SKIP_SEC))}
      />
      <Touchable
        aria-label={t(playing ? 'player.pause' : 'player.play')}
        className={clsx(
          'items-center justify-center rounded-full bg-white',
          compact ? 'h-12 w-12' : 'h-16 w-16',
        )}
        {...act(toggle)}
      >
        {waiting ? (
          <Spinner tone="navy" />
        ) : (
          <Icon as={playing ? Pause : Play} tone="navy" size={compact ? 22 : 28} />
        )}
      </Touchable>
      <Skip
        icon={RotateCw}
        aria-label={t('player.forward', { seconds: SKIP_SEC })}
        className={skip}
        {...act(() => seek(second + SKIP_SEC))}
      />
    </>
  );
}

/** Over the picture. With `fades`, they get out of its way while it plays, until a touch or the keyboard's focus. */
export function PlayButtons({ playback, fades }: { playback: Playback; fades: boolean }) {
  const { playing, waiting } = playback;
  const [touches, setTouches] = useState(0);
  const wake = () => setTouches(touches + 1);
  const hidden = useDebounced(touches, FADE_AFTER_MS) === touches && fades && playing && !waiting;

  return (
    <View
      className="absolute inset-0"
      onStartShouldSetResponderCapture={() => hidden}
      onResponderRelease={wake}
      onPointerMove={wake}
    >
      <View className="flex-1 flex-row items-center justify-center gap-7" style={{ opacity: hidden ? 0 : 1 }}>
        <Transport playback={playback} onUse={wake} />
      </View>
    </View>
  );
}
