import { LANGUAGE_NAMES, LANGUAGES } from '@pathlamp/locales/languages';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { setOwnLanguage, useWantedLanguage } from '@/hooks/accounts/useLanguage';
import { useLanguage, useT } from '@/lib/i18n';
import { useConnection } from '@/stores/connection';

export function LanguagePicker() {
  const t = useT();
  const [wanted, shown] = [useWantedLanguage(), useLanguage()];
  const online = useConnection((connection) => connection.online);
  return (
    <Card className="gap-3 p-4">
      <Chips
        label={t('languages.title')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value], language: value }))}
        value={wanted}
        onChange={setOwnLanguage}
      />
      <Text variant="meta">{t('languages.help')}</Text>
      {wanted !== shown && !online && (
        <Notice message={t('languages.notFetched', { name: LANGUAGE_NAMES[wanted] })} />
      )}
    </Card>
  );
}
