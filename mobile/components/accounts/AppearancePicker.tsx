import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { Touchable } from '@/components/ui/Touchable';
import type { PaletteName } from '@/constants/theme';
import { useT } from '@/lib/i18n';
import { setPreferences, usePreferences } from '@/stores/preferences';

const CHOICES = [
  { appearance: 'system', palettes: ['light', 'dark'] },
  { appearance: 'light', palettes: ['light'] },
  { appearance: 'dark', palettes: ['dark'] },
] as const;

function Miniature({ palette }: { palette: PaletteName }) {
  return (
    <ThemeScope palette={palette} className="flex-1">
      <View className="h-4 bg-navy" />
      <View className="h-13 justify-center bg-page px-1.5">
        <View className="gap-1.5 rounded-tag bg-card p-2">
          <View className="h-1 rounded-full bg-field" />
          <View className="h-2 w-2/3 rounded-full bg-accent" />
        </View>
      </View>
    </ThemeScope>
  );
}

export function AppearancePicker() {
  const t = useT();
  const current = usePreferences((preferences) => preferences.appearance);
  return (
    <Card
      role="radiogroup"
      aria-label={t('accounts.appearance.title')}
      className="flex-row flex-wrap justify-evenly gap-y-4 py-4"
    >
      {CHOICES.map(({ appearance, palettes }) => {
        const chosen = appearance === current;
        return (
          <Touchable
            key={appearance}
            role="radio"
            aria-checked={chosen}
            onPress={() => setPreferences({ appearance })}
            className="items-center gap-2"
          >
            <View
              className={clsx(
                'w-21 flex-row overflow-hidden rounded-input border-2',
                chosen ? 'border-gold' : 'border-line',
              )}
            >
              {palettes.map((palette) => (
                <Miniature key={palette} palette={palette} />
              ))}
            </View>
            <Text variant="control">{t(`accounts.appearance.${appearance}`)}</Text>
            <Icon as={chosen ? CircleCheck : Circle} tone={chosen ? 'accent' : 'field'} size={22} />
          </Touchable>
        );
      })}
    </Card>
  );
}
