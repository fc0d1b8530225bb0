import { type Provider, PROVIDER_NAMES, PROVIDERS } from '@pathlamp/domain/auth';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { View } from 'react-native';
import { ErrorNotice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAbout } from '@/hooks/auth/useSignIn';
import { useT } from '@/lib/i18n';
import { returnedFrom } from '@/services/auth/providerTrip';
import { ProviderMark } from './ProviderMark';

interface ProviderButtonsProps<Outcome> {
  ask: UseMutationResult<Outcome, Error, Provider>;
  among?: readonly Provider[];
}

/** A button for each provider that the server is set up for. */
export function ProviderButtons<Outcome>({ ask, among = PROVIDERS }: ProviderButtonsProps<Outcome>) {
  const t = useT();
  const offered = useAbout().data?.providers ?? [];
  const providers = among.filter((provider) => offered.includes(provider));
  const { mutate } = ask;
  useEffect(() => {
    const provider = returnedFrom();
    if (provider) mutate(provider);
  }, [mutate]);
  if (providers.length === 0) return null;
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <View className="h-px flex-1 bg-line" />
        <Text variant="tag" tone="soft" className="shrink text-center uppercase tracking-[1px]">
          {t('auth.or')}
        </Text>
        <View className="h-px flex-1 bg-line" />
      </View>
      <ErrorNotice error={ask.error} />
      {/* Apple allows only its own titles, in black on white or white on black. */}
      {providers.map((provider) => (
        <Touchable
          key={provider}
          disabled={ask.isPending}
          onPress={() => mutate(provider)}
          className="min-h-12 flex-row items-center justify-center gap-2.5 rounded-button border border-black bg-white p-2"
        >
          <View aria-hidden>
            {ask.isPending && ask.variables === provider ? (
              <Spinner tone="black" />
            ) : (
              <ProviderMark provider={provider} tone="black" />
            )}
          </View>
          <Text variant="subhead" tone="black" className="shrink text-center">
            {t('auth.continueWith', { provider: PROVIDER_NAMES[provider] })}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
