import { type Topic, TOPICS } from '@pathlamp/domain/courses';
import { FlashList } from '@shopify/flash-list';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { View } from 'react-native';
import { CourseCard } from '@/components/courses/CourseCard';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { useGridColumns } from '@/components/ui/Grid';
import { Hero } from '@/components/ui/Hero';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { useMarketplace } from '@/hooks/marketplace';
import { t } from '@/locales';

const TOPIC_OPTIONS = [
  { value: undefined, label: t('marketplace.all') },
  ...TOPICS.map((value) => ({ value, label: t(`courses.topics.${value}`) })),
];

export function MarketplaceScreen() {
  const [topic, setTopic] = useState<Topic>();
  const courses = useMarketplace(topic);
  return (
    <View className="flex-1">
      <Hero title={t('common.tabs.marketplace')}>
        <Text variant="title" tone="white" heading={1}>
          {t('common.tabs.marketplace')}
        </Text>
      </Hero>
      <View className="w-full max-w-page flex-1 gap-1 self-center pt-4">
        <Chips
          scrolls
          label={t('marketplace.topic')}
          options={TOPIC_OPTIONS}
          value={topic}
          onChange={setTopic}
        />
        <FlashList
          data={courses.data}
          numColumns={useGridColumns()}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 12 }}
          onEndReached={courses.loadMore}
          ListEmptyComponent={
            <Loaded query={courses}>
              {() => (
                <EmptyState
                  icon={Store}
                  title={t('marketplace.empty')}
                  message={t('marketplace.emptyHelp')}
                />
              )}
            </Loaded>
          }
          renderItem={({ item }) => (
            <View className="grow p-2">
              <CourseCard course={item} listed />
            </View>
          )}
        />
      </View>
    </View>
  );
}
