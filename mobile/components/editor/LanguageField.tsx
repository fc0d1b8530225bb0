import { LANGUAGE_NAMES } from '@pathlamp/locales/languages';
import { View } from 'react-native';
import { Chips } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { useBibles } from '@/hooks/bibles/useBibles';
import { useT } from '@/lib/i18n';

/** A course's language: one of the app's, or that of any Bible on the server. */
export function LanguageField({ value, onChange }: { value: string; onChange: (language: string) => void }) {
  const t = useT();
  const bibles = useBibles().data?.items ?? [];
  const names = new Map(Object.entries(LANGUAGE_NAMES));
  for (const { language, languageName } of bibles) names.set(language, languageName);
  if (!names.has(value)) names.set(value, value);
  return (
    <View className="gap-2">
      <Text variant="control" aria-hidden>
        {t('bibles.courseLanguage')}
      </Text>
      <Chips
        label={t('bibles.courseLanguage')}
        options={[...names].map(([language, label]) => ({ value: language, label }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
