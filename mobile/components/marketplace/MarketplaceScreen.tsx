import { languageCode, type Topic, TOPICS } from '@pathlamp/domain/courses';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Chips } from '@/components/ui/Chips';
import { Hero } from '@/components/ui/Hero';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useMarketplace } from '@/hooks/marketplace/useMarketplace';
import { t, useT } from '@/lib/i18n';
import { CourseResults } from './CourseResults';
import { LanguageFilter } from './LanguageFilter';
import { NoCourses } from './NoCourses';

const topicOptions = () => [
  { value: undefined, label: t('marketplace.all') },
  ...TOPICS.map((value) => ({ value, label: t(`courses.topics.${value}`) })),
];

/** The search is kept in the address, for a reload, a link or the browser's Back. */
function useAddressedSearch() {
  const params = useLocalSearchParams();
  const navigation = useNavigation<{
    setParams: (params: { query?: string; topic?: Topic; language?: string }) => void;
  }>();
  const linked = String(params.query ?? '');
  const [typed, setTyped] = useState(linked);
  const [followed, setFollowed] = useState(linked);
  const topic = TOPICS.find((known) => known === params.topic);
  const setTopic = (chosen: Topic | undefined) => navigation.setParams({ topic: chosen });
  const language = languageCode.safeParse(params.language).data;
  const setLanguage = (chosen: string | undefined) => navigation.setParams({ language: chosen });
  const search = useMarketplace(typed, topic, language);
  if (linked !== followed) {
    setFollowed(linked);
    if (linked !== search.query) setTyped(linked);
  }
  useEffect(() => navigation.setParams({ query: search.query || undefined }), [navigation, search.query]);
  return { typed, setTyped, topic, setTopic, setLanguage, search };
}

export function MarketplaceScreen() {
  const t = useT();
  const { typed, setTyped, topic, setTopic, setLanguage, search } = useAddressedSearch();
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
          before={<LanguageFilter search={search} onChange={setLanguage} />}
          label={t('marketplace.topic')}
          options={topicOptions()}
          value={topic}
          onChange={setTopic}
        />
        <CourseResults search={search}>
          <NoCourses
            search={search}
            onAllTopics={() => setTopic(undefined)}
            onAllLanguages={() => setLanguage(undefined)}
            onClear={() => setTyped('')}
          />
        </CourseResults>
      </View>
    </View>
  );
}
