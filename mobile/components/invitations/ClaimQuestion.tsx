import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/accounts/useMe';
import { useT } from '@/lib/i18n';

/** Asks whether a record is the viewer's, and shows which account would take it over. */
export function ClaimQuestion({ name, church }: { name: string; church: string }) {
  const t = useT();
  const { displayName, email } = useMe().user;
  const own = { name: displayName ?? '' };
  return (
    <>
      <View className="gap-1">
        <Text variant="heading" heading={2}>
          {t('invitations.claim.question', { name })}
        </Text>
        <Text tone="soft">{t('invitations.claim.help', { church })}</Text>
      </View>
      <Notice
        icon={UserRound}
        message={
          email
            ? t('invitations.claim.account', { ...own, email })
            : t('invitations.claim.accountWithoutEmail', own)
        }
      />
    </>
  );
}
