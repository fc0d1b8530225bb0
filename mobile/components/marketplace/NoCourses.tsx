import { type Topic, TOPICS } from '@pathlamp/domain/courses';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MarketplaceSearch } from '@/hooks/marketplace/useMarketplace';
import { useBlockedAuthors } from '@/hooks/moderation/useModeration';
import { useT } from '@/lib/i18n';

interface NoCoursesProps {
  search: MarketplaceSearch;
  onTopic: (topic: Topic | undefined) => void;
  onClear: () => void;
}

export function NoCourses({ search: { query, topic, offline }, onTopic, onClear }: NoCoursesProps) {
  const t = useT();
  const blocksAny = Boolean(useBlockedAuthors().data?.items.length);
  const widen = topic && <Button label={t('marketplace.allTopics')} onPress={() => onTopic(undefined)} />;
  if (offline) {
    return (
      <EmptyState icon={SearchX} title={t('marketplace.noneSaved')} message={t('marketplace.noneSavedHelp')}>
        {widen}
      </EmptyState>
    );
  }
  if (!query) {
    return (
      <EmptyState
        icon={Store}
        title={t('marketplace.empty')}
        message={t(blocksAny ? 'marketplace.emptyWithBlocks' : 'marketplace.emptyHelp')}
      >
        {widen}
        <Button
          label={t('marketplace.write')}
          icon={NotebookPen}
          look="secondary"
          onPress={() => router.navigate('/editor')}
        />
      </EmptyState>
    );
  }
  const named = TOPICS.find((each) =>
    t(`courses.topics.${each}`).toLowerCase().startsWith(query.toLowerCase()),
  );
  function browseNamed() {
    onClear();
    onTopic(named);
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('marketplace.noMatch', { query })}
      message={
        topic
          ? t('marketplace.noMatchInTopic', { topic: t(`courses.topics.${topic}`) })
          : t('marketplace.noMatchHelp')
      }
    >
      {widen}
      {named && (
        <Button
          label={t('marketplace.browseTopic', { topic: t(`courses.topics.${named}`) })}
          onPress={browseNamed}
        />
      )}
      <Button label={t('marketplace.clearSearch')} look="secondary" onPress={onClear} />
    </EmptyState>
  );
}
