import { leads } from '@pathlamp/domain/churches';
import type { Course } from '@pathlamp/domain/courses';
import { clsx } from 'clsx';
import { router, useLocalSearchParams } from 'expo-router';
import Church from 'lucide-react-native/icons/church';
import FileUp from 'lucide-react-native/icons/file-up';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { CoverThumb } from '@/components/courses/Cover';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup, RowSlice } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pending } from '@/components/ui/Loaded';
import { LongList } from '@/components/ui/LongList';
import { OfflineNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/accounts/useMe';
import { useEditableCourses, useStorageUse } from '@/hooks/editor/useEditor';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { useIsWide } from '@/hooks/ui/useTheme';
import { dotted, formatSize } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { courseListAddress } from './addresses';
import { DraftsRow } from './drafts/DraftsRow';

const SEARCH_FROM = 8;
const BADGES = { draft: 'idle', church: 'steady', public: 'done' } as const;

function CourseRow({ course }: { course: Course }) {
  const t = useT();
  const { id, title, visibility, archived, lessonCount, learnerCount } = course;
  return (
    <Row
      title={title}
      leading={<CoverThumb course={course} size={56} />}
      onPress={() => router.navigate(`/editor/${id}`)}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-0.5">
        {archived ? (
          <Badge label={t('courses.archived')} />
        ) : (
          <Badge label={t(`editor.visibility.${visibility}`)} look={BADGES[visibility]} />
        )}
        <Text variant="meta">
          {dotted(
            t('courses.lessonCount', { count: lessonCount }),
            learnerCount > 0 && t('courses.learnerCount', { count: learnerCount }),
          )}
        </Text>
      </View>
    </Row>
  );
}

/** For a leader who looks for their church's courses among their own. */
function LedChurches() {
  const t = useT();
  const led = useMe().memberships.filter(({ role }) => leads(role));
  if (led.length === 0) return null;
  return (
    <Section title={t('editor.list.ofChurch')} icon={Church}>
      <RowGroup>
        {led.map(({ churchId, churchName }) => (
          <Row
            key={churchId}
            icon={Church}
            title={churchName}
            onPress={() => router.push(courseListAddress(churchId))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function StorageUse() {
  const t = useT();
  const { data } = useStorageUse();
  if (!data?.usedBytes) return null;
  return (
    <Text variant="meta" className="text-center">
      {t('editor.list.storage', { used: formatSize(data.usedBytes), quota: formatSize(data.quotaBytes) })}
    </Text>
  );
}

export function CourseListScreen() {
  const t = useT();
  const churchId = useLocalSearchParams<{ churchId?: string }>().churchId || undefined;
  const [typed, setTyped] = useState<string>();
  const query = useDebounced(typed?.trim());
  const courses = useEditableCourses({ churchId, query });
  const count = courses.data?.length ?? 0;
  const wide = useIsWide();

  function whenEmpty() {
    if (!courses.data) return <Pending query={courses} />;
    if (query)
      return (
        <EmptyState icon={Search} title={t('editor.list.noMatch')} message={t('editor.list.noMatchHelp')} />
      );
    const message = t(churchId ? 'editor.list.noneForChurch' : 'editor.list.noneForAuthor');
    return <EmptyState icon={NotebookPen} title={t('editor.list.none')} message={message} />;
  }

  return (
    <Screen
      title={t(churchId ? 'editor.list.ofChurch' : 'profile.myCourses')}
      parent={churchId ? '/lead' : '/profile'}
      scrolls={false}
      broad
      footer={
        <View className="flex-row flex-wrap gap-3">
          <Button
            label={t('imports.start')}
            aria-label={t('imports.title')}
            icon={FileUp}
            look="secondary"
            className="grow"
            onPress={() => router.navigate({ pathname: '/editor/import', params: { churchId } })}
          />
          <Button
            label={t('editor.course.new')}
            icon={Plus}
            className="grow"
            onPress={() => router.navigate({ pathname: '/editor/new', params: { churchId } })}
          />
        </View>
      }
    >
      <View className={clsx('w-full flex-1 self-center', wide ? 'max-w-page' : 'max-w-reading')}>
        <LongList
          data={courses.data}
          numColumns={wide ? 2 : 1}
          contentContainerStyle={{ paddingHorizontal: 12 }}
          tabIndex={0}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={courses.loadMore}
          ListHeaderComponent={
            <View className="gap-3 px-2 pb-3 pt-1">
              {courses.data && <OfflineNotice message={t('editor.draft.offline')} />}
              <DraftsRow />
              {(count >= SEARCH_FROM || typed !== undefined) && (
                <SearchField label={t('editor.list.search')} value={typed ?? ''} onChange={setTyped} />
              )}
              {count === 0 && whenEmpty()}
            </View>
          }
          ListFooterComponent={
            <View className="gap-6 px-2 py-6">
              {!churchId && <LedChurches />}
              <StorageUse />
            </View>
          }
          renderItem={({ item, index }) => (
            <View className={clsx('px-2', wide ? 'flex-1 pb-4' : 'pb-0')}>
              {wide ? (
                <Card className="grow justify-center">
                  <CourseRow course={item} />
                </Card>
              ) : (
                <RowSlice index={index} count={count}>
                  <CourseRow course={item} />
                </RowSlice>
              )}
            </View>
          )}
        />
      </View>
    </Screen>
  );
}
