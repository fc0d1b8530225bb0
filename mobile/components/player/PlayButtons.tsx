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
    <Touchable {...touchable} className="h-12 w-12 items-center justify-center rounded-full bg-scrim">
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

/** Over the picture. With `fades`, they get out of its way while it plays, until a touch or the keyboard's focus. */
export function PlayButtons({ playback, fades }: { playback: Playback; fades: boolean }) {
  const t = useT();
  const { playing, waiting, second, seek, toggle } = playback;
  const [touches, setTouches] = useState(0);
  const wake = () => setTouches(touches + 1);
  const hidden = useDebounced(touches, FADE_AFTER_MS) === touches && fades && playing && !waiting;
  const act = (action: () => void) => ({
    onFocus: wake,
    onPress() {
      wake();
      action();
    },
  });

  return (
    <View
      className="absolute inset-0"
      onStartShouldSetResponderCapture={() => hidden}
      onResponderRelease={wake}
      onPointerMove={wake}
    >
      <View className="flex-1 flex-row items-center justify-center gap-7" style={{ opacity: hidden ? 0 : 1 }}>
        <Skip
          icon={RotateCcw}
          aria-label={t('player.back', { seconds: SKIP_SEC })}
          {...act(() => seek(second - SKIP_SEC))}
        />
        <Touchable
          aria-label={t(playing ? 'player.pause' : 'player.play')}
          className="h-16 w-16 items-center justify-center rounded-full bg-white"
          {...act(toggle)}
        >
          {waiting ? <Spinner tone="navy" /> : <Icon as={playing ? Pause : Play} tone="navy" size={28} />}
        </Touchable>
        <Skip
          icon={RotateCw}
          aria-label={t('player.forward', { seconds: SKIP_SEC })}
          {...act(() => seek(second + SKIP_SEC))}
        />
      </View>
    </View>
  );
}
