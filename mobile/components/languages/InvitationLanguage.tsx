import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@pathlamp/locales/languages';
import { View } from 'react-native';
import { Chips } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { fetchLanguage } from '@/hooks/accounts/useLanguage';
import { useLanguage, useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';

export type InvitationLanguages = [Language, ...Language[]];

interface InvitationLanguageProps {
  value: InvitationLanguages;
  /** Called once their wording is here, since a browser shares only straight after a tap. */
  onChange: (languages: InvitationLanguages) => void;
  /** Also offers the leader's own language together with each other one. */
  pairs?: boolean;
}

export function InvitationLanguage({ value, onChange, pairs }: InvitationLanguageProps) {
  const t = useT();
  const own = useLanguage();
  const choices = [
    ...LANGUAGES.map((language): InvitationLanguages => [language]),
    ...LANGUAGES.filter((other) => pairs && other !== own).map((other): InvitationLanguages => [own, other]),
  ];

  function choose(languages: InvitationLanguages = value) {
    Promise.all(languages.map(fetchLanguage)).then(
      () => onChange(languages),
      () => toast(t('common.unreachable'), 'error'),
    );
  }

  return (
    <View className="gap-2">
      <Text variant="meta" aria-hidden>
        {t('languages.ofInvitation')}
      </Text>
      <Chips
        label={t('languages.ofInvitation')}
        options={choices.map((choice) => ({
          value: choice,
          label: choice.map((language) => LANGUAGE_NAMES[language]).join(' + '),
        }))}
        value={choices.find((choice) => choice.join() === value.join())}
        onChange={choose}
      />
    </View>
  );
}
