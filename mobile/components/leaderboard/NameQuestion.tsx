import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useMe, useUpdateMe } from '@/hooks/accounts/useMe';
import { useT } from '@/lib/i18n';

/** Stands above the global board until its viewer has said whether strangers may see their name there. */
export function NameQuestion() {
  const t = useT();
  const { answeredAboutName } = useMe().user;
  const updateMe = useUpdateMe();
  if (answeredAboutName) return null;
  return (
    <Card className="gap-3 p-4">
      <View className="gap-1">
        <Text variant="subhead" heading={2}>
          {t('leaderboard.name.question')}
        </Text>
        <Text variant="small" tone="soft">
          {t('leaderboard.name.questionHelp')}
        </Text>
      </View>
      <ErrorNotice error={updateMe.error} />
      <View className="flex-row flex-wrap gap-2">
        {[true, false].map((showsNameGlobally) => (
          <Button
            key={String(showsNameGlobally)}
            label={t(showsNameGlobally ? 'leaderboard.name.show' : 'leaderboard.name.hide')}
            look="secondary"
            className="grow"
            disabled={updateMe.isPending}
            onPress={() => updateMe.mutate({ showsNameGlobally })}
          />
        ))}
      </View>
    </Card>
  );
}
