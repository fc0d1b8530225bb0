import { type Topic, TOPICS } from '@pathlamp/domain/courses';
import { useState } from 'react';
import { View } from 'react-native';
import { Chips } from '@/components/ui/Chips';
import { Hero } from '@/components/ui/Hero';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useMarketplace } from '@/hooks/marketplace';
import { t } from '@/locales';
import { CourseResults } from './CourseResults';
import { NoCourses } from './NoCourses';

const TOPIC_OPTIONS = [
  { value: undefined, label: t('marketplace.all') },
  ...TOPICS.map((value) => ({ value, label: t(`courses.topics.${value}`) })),
];

export function MarketplaceScreen() {
  const [typed, setTyped] = useState('');
  const [topic, setTopic] = useState<Topic>();
  const search = useMarketplace(typed, topic);
  return (
    <View className="flex-1">
      <Hero title={t('common.tabs.marketplace')}>
        <Text variant="title" tone="white" heading={1}>
          {t('common.tabs.marketplace')}
        </Text>
        <View className="max-w-reading">
          <SearchField label={t('marketplace.search')} value={typed} onChange={setTyped} />
        </View>
      </Hero>
      <View className="w-full max-w-page flex-1 gap-2 self-center pt-4">
        <Chips
          scrolls
          label={t('marketplace.topic')}
          options={TOPIC_OPTIONS}
          value={topic}
          onChange={setTopic}
        />
        <CourseResults search={search}>
          <NoCourses search={search} onAllTopics={() => setTopic(undefined)} onClear={() => setTyped('')} />
        </CourseResults>
      </View>
    </View>
  );
}
