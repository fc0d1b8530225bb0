import type { MyGroup } from '@pathlamp/domain/groupWeek';
import type { Home } from '@pathlamp/domain/home';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { NoticeCard } from '@/components/notices/NoticeCard';
import { RowGroup } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { dotted, formatList } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { openLesson } from '@/lib/navigation';
import { describeMeetingTime, placeOfLesson } from './wording';

function GroupCard({
  group: { name, leaders, meets, notice, lesson },
  home,
}: {
  group: MyGroup;
  home: Home;
}) {
  const t = useT();
  const names = formatList(leaders.map(({ displayName }) => displayName));
  const taking = home.continueLearning.some(({ courseId }) => courseId === lesson?.courseId);
  return (
    <RowGroup>
      <View>
        <Row icon={Users} tone="gold-ink" title={name} detail={describeMeetingTime(meets)}>
          {names ? <Text variant="meta">{t('groupWeek.ledBy', { names })}</Text> : null}
        </Row>
        {notice && (
          <View className="px-4 pb-4">
            <NoticeCard notice={notice} />
          </View>
        )}
      </View>
      {lesson && (
        <Row
          icon={BookOpen}
          title={lesson.title}
          detail={dotted(t('groupWeek.thisWeek'), placeOfLesson(lesson))}
          onPress={() =>
            taking ? openLesson(lesson.courseId, lesson.id) : router.navigate(`/course/${lesson.courseId}`)
          }
        />
      )}
    </RowGroup>
  );
}

/** On Home. It draws nothing for someone who is in no group. */
export function MyGroups({ groups = [], home }: { groups: MyGroup[] | undefined; home: Home }) {
  const t = useT();
  if (groups.length === 0) return null;
  return (
    <Section title={t('groupWeek.myGroup', { count: groups.length })} icon={Users}>
      <Grid>
        {groups.map((group) => (
          <GroupCard key={group.id} group={group} home={home} />
        ))}
      </Grid>
    </Section>
  );
}
