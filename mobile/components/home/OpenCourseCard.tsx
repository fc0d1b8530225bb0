import type { OpenCourse } from '@pathlamp/domain/home';
import { startingSecond } from '@pathlamp/domain/progress/playback';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { DueBadge } from '@/components/assignments/DueBadge';
import { CoverThumb } from '@/components/courses/Cover';
import { LengthenedNotice } from '@/components/offline/SyncStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { dotted, formatClock, formatPercent } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { openLesson } from '@/lib/navigation';

export function OpenCourseCard({ open }: { open: OpenCourse }) {
  const t = useT();
  const { course, resume, percent, dueOn } = open;
  const second = resume ? startingSecond(resume.positionSec, resume.durationSec) : 0;
  return (
    <Card className="grow justify-between gap-3 p-4">
      <Touchable
        feedback="dim"
        aria-label={course.title}
        className="flex-row items-center gap-3"
        onPress={() => router.navigate(`/course/${course.id}`)}
      >
        <CoverThumb course={course} />
        <View className="flex-1 gap-0.5">
          <Text variant="subhead">{course.title}</Text>
          {resume && (
            <Text variant="meta" numberOfLines={2}>
              {dotted(
                t('home.lessonOf', { position: resume.position, total: course.lessonCount }),
                resume.title,
              )}
            </Text>
          )}
          <ProgressBar
            percent={percent}
            label={t('courses.progressOf', { title: course.title })}
            caption={formatPercent(percent)}
          />
          <DueBadge dueOn={dueOn} />
        </View>
      </Touchable>
      <LengthenedNotice enrollment={open} />
      {resume && (
        <Button
          label={second > 0 ? t('home.resumeAt', { time: formatClock(second) }) : t('courses.resume')}
          icon={Play}
          onPress={() => openLesson(course.id, resume.lessonId)}
        />
      )}
    </Card>
  );
}
