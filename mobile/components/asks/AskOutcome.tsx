import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import { Remark } from '@/components/tracking/Remark';
import { Text } from '@/components/ui/Text';
import { shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';
import type { OwnAsk } from '@/services/asks/askWrites';

/** What became of a question: its reply, or where it stands. */
export function AskOutcome({ ask: { askedAt, closedAt, closedBy, reply } }: { ask: OwnAsk }) {
  const t = useT();
  if (!askedAt) return <Remark icon={CloudUpload} tone="quiet" text={t('asks.unsent')} />;
  if (!closedAt) return <Remark icon={Hourglass} tone="gold-ink" text={t('asks.waiting')} />;
  const closing = { name: closedBy ?? t('followUps.formerLeader'), day: shortDay(closedAt) };
  if (!reply) return <Remark icon={CircleCheck} tone="done" text={t('asks.dealtWithBy', closing)} />;
  return (
    <View className="gap-1 rounded-input bg-gold-wash p-3">
      <Text variant="meta" tone="soft">
        {t('asks.repliedBy', closing)}
      </Text>
      <Text selectable>{reply}</Text>
    </View>
  );
}
