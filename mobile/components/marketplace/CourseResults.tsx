import type { Course } from '@pathlamp/domain/courses';
import type { FlashListRef } from '@shopify/flash-list';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { CourseCard } from '@/components/courses/CourseCard';
import { Button } from '@/components/ui/Button';
import { useGridColumns } from '@/components/ui/Grid';
import { ErrorState, Loaded } from '@/components/ui/Loaded';
import { LongList } from '@/components/ui/LongList';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import type { MarketplaceSearch } from '@/hooks/marketplace/useMarketplace';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { usePullToRefresh } from '@/hooks/ui/usePullToRefresh';
import { useT } from '@/lib/i18n';

function renderCourse({ item }: { item: Course }) {
  return (
    <View className="grow p-2">
      <CourseCard course={item} listed />
    </View>
  );
}

function Above({ search: { offline, pages } }: { search: MarketplaceSearch }) {
  const t = useT();
  // The earlier results stay on screen during a search, and only a slow one earns a spinner.
  const slow = useDebounced(pages.isPlaceholderData, 400) && pages.isPlaceholderData;
  if (!offline && !slow) return null;
  return (
    <View className="p-2">
      {offline ? (
        <Notice tone="idle" icon={WifiOff} title={t('common.offline')} message={t('marketplace.offline')}>
          <Button label={t('common.retry')} look="plain" compact onPress={() => pages.refetch()} />
        </Notice>
      ) : (
        <Spinner />
      )}
    </View>
  );
}

function Below({ search: { offline, pages } }: { search: MarketplaceSearch }) {
  const t = useT();
  if (offline || !pages.hasNextPage) return null;
  if (pages.error && !pages.isFetching) return <ErrorState error={pages.error} onRetry={pages.loadMore} />;
  return (
    <Button label={t('marketplace.showMore')} look="plain" busy={pages.isFetching} onPress={pages.loadMore} />
  );
}

/** Its children show when nothing is found. */
export function CourseResults({ search, children }: { search: MarketplaceSearch; children: ReactNode }) {
  const { query, topic, offline, pages, courses } = search;
  const list = useRef<FlashListRef<Course>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query, topic]);
  return (
    <LongList
      ref={list}
      data={courses.data}
      renderItem={renderCourse}
      keyExtractor={({ id }) => id}
      numColumns={useGridColumns()}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 12 }}
      onEndReached={offline ? undefined : pages.loadMore}
      onEndReachedThreshold={1.5}
      {...usePullToRefresh(pages.refetch)}
      ListHeaderComponent={<Above search={search} />}
      ListFooterComponent={<Below search={search} />}
      ListEmptyComponent={
        <View className="p-2">
          <Loaded query={courses}>{() => children}</Loaded>
        </View>
      }
    />
  );
}
