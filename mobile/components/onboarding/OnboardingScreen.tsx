import { zodResolver } from '@hookform/resolvers/zod';
import { usersApi } from '@pathlamp/domain/users';
import { router } from 'expo-router';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { ChurchChoice, useChurchChoice } from '@/components/churches/ChurchChoice';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { NightScreen } from '@/components/ui/NightScreen';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useMe, useUpdateMe } from '@/hooks/me';
import { t } from '@/locales';
import { useSessionStore } from '@/stores/session';

export function OnboardingScreen() {
  const { user } = useMe();
  const destination = useSessionStore((state) => state.destination);
  // An invite link has a screen of its own for joining, which comes next.
  const invited = destination?.startsWith('/join/') === true;
  const updateMe = useUpdateMe();
  const church = useChurchChoice();
  const form = useForm({
    resolver: zodResolver(usersApi.update.input.required()),
    defaultValues: { displayName: user.displayName ?? '', showsNameGlobally: user.showsNameGlobally },
  });

  const finish = () => router.replace(destination ?? '/');
  const saveNameThen = (onSuccess: () => void) =>
    void form.handleSubmit((change) => updateMe.mutate(change, { onSuccess }))();
  const proceed = () => saveNameThen(invited ? finish : () => church.submit(finish));

  return (
    <NightScreen title={t('onboarding.title')}>
      <View className="gap-1">
        <Text variant="hero" tone="white" heading={1}>
          {t('onboarding.title')}
        </Text>
        <Text tone="mist">{t(invited ? 'onboarding.introInvited' : 'onboarding.intro')}</Text>
      </View>
      <RowGroup>
        <View className="p-4">
          <FormField
            control={form.control}
            name="displayName"
            label={t('onboarding.name')}
            hint={t('onboarding.nameHint')}
            autoComplete="name"
            autoCapitalize="words"
            onSubmitEditing={invited ? proceed : undefined}
          />
        </View>
        <Controller
          control={form.control}
          name="showsNameGlobally"
          render={({ field }) => (
            <ToggleRow
              title={t('onboarding.showName')}
              detail={t('onboarding.showNameHelp')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      {!invited && <ChurchChoice choice={church} onSubmit={proceed} />}
      <ErrorNotice error={updateMe.error} />
      <ThemeScope palette="dark">
        {(invited || church.way) && (
          <Button
            label={t('onboarding.continue')}
            busy={updateMe.isPending || church.busy}
            onPress={proceed}
          />
        )}
        {!invited && (
          <>
            <Button
              label={t('onboarding.skip')}
              look="plain"
              busy={!church.way && updateMe.isPending}
              onPress={() => saveNameThen(finish)}
            />
            <Text variant="meta" tone="mist" className="text-center">
              {t('onboarding.skipHelp')}
            </Text>
          </>
        )}
      </ThemeScope>
    </NightScreen>
  );
}
