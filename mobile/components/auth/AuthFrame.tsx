import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OtherLanguages } from '@/components/languages/OtherLanguages';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NightScreen } from '@/components/ui/NightScreen';
import { OfflineNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { RADII } from '@/constants/theme';
import { useT } from '@/lib/i18n';
import { inviteCodeIn, useSessionStore, waitingLink } from '@/stores/session';
import { Brand } from './Brand';
import { InvitedBy } from './InvitedBy';

const DOCUMENTS = ['terms', 'privacy'] as const;

/** Every step on the way in: the brand or the inviting church, one card, and the terms. */
export function AuthFrame({
  title,
  heading = title,
  children,
}: {
  title: string;
  heading?: string;
  children: ReactNode;
}) {
  const t = useT();
  const code = useSessionStore((state) => inviteCodeIn(waitingLink(state)));
  return (
    <NightScreen title={title}>
      {code ? <InvitedBy code={code} /> : <Brand />}
      <Card className="gap-4 p-6" style={{ borderRadius: RADII.dialog }}>
        <Text variant="heading" heading={2}>
          {heading}
        </Text>
        <OfflineNotice message={t('auth.offline')} />
        {children}
      </Card>
      <ThemeScope palette="dark" className="-mb-5 -mt-2">
        <Text variant="meta" tone="mist" className="text-center">
          {t('auth.agreement')}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-x-5">
          {DOCUMENTS.map((name) => (
            <Button
              key={name}
              role="link"
              look="plain"
              compact
              label={t(`legal.${name}.title`)}
              onPress={() => router.push(`/${name}`)}
            />
          ))}
          <OtherLanguages />
        </View>
      </ThemeScope>
    </NightScreen>
  );
}

/** The lesser choices under a card's main button. */
export function SideSteps({ steps }: { steps: (ButtonProps | false)[] }) {
  const shown = steps.filter((step) => step !== false);
  return (
    <View className="-my-3 flex-row flex-wrap justify-around gap-x-4">
      {shown.map((step, index) => (
        <Button key={index} {...step} look="plain" compact />
      ))}
    </View>
  );
}
