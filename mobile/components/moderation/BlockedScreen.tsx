import type { BlockedAuthor } from '@pathlamp/domain/moderation';
import Ban from 'lucide-react-native/icons/ban';
import { View } from 'react-native';
import { authorOf } from '@/components/courses/CourseCard';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useBlockedAuthors } from '@/hooks/moderation/useModeration';
import { useT } from '@/lib/i18n';
import { UnblockButton } from './UnblockButton';

function BlockList({ blocks }: { blocks: BlockedAuthor[] }) {
  const t = useT();
  if (blocks.length === 0) {
    return (
      <EmptyState
        icon={Ban}
        title={t('moderation.blockAuthor.none')}
        message={t('moderation.blockAuthor.noneHelp')}
      />
    );
  }
  return (
    <>
      <Text tone="soft">{t('moderation.blockAuthor.listHelp')}</Text>
      <RowGroup>
        {blocks.map((block) => (
          <View key={block.publisherId} className="flex-row flex-wrap items-center gap-3 px-4 py-3">
            <View className="shrink grow basis-36 gap-0.5">
              <Text variant="strong">{authorOf(block)}</Text>
              <Text variant="meta">{t('moderation.blockAuthor.authorOf', { title: block.courseTitle })}</Text>
            </View>
            <UnblockButton block={block} look="secondary" />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

export function BlockedScreen() {
  const t = useT();
  const blocks = useBlockedAuthors();
  return (
    <Screen title={t('profile.blocked')} parent="/profile">
      <OfflineNotice message={t('moderation.blockAuthor.offline')} />
      <Loaded query={blocks}>{({ items }) => <BlockList blocks={items} />}</Loaded>
    </Screen>
  );
}
