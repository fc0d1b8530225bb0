import type { Person } from '@pathlamp/domain/groups';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useT } from '@/lib/i18n';
import { PeopleList } from './PeopleList';

interface PeopleSearchProps<Row extends Person> extends Pick<
  ComponentProps<typeof PeopleList<Row>>,
  'query' | 'row'
> {
  search: string;
  onSearch: (text: string) => void;
  empty: { title: string; message: string };
  /** What stands above the search field. */
  children?: ReactNode;
}

/** A searchable list of people that fills its screen. */
export function PeopleSearch<Row extends Person>({
  search,
  onSearch,
  empty,
  children,
  ...list
}: PeopleSearchProps<Row>) {
  const t = useT();
  const nothing = search
    ? { icon: SearchX, title: t('groups.noMatch'), message: t('groups.noMatchHelp') }
    : { icon: Users, ...empty };
  return (
    <View className="w-full max-w-reading flex-1 self-center">
      <PeopleList
        {...list}
        header={
          <View className="gap-4 pb-4">
            {children}
            <SearchField label={t('groups.searchPeople')} value={search} onChange={onSearch} />
          </View>
        }
        empty={<EmptyState {...nothing} />}
      />
    </View>
  );
}
