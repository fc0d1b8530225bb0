import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/locales';

const PARTS = ['details', 'lessons', 'visibility'] as const;
export type Part = (typeof PARTS)[number];

/** A phone shows one part of a course at a time, so that a long list of lessons buries nothing. */
export function PartTabs({ value, onChange }: { value: Part; onChange: (part: Part) => void }) {
  return (
    <View role="tablist" className="flex-row flex-wrap rounded-button bg-card p-0.5">
      {PARTS.map((part) => (
        <Touchable
          key={part}
          role="tab"
          aria-selected={part === value}
          className={clsx(
            'min-h-11 grow items-center justify-center rounded-input px-2',
            part === value ? 'bg-accent' : 'bg-card',
          )}
          onPress={() => onChange(part)}
        >
          <Text variant="control" tone={part === value ? 'on-accent' : 'soft'}>
            {t(`editor.parts.${part}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
