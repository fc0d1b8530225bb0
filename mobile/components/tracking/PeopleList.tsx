import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RowSlice } from '@/components/ui/Card';
import { ErrorState, type Loadable, Loaded } from '@/components/ui/Loaded';
import { LongList } from '@/components/ui/LongList';
import { Spinner } from '@/components/ui/Spinner';
import { toldApart } from '@/lib/names';

interface PeopleListProps<Person> {
  query: Loadable<Person[]> & {
    loadMore: () => void;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
  };
  header?: ReactElement;
  empty: ReactNode;
  row: (person: Person) => ReactNode;
}

/** A card of people that pages as it scrolls, and mounts only the rows near the screen. */
export function PeopleList<Person extends { userId: string; displayName: string }>({
  query,
  header,
  empty,
  row,
}: PeopleListProps<Person>) {
  const { bottom } = useSafeAreaInsets();
  // Someone whose standing changes between two pages can be in both.
  const people = useMemo(
    () => toldApart([...new Map(query.data?.map((person) => [person.userId, person])).values()]),
    [query.data],
  );
  return (
    <LongList
      data={people}
      keyExtractor={({ userId }) => userId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 8, paddingBottom: bottom }}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={
        <View className="py-3">
          {query.isFetchingNextPage ? (
            <Spinner />
          ) : (
            query.isFetchNextPageError &&
            query.data && <ErrorState error={query.error} onRetry={query.loadMore} />
          )}
        </View>
      }
      renderItem={({ item, index }) => (
        <RowSlice index={index} count={people.length}>
          {row(item)}
        </RowSlice>
      )}
    />
  );
}
