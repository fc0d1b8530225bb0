import type { BoardKey } from '@pathlamp/domain/leaderboard';
import { COURSE_POINTS, LESSON_POINTS } from '@pathlamp/domain/progress/completion';
import Award from 'lucide-react-native/icons/award';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import Star from 'lucide-react-native/icons/star';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useT } from '@/lib/i18n';

export function PointsGuide({ scope }: Pick<BoardKey, 'scope'>) {
  const t = useT();
  return (
    <Section title={t('leaderboard.guide.title')} icon={Star}>
      <RowGroup>
        <Row
          icon={BookOpenCheck}
          tone="gold-ink"
          title={t('leaderboard.guide.lesson', { points: LESSON_POINTS })}
          detail={t('leaderboard.guide.lessonHelp')}
        />
        <Row
          icon={Award}
          tone="gold-ink"
          title={t('leaderboard.guide.course', { points: COURSE_POINTS })}
          detail={t('leaderboard.guide.courseHelp')}
        />
      </RowGroup>
      <Text variant="small" tone="soft">
        {t(`leaderboard.guide.${scope}`)} {t('leaderboard.guide.report')}
      </Text>
    </Section>
  );
}
