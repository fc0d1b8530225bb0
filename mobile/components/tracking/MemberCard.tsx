import { dialable } from '@pathlamp/domain/churches';
import type { MemberDetail } from '@pathlamp/domain/tracking';
import { openURL } from 'expo-linking';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { dotted, shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { StatusBadge } from './MemberRow';
import { happened } from './wording';

function Reach({ url, ...button }: Pick<ButtonProps, 'label' | 'icon'> & { url: string }) {
  const t = useT();
  const open = () => openURL(url).catch(() => toast(t('tracking.member.noApp'), 'error'));
  return <Button {...button} look="secondary" compact className="grow" onPress={open} />;
}

function Contact({ contact, joined }: Pick<MemberDetail, 'contact' | 'joined'>) {
  const t = useT();
  const { email, phone } = contact ?? {};
  if (!email && !phone)
    return <Text variant="meta">{t(joined ? 'tracking.member.notShared' : 'people.noContact')}</Text>;
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap gap-2">
        {phone ? (
          <>
            <Reach label={t('tracking.member.call')} icon={Phone} url={`tel:${dialable(phone)}`} />
            <Reach label={t('tracking.member.text')} icon={MessageCircle} url={`sms:${dialable(phone)}`} />
          </>
        ) : null}
        {email ? (
          <Reach
            label={t('tracking.member.email')}
            icon={Mail}
            url={`mailto:${email.split('@').map(encodeURIComponent).join('@')}`}
          />
        ) : null}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {[phone, email].filter(Boolean).map((address) => (
          <Text key={address} variant="meta" selectable>
            {address}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function MemberCard({ member }: { member: MemberDetail }) {
  const t = useT();
  const { displayName, role, lastActivityAt, joinedAt } = member;
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={displayName} size={56} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="heading" heading={2}>
              {displayName}
            </Text>
            <StatusBadge status={member.status} />
          </View>
          <Text variant="meta" tone="soft">
            {lastActivityAt ? happened('lastActivity', lastActivityAt) : t('tracking.notStarted')}
          </Text>
          <Text variant="meta">
            {member.joined
              ? dotted(t(`churches.roles.${role}`), t('tracking.joinedOn', { day: shortDay(joinedAt) }))
              : dotted(t('people.noAccount'), t('people.addedOn', { day: shortDay(joinedAt) }))}
          </Text>
        </View>
      </View>
      <Contact contact={member.contact} joined={member.joined} />
    </Card>
  );
}
