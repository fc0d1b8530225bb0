import { type Provider, PROVIDER_NAMES, PROVIDERS } from '@pathlamp/domain/auth';
import type { UseMutationResult } from '@tanstack/react-query';
import { View } from 'react-native';
import { ErrorNotice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAbout } from '@/hooks/auth/useSignIn';
import { useT } from '@/lib/i18n';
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
  if (providers.length === 0) return null;
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <View className="h-px flex-1 bg-line" />
        <Text variant="tag" tone="soft" className="shrink text-center uppercase tracking-[1px]">
          {t('auth.orContinueWith')}
        </Text>
        <View className="h-px flex-1 bg-line" />
      </View>
      <ErrorNotice error={ask.error} />
      <View className="flex-row flex-wrap gap-3">
        {providers.map((provider) => (
          <Touchable
            key={provider}
            aria-label={t('auth.continueWith', { provider: PROVIDER_NAMES[provider] })}
            disabled={ask.isPending}
            onPress={() => ask.mutate(provider)}
            className="min-h-13 grow items-center justify-center rounded-button border border-field p-2"
          >
            <View aria-hidden className="min-w-22 flex-row items-center justify-center gap-2">
              {ask.isPending && ask.variables === provider ? (
                <Spinner />
              ) : (
                <ProviderMark provider={provider} />
              )}
              <Text variant="strong">{PROVIDER_NAMES[provider]}</Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
