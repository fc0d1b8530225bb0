import type { MyGroup } from '@pathlamp/domain/groupWeek';
import type { Home } from '@pathlamp/domain/home';
import { withPathwayDates } from '@pathlamp/domain/home/lead';
import { nextStep } from '@pathlamp/domain/pathways';
import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import Church from 'lucide-react-native/icons/church';
import Signpost from 'lucide-react-native/icons/signpost';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';
import { DueBadge } from '@/components/assignments/DueBadge';
import { CourseCard } from '@/components/courses/CourseCard';
import { MyGroups } from '@/components/groupWeek/MyGroups';
import { InstallOffer } from '@/components/install/InstallOffer';
import { OwnRecordCard } from '@/components/invitations/OwnRecordCard';
import { NoticeCard } from '@/components/notices/NoticeCard';
import { RefusedWrites, WaitingMarker } from '@/components/offline/SyncStatus';
import { PlanBadge } from '@/components/pace/PlanBadge';
import { MyPathways } from '@/components/pathways/MyPathways';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureStrip } from '@/components/ui/FigureStrip';
import { FoldingPage } from '@/components/ui/FoldingPage';
import { Grid } from '@/components/ui/Grid';
import { Loaded } from '@/components/ui/Loaded';
import { OutdatedNotice } from '@/components/ui/OutdatedNotice';
import { Section } from '@/components/ui/Section';
import { useSelectedChurch } from '@/hooks/accounts/useMe';
import { useMyGroups } from '@/hooks/groupWeek/useMyGroups';
import { useHome } from '@/hooks/home/useHome';
import { useKeepLastHome } from '@/hooks/home/useKeepLastHome';
import { useT } from '@/lib/i18n';
import { homeMark } from '@/lib/lastHome';
import { ContinueLearning } from './ContinueLearning';
import { FinishedCourses } from './FinishedCourses';
import { HomeHeader } from './HomeHeader';
import { VerifyOnce } from './VerifyOnce';

function NothingOpen({ caughtUp }: { caughtUp: boolean }) {
  const t = useT();
  const name = useSelectedChurch()?.churchName;
  return (
    <EmptyState
      icon={caughtUp ? Award : Sprout}
      title={t(caughtUp ? 'home.caughtUp' : 'home.empty')}
      message={name ? t('home.emptyHelpInChurch', { name }) : t('home.emptyHelp')}
    >
      <Button label={t('home.browse')} icon={Store} onPress={() => router.navigate('/marketplace')} />
    </EmptyState>
  );
}

function HomeSections({ home, groups }: { home: Home; groups: MyGroup[] | undefined }) {
  const t = useT();
  const { continueLearning, pathways } = home;
  const learning = continueLearning.length > 0;
  // A course on a pathway is shown there, in its turn.
  const offPathway = ({ id }: { id: string }) =>
    !pathways.some(({ steps }) => steps.some((step) => step.courseId === id));
  const [assigned, optional] = [home.assigned.filter(offPathway), home.optional.filter(offPathway)];
  return (
    <>
      <ContinueLearning courses={withPathwayDates(home)} />
      <WaitingMarker />
      <InstallOffer points={home.points} />
      {learning && <VerifyOnce />}
      <NoticeCard notice={home.notice} />
      <MyGroups groups={groups} home={home} />
      <MyPathways home={home} />
      {assigned.length > 0 && (
        <Section title={t('home.fromYourChurch')} icon={Church}>
          <Grid>
            {assigned.map((course) => (
              <CourseCard key={course.id} course={course} alone={assigned.length === 1}>
                <PlanBadge plan={course.plan} />
                <DueBadge dueOn={course.dueOn} />
              </CourseCard>
            ))}
          </Grid>
        </Section>
      )}
      {/* A newcomer sees their first course before being asked for anything. */}
      {!learning && <VerifyOnce />}
      {optional.length > 0 && (
        <Section title={t('assignments.optionalCourses')} icon={Signpost}>
          <Grid>
            {optional.map((course) => (
              <CourseCard key={course.id} course={course} alone={optional.length === 1} />
            ))}
          </Grid>
        </Section>
      )}
      {continueLearning.length + assigned.length + optional.length === 0 && !pathways.some(nextStep) && (
        <NothingOpen caughtUp={home.certificateCount > 0} />
      )}
      {home.certificateCount > 0 && <FinishedCourses />}
      <Card>
        <FigureStrip
          onCard
          figures={[
            { icon: BookOpen, label: t('home.inProgress'), value: continueLearning.length },
            { icon: Star, label: t('home.points'), value: home.points },
            {
              icon: Award,
              label: t('home.certificates', { count: home.certificateCount }),
              value: home.certificateCount,
            },
          ]}
        />
      </Card>
    </>
  );
}

export function HomeScreen() {
  const t = useT();
  const home = useHome();
  const groups = useMyGroups(useSelectedChurch()?.churchId);
  useKeepLastHome(home.data);
  return (
    <View className="flex-1" {...homeMark(Boolean(home.data))}>
      <HomeHeader />
      <FoldingPage onRefresh={() => Promise.all([home.refetch(), groups.isEnabled && groups.refetch()])}>
        <OutdatedNotice offlineMessage={t('offline.keepLearning')} />
        <RefusedWrites />
        <OwnRecordCard />
        <Loaded query={home}>{(data) => <HomeSections home={data} groups={groups.data?.items} />}</Loaded>
      </FoldingPage>
    </View>
  );
}
