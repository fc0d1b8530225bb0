import type { Course } from '@pathlamp/domain/courses';
import { useState } from 'react';
import { extentOf } from '@/components/courses/CourseCard';
import { CoverThumb } from '@/components/courses/Cover';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useEditableCourses } from '@/hooks/editor/useEditor';
import { useDebounced } from '@/hooks/ui/useDebounced';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';

interface CoursePickerProps {
  /** Without one, the person's own courses. */
  churchId: string | undefined;
  takenIds: (string | null)[];
  onPick: (course: Course) => void;
}

export function CoursePicker({ churchId, takenIds, onPick }: CoursePickerProps) {
  const t = useT();
  const [search, setSearch] = useState('');
  const courses = useEditableCourses({ churchId, query: useDebounced(search) });
  const offered = courses.data?.filter(({ id, archived }) => !archived && !takenIds.includes(id)) ?? [];
  return (
    <>
      <SearchField label={t('pathways.searchCourses')} value={search} onChange={setSearch} />
      <Loaded query={courses} skeletonCards={2}>
        {() =>
          offered.length === 0 ? (
            <Text tone="soft">{t(search ? 'groups.noMatch' : 'pathways.noCourses')}</Text>
          ) : (
            <RowGroup className="border border-line">
              {offered.map((course) => (
                <Row
                  key={course.id}
                  leading={<CoverThumb course={course} size={40} />}
                  title={course.title}
                  detail={dotted(course.visibility === 'draft' && t('courses.draft'), extentOf(course))}
                  onPress={() => onPick(course)}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      {courses.hasNextPage && (
        <Button
          label={t('pathways.moreCourses')}
          look="plain"
          busy={courses.isFetching}
          onPress={courses.loadMore}
        />
      )}
    </>
  );
}
