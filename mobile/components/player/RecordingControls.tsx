import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Playback } from '@/hooks/player/usePlayback';
import { useIsCramped } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { Transport } from './PlayButtons';
import { SeekBar } from './SeekBar';

function SpeedButton({ playback: { rate, changeRate } }: { playback: Playback }) {
  const t = useT();
  return (
    <Touchable
      aria-label={t('player.speed', { rate })}
      className="min-h-11 min-w-11 items-center justify-center px-1.5"
      onPress={changeRate}
    >
      <Text variant="control" tone="white">
        {t('formats.rate', { rate })}
      </Text>
    </Touchable>
  );
}

/** The strip under a recording's picture. */
export function ControlStrip({ playback, children }: { playback: Playback; children: ReactNode }) {
  return (
    <View className="flex-row items-center bg-dusk pl-4 pr-1">
      <SeekBar playback={playback} />
      <SpeedButton playback={playback} />
      {children}
    </View>
  );
}

/** The whole player of a recording that has nothing to look at. It holds its room while there is no `playback`. */
export function CompactControls({ playback }: { playback?: Playback }) {
  const centred = !useIsCramped();
  return (
    <View className="min-h-[100px] bg-dusk px-5 pt-2">
      {playback && (
        <>
          <View className="flex-row items-center gap-3">
            {centred && <View className="flex-1" />}
            <Transport playback={playback} compact />
            <View className="-mr-2 ml-2 flex-1 items-end">
              <SpeedButton playback={playback} />
            </View>
          </View>
          <View className="flex-row">
            <SeekBar playback={playback} />
          </View>
        </>
      )}
    </View>
  );
}
