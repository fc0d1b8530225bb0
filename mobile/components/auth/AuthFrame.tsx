import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NightScreen } from '@/components/ui/NightScreen';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { RADII } from '@/constants/theme';
import { t } from '@/locales';
import { Brand } from './Brand';

const DOCUMENTS = ['terms', 'privacy'] as const;

/** Every step on the way in: the brand, one card, and the terms. */
export function AuthFrame({
  title,
  heading = title,
  children,
}: {
  title: string;
  heading?: string;
  children: ReactNode;
}) {
  return (
    <NightScreen title={title}>
      <Brand title={t('common.appName')} line={t('auth.tagline')} />
      <Card className="gap-4 p-6" style={{ borderRadius: RADII.dialog }}>
        <Text variant="heading" heading={2}>
          {heading}
        </Text>
        {children}
      </Card>
      <ThemeScope palette="dark" className="-mb-5 -mt-2">
        <Text variant="meta" tone="mist" className="text-center">
          {t('auth.agreement')}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-x-6">
          {DOCUMENTS.map((name) => (
            <Button
              key={name}
              role="link"
              look="plain"
              compact
              label={t(`accounts.legal.${name}.title`)}
              onPress={() => router.push(`/${name}`)}
            />
          ))}
        </View>
      </ThemeScope>
    </NightScreen>
  );
}
