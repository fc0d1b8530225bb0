import type { ChurchNotice } from '@pathlamp/domain/notices';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { dotted, shortDay } from '@/lib/format';
import { useT } from '@/lib/i18n';

/** A church’s or a group’s notice on Home. */
export function NoticeCard({ notice }: { notice: ChurchNotice | null }) {
  const t = useT();
  if (!notice) return null;
  return (
    <View role="note" className="flex-row gap-3 rounded-card border border-gold bg-gold-wash p-4">
      <Icon as={Megaphone} tone="gold-ink" />
      <View className="max-w-reading flex-1 gap-1">
        <Text variant="meta" tone="gold-ink">
          {dotted(t('notices.from'), shortDay(notice.postedAt))}
        </Text>
        <Text selectable>{notice.text}</Text>
      </View>
    </View>
  );
}
