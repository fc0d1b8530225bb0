import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState } from 'react';
import { View } from 'react-native';
import { ExportButton } from '@/components/exports/ExportButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { LongList } from '@/components/ui/LongList';
import { OfflineNotice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { ShowMore } from '@/components/ui/ShowMore';
import { useNotes, useNotesFile } from '@/hooks/answers/useNotes';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { useT } from '@/lib/i18n';
import { NoteCard } from './NoteCard';

const COLUMN = 'w-full max-w-reading gap-3 self-center px-5 pb-3';

function NoNotes({ query, onClear }: { query: string; onClear: () => void }) {
  const t = useT();
  return query ? (
    <EmptyState icon={SearchX} title={t('answers.notes.noMatch')}>
      <Button label={t('answers.notes.showAll')} look="secondary" onPress={onClear} />
    </EmptyState>
  ) : (
    <EmptyState icon={StickyNote} title={t('answers.notes.none')} message={t('answers.notes.noneHelp')}>
      <Button label={t('common.goHome')} look="secondary" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

export function NotesScreen() {
  const t = useT();
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim());
  const notes = useNotes(query);
  const file = useNotesFile(query);
  const items = notes.data ?? [];
  const severalCourses = notes.hasNextPage || items[0]?.courseId !== items.at(-1)?.courseId;
  const share = (
    <ExportButton label={t(query ? 'answers.notes.shareFound' : 'answers.notes.share')} file={file()} />
  );
  return (
    <Screen
      title={t('answers.notes.title')}
      parent="/profile"
      scrolls={false}
      footer={items.length > 0 && share}
    >
      {(items.length > 0 || typed !== '' || query !== '' || notes.isPlaceholderData) && (
        <View className={COLUMN}>
          <SearchField label={t('answers.notes.search')} value={typed} onChange={setTyped} />
          {items.length > 0 && <OfflineNotice message={t('answers.notes.offline')} />}
        </View>
      )}
      <LongList
        data={items}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={notes.loadMore}
        onEndReachedThreshold={1}
        ListEmptyComponent={
          <View className={COLUMN}>
            <Loaded query={notes} offlineMessage={t('answers.notes.offline')}>
              {() => <NoNotes query={query} onClear={() => setTyped('')} />}
            </Loaded>
          </View>
        }
        ListFooterComponent={
          <View className={COLUMN}>
            <ShowMore query={notes} />
          </View>
        }
        renderItem={({ item, index }) => (
          <View className={COLUMN}>
            {items[index - 1]?.courseId !== item.courseId && (
              <View className="pt-3">
                <Section
                  title={item.courseTitle}
                  icon={BookOpen}
                  action={
                    severalCourses && (
                      <ExportButton
                        label={t('answers.notes.pdf')}
                        look="plain"
                        compact
                        file={file(item.courseId)}
                      />
                    )
                  }
                />
              </View>
            )}
            <NoteCard key={item.id} note={item} />
          </View>
        )}
      />
    </Screen>
  );
}
