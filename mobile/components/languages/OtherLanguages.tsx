import { LANGUAGE_NAMES, LANGUAGES } from '@pathlamp/locales/languages';
import Languages from 'lucide-react-native/icons/languages';
import { Button } from '@/components/ui/Button';
import { setOwnLanguage } from '@/hooks/accounts/useLanguage';
import { useLanguage } from '@/lib/i18n';
import { spokenIn } from '@/lib/spokenIn';

/** Each is named in itself, for someone who can't read the rest of the screen. */
export function OtherLanguages() {
  const shown = useLanguage();
  return LANGUAGES.filter((language) => language !== shown).map((language, index) => (
    // By place, so that the button keeps the keyboard's focus as its language changes.
    <Button
      key={index}
      {...spokenIn(language)}
      look="plain"
      compact
      icon={Languages}
      label={LANGUAGE_NAMES[language]}
      onPress={() => setOwnLanguage(language)}
    />
  ));
}
