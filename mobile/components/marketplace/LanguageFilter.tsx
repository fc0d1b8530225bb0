import { languageName, LANGUAGES } from '@pathlamp/locales/languages';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, Chips } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import type { MarketplaceSearch } from '@/hooks/marketplace/useMarketplace';
import { useT } from '@/lib/i18n';

interface LanguageFilterProps {
  search: MarketplaceSearch;
  onChange: (language: string | undefined) => void;
}

/** Offers the app's languages, and any other that a listed course is in. */
export function LanguageFilter({ search: { language, courses }, onChange }: LanguageFilterProps) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const codes = new Set([...LANGUAGES, ...(courses.data ?? []).map((course) => course.language)]);

  function choose(chosen: string | undefined) {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <Chip
        label={language ? languageName(language) : t('languages.title')}
        chosen={Boolean(language)}
        onPress={() => setOpen(true)}
      />
      <View className="my-2 w-px bg-field" />
      <Sheet open={open} title={t('languages.ofCourses')} onClose={() => setOpen(false)}>
        <Chips
          label={t('languages.ofCourses')}
          options={[
            { value: undefined, label: t('languages.all') },
            ...[...codes].map((value) => ({ value, label: languageName(value), language: value })),
          ]}
          value={language}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}
