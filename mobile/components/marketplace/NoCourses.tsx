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
  onAllTopics: () => void;
  onAllLanguages: () => void;
  onClear: () => void;
}

export function NoCourses({ search, onAllTopics, onAllLanguages, onClear }: NoCoursesProps) {
  const t = useT();
  const { query, topic, language, offline } = search;
  const blocksAny = Boolean(useBlockedAuthors().data?.items.length);
  const widen = (
    <>
      {topic && <Button label={t('marketplace.allTopics')} onPress={onAllTopics} />}
      {language !== undefined && (
        <Button
          label={t('marketplace.allLanguages')}
          look={topic ? 'secondary' : 'primary'}
          onPress={onAllLanguages}
        />
      )}
    </>
  );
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
      <Button label={t('marketplace.clearSearch')} look="secondary" onPress={onClear} />
    </EmptyState>
  );
}
