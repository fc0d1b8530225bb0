import type { CourseCounts } from '@pathlamp/domain/tracking';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { CoverThumb } from '@/components/courses/Cover';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { Scope } from '@/hooks/tracking/useTracking';
import { useT } from '@/lib/i18n';
import { countsOf } from './wording';

const SHOWN_AT_FIRST = 5;

interface CourseCountsListProps {
  scope: Scope;
  courses: CourseCounts[];
  canEdit: boolean;
}

export function CourseCountsList({ scope: { churchId, groupId }, courses, canEdit }: CourseCountsListProps) {
  const t = useT();
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? courses : courses.slice(0, SHOWN_AT_FIRST);
  if (courses.length === 0 && !canEdit) return null;
  const manage = (
    <Button
      label={t('tracking.courses.manage')}
      aria-label={t('tracking.courses.manageAll')}
      look="plain"
      compact
      onPress={() => router.navigate(`/editor?churchId=${churchId}`)}
    />
  );
  return (
    <Section title={t('tracking.courses.title')} icon={BookOpen} action={canEdit && manage}>
      <RowGroup>
        {shown.map((course) => (
          <Row
            key={course.id}
            leading={<CoverThumb course={course} size={48} />}
            title={course.title}
            detail={countsOf(course)}
            trailing={null}
            onPress={() =>
              router.navigate({ pathname: `/lead/courses/${course.id}`, params: { churchId, groupId } })
            }
          >
            <View aria-hidden className="mt-1">
              <ProgressBar
                done
                label={t('tracking.filters.stages.completed')}
                percent={course.enrolled && (100 * course.completed) / course.enrolled}
              />
            </View>
          </Row>
        ))}
        {shown.length < courses.length && (
          <Button
            label={t('tracking.courses.showAll', { total: courses.length })}
            look="plain"
            compact
            onPress={() => setExpanded(true)}
          />
        )}
        {canEdit && (
          <Row
            icon={Plus}
            title={t('tracking.courses.add')}
            onPress={() => router.navigate(`/editor/new?churchId=${churchId}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
