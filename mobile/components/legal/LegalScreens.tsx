import { openURL } from 'expo-linking';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Church from 'lucide-react-native/icons/church';
import Database from 'lucide-react-native/icons/database';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bullets } from '@/components/ui/Bullets';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAbout } from '@/hooks/auth/useSignIn';
import { useT } from '@/lib/i18n';
import { copyText } from '@/lib/shareText';

function Operator() {
  const t = useT();
  return (
    <Section title={t('legal.operator')} icon={ShieldCheck}>
      <Loaded query={useAbout()} skeletonCards={1} offlineMessage={t('legal.operatorOffline')}>
        {({ operator: { name, email } }) => (
          <Card>
            <Row
              role="link"
              icon={Mail}
              title={name}
              detail={name === email ? null : email}
              onPress={() => openURL(`mailto:${email}`).catch(() => copyText(email))}
            />
          </Card>
        )}
      </Loaded>
    </Section>
  );
}

function Document(props: { title: string; headline: string; intro: string; children: ReactNode }) {
  return (
    <Screen title={props.title}>
      <View className="gap-2">
        <Text variant="hero">{props.headline}</Text>
        <Text tone="soft">{props.intro}</Text>
      </View>
      {props.children}
      <Operator />
    </Screen>
  );
}

function Clause({ points, ...section }: { icon: LucideIcon; title: string; points: readonly string[] }) {
  return (
    <Section {...section}>
      <Bullets points={points} />
    </Section>
  );
}

export function PrivacyScreen() {
  const t = useT();
  const privacy = t('legal.privacy', { returnObjects: true });
  return (
    <Document {...privacy}>
      <Clause icon={Database} {...privacy.stored} />
      <Clause icon={Church} {...privacy.church} />
      <Clause icon={Globe} {...privacy.others} />
      <Clause icon={Smartphone} {...privacy.device} />
      <Clause icon={UserCog} {...privacy.choices} />
    </Document>
  );
}

export function TermsScreen() {
  const t = useT();
  const terms = t('legal.terms', { returnObjects: true });
  return (
    <Document {...terms}>
      <Clause icon={UserCog} {...terms.account} />
      <Clause icon={NotebookPen} {...terms.content} />
      <Clause icon={Ban} {...terms.conduct} />
      <Clause icon={Church} {...terms.leading} />
      <Clause icon={Info} {...terms.service} />
    </Document>
  );
}
