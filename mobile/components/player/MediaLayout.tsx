import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { Platform, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { WIDTHS } from '@/constants/theme';
import { useIsCramped, useIsLow, useIsWide } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';

const CONTROLS_HEIGHT = 44;
// iOS destroys the views of whatever isn't displayed, and a browser's keyboard still reaches what has no height.
const FOLDED: ViewStyle = Platform.OS === 'web' ? { display: 'none' } : { height: 0, overflow: 'hidden' };

interface MediaLayoutProps {
  kind: 'image' | 'video' | 'audio';
  /** `compact` asks for controls alone, as tall as they need to be. */
  stage: (compact: boolean) => ReactNode;
  hasText: boolean;
  children: ReactNode;
}

/** Media above the text or, on a phone on its side, beside it. Where text is cramped, a video can fold away. */
export function MediaLayout({ kind, stage, hasText, children }: MediaLayoutProps) {
  const t = useT();
  const low = useIsLow();
  const framed = useIsWide() && !low;
  const compact = kind === 'audio' && hasText && !framed && !low;
  const foldable = useIsCramped() && hasText && !low && !compact;
  const [reading, setReading] = useState(false);
  const folded = foldable && reading;
  const { width } = useWindowDimensions();

  function place(): ViewStyle {
    if (folded) return FOLDED;
    if (compact) return {};
    if (low) return { width: '50%' };
    if (kind === 'image') return { height: '72%' };
    return { height: (Math.min(width, WIDTHS.reading) * 9) / 16 + CONTROLS_HEIGHT, maxHeight: '56%' };
  }

  return (
    <View className={clsx('flex-1', low && 'flex-row')}>
      <View aria-hidden={folded} style={place()}>
        <View
          className={clsx('w-full self-center', !compact && 'max-w-reading flex-1', framed && 'px-5 pt-5')}
        >
          <View className={clsx('overflow-hidden bg-page', !compact && 'flex-1', framed && 'rounded-card')}>
            {stage(compact)}
          </View>
        </View>
        {foldable && (
          <IconButton
            icon={ChevronUp}
            label={t('player.foldStage')}
            look="scrim"
            className="absolute right-1 top-1"
            onPress={() => setReading(true)}
          />
        )}
      </View>
      {folded && (
        <View className="border-b border-line">
          <Button
            label={t('player.showVideo')}
            icon={ChevronDown}
            look="plain"
            compact
            onPress={() => setReading(false)}
          />
        </View>
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
}
