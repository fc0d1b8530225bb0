import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { MarketplaceSearch } from '@/hooks/marketplace';
import { t } from '@/locales';

interface NoCoursesProps {
  search: MarketplaceSearch;
  onAllTopics: () => void;
  onClear: () => void;
}

export function NoCourses({ search: { query, topic, offline }, onAllTopics, onClear }: NoCoursesProps) {
  const widen = topic && <Button label={t('marketplace.allTopics')} onPress={onAllTopics} />;
  if (offline) {
    return (
      <EmptyState icon={SearchX} title={t('marketplace.noneSaved')} message={t('marketplace.noneSavedHelp')}>
        {widen}
      </EmptyState>
    );
  }
  if (!query) {
    return (
      <EmptyState icon={Store} title={t('marketplace.empty')} message={t('marketplace.emptyHelp')}>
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
