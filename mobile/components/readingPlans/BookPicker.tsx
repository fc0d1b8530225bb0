import type { Book } from '@pathlamp/domain/readingPlans';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { Segments } from '@/components/ui/Segments';
import { useT } from '@/lib/i18n';
import { setsOf } from './bookSets';

interface BookPickerProps {
  books: Book[];
  chosen: string[];
  onChange: (chosen: string[]) => void;
}

export function BookPicker({ books, chosen, onChange }: BookPickerProps) {
  const t = useT();
  const parts = [...new Set(books.map(({ part }) => part))];
  const [opened, open] = useState<Book['part']>('new');
  const shown = parts.includes(opened) ? opened : (parts[0] ?? opened);
  const toggle = (book: string) =>
    onChange(chosen.includes(book) ? chosen.filter((other) => other !== book) : [...chosen, book]);
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row flex-wrap gap-2">
        {setsOf(books, chosen).map(({ label, members, isChosen }) => (
          <Chip
            key={label}
            label={label}
            chosen={isChosen}
            onPress={() => onChange(isChosen ? [] : members)}
          />
        ))}
      </View>
      {parts.length > 1 && (
        <View className="rounded-button border border-line">
          <Segments
            on="page"
            label={t('readingPlans.fromBooks')}
            options={parts.map((value) => ({ value, label: t(`readingPlans.parts.${value}`) }))}
            value={shown}
            onChange={open}
          />
        </View>
      )}
      <View role="group" aria-label={t(`readingPlans.parts.${shown}`)} className="flex-row flex-wrap gap-2">
        {books
          .filter(({ part }) => part === shown)
          .map(({ osis, name }) => (
            <Chip key={osis} label={name} chosen={chosen.includes(osis)} onPress={() => toggle(osis)} />
          ))}
      </View>
    </Card>
  );
}
