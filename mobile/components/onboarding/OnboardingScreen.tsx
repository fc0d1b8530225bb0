import { zodResolver } from '@hookform/resolvers/zod';
import { displayName } from '@pathlamp/domain/accounts/user';
import * as z from '@pathlamp/domain/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { VerifyEmailNotice } from '@/components/accounts/VerifyEmailNotice';
import { ChurchChoice, useChurchChoice } from '@/components/churches/ChurchChoice';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { NightScreen } from '@/components/ui/NightScreen';
import { ErrorNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useMe, useUpdateMe } from '@/hooks/accounts/useMe';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useT } from '@/lib/i18n';
import { useSessionStore } from '@/stores/session';

export function OnboardingScreen() {
  const t = useT();
  const { user, mayCreateChurch } = useMe();
  const destination = useSessionStore((state) => state.destination);
  // An invite link has a screen of its own for joining, which comes next.
  const invited = destination?.startsWith('/join/') === true;
  const updateMe = useUpdateMe();
  const church = useChurchChoice();
  const signOut = useSignOut();
  const suggestedName = useSessionStore(({ session }) => session?.suggestedName);
  const form = useForm({
    resolver: zodResolver(z.object({ displayName })),
    defaultValues: { displayName: user.displayName ?? suggestedName ?? '' },
  });

  const goOn = (next = '/') => router.replace(destination ?? next);
  const finish = () => goOn();
  const saveNameThen = (onSuccess: () => void) =>
    void form.handleSubmit((change) => updateMe.mutate(change, { onSuccess }))();
  const proceed = () => saveNameThen(invited ? finish : () => church.submit(goOn));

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
      </RowGroup>
      {/* Only the operator gets here uninvited on a church's own server, and may create one once verified. */}
      {!invited && !mayCreateChurch && <VerifyEmailNotice reason="toCreate" />}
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
        <View className="mt-4 items-center border-t border-line pt-4">
          <Text variant="meta" tone="mist" className="max-w-full text-center">
            {user.email ? t('onboarding.signedInAs', { email: user.email }) : t('onboarding.signedIn')}
          </Text>
          <Button label={t('profile.signOut')} look="plain" compact onPress={signOut} />
        </View>
      </ThemeScope>
    </NightScreen>
  );
}
