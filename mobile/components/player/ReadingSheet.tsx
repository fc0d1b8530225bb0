import { clsx } from 'clsx';
import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import { View } from 'react-native';
import { BibleChoice } from '@/components/bibles/BibleChoice';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { Touchable } from '@/components/ui/Touchable';
import { usePaletteName } from '@/hooks/ui/useTheme';
import { formatPercent } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { setPreferences, usePreferences } from '@/stores/preferences';

const SCALES = [0.9, 1, 1.15, 1.3, 1.5, 1.75, 2];
const PAGES = ['light', 'sepia', 'dark'] as const;

function TextSize() {
  const t = useT();
  const scale = usePreferences((preferences) => preferences.readingScale);
  const step = (by: number) => {
    const readingScale = SCALES[SCALES.indexOf(scale) + by];
    return {
      look: 'outline',
      disabled: !readingScale,
      onPress: () => setPreferences({ readingScale }),
    } as const;
  };
  return (
    <View className="flex-row items-center gap-3">
      <IconButton icon={AArrowDown} label={t('player.smaller')} {...step(-1)} />
      <Text variant="subhead" aria-live="polite" className="flex-1 text-center">
        {formatPercent(Math.round(scale * 100))}
      </Text>
      <IconButton icon={AArrowUp} label={t('player.larger')} {...step(1)} />
    </View>
  );
}

function PageColor() {
  const t = useT();
  const chosen = usePaletteName();
  return (
    <View role="radiogroup" aria-label={t('player.page')} className="flex-row flex-wrap gap-3">
      {PAGES.map((page) => (
        <ThemeScope key={page} palette={page} className="grow">
          <Touchable
            role="radio"
            aria-checked={page === chosen}
            className={clsx(
              'min-h-16 items-center justify-center rounded-button bg-card px-3',
              page === chosen ? 'border-[3px] border-gold' : 'border border-field',
            )}
            onPress={() => setPreferences({ readingPage: page })}
          >
            <Text variant="strong">{t(`player.pages.${page}`)}</Text>
          </Touchable>
        </ThemeScope>
      ))}
    </View>
  );
}

export function ReadingSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const t = useT();
  return (
    <Sheet open={open} title={t('player.reading')} onClose={onClose}>
      <Text variant="label" tone="soft">
        {t('player.textSize')}
      </Text>
      <TextSize />
      <Text variant="label" tone="soft">
        {t('player.page')}
      </Text>
      <PageColor />
      <BibleChoice />
    </Sheet>
  );
}
