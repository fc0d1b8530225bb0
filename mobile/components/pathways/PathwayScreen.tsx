import type { PathwayOverview } from '@pathlamp/domain/pathways';
import { router, useLocalSearchParams } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { describeAudience } from '@/components/assignments/AudienceSection';
import { DueBadge } from '@/components/assignments/DueBadge';
import { GroupFilter } from '@/components/groups/GroupFilter';
import { Card } from '@/components/ui/Card';
import { SidePanel } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { Loaded } from '@/components/ui/Loaded';
import { OutdatedNotice } from '@/components/ui/OutdatedNotice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLeadsChurch } from '@/hooks/accounts/useMe';
import { useGroups } from '@/hooks/groups/useGroups';
import { usePathway } from '@/hooks/pathways/usePathways';
import { useIsWide } from '@/hooks/ui/useTheme';
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { StepPeoplePane } from './StepPeopleScreen';
import { describeStep, StepRow } from './StepRow';

function Share({ count, total, kind }: { count: number; total: number; kind?: string }) {
  const t = useT();
  const people = t(kind ? 'pathways.hereNow' : 'pathways.finishedBy', { count });
  return (
    <>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="meta">{kind ?? t('pathways.everyStep')}</Text>
        <Text variant="control" tone={count > 0 ? 'ink' : 'quiet'}>
          {people}
        </Text>
      </View>
      <View aria-hidden className="mt-1">
        <ProgressBar percent={total && (count / total) * 100} label={people} done={!kind} />
      </View>
    </>
  );
}

const FINISHED = 'finished';

interface OverviewProps {
  pathway: PathwayOverview;
  groupId: string | undefined;
  /** The step whose people stand beside it, or `FINISHED`. */
  shown?: string;
}

function Overview({ pathway, groupId, shown }: OverviewProps) {
  const t = useT();
  const { id, churchId, steps, finished } = pathway;
  const groups = useGroups(churchId).data?.items;
  const total = steps.reduce((sum, { standing }) => sum + standing, finished);
  const opening = (stepId?: string) => ({
    highlighted: shown === (stepId ?? FINISHED),
    onPress: () =>
      shown
        ? router.setParams({ step: stepId ?? FINISHED })
        : router.navigate({ pathname: `/pathways/${id}/people`, params: { stepId, groupId } }),
  });
  return (
    <>
      <View className="gap-1">
        <Text variant="hero" heading={2}>
          {pathway.title}
        </Text>
        <Text tone="soft">
          {dotted(describeAudience(pathway, groups), total > 0 && t('groups.peopleCount', { count: total }))}
        </Text>
        <DueBadge dueOn={pathway.dueOn} />
      </View>
      <Section title={t('pathways.wherePeopleStand')} icon={Footprints}>
        <GroupFilter
          churchId={churchId}
          groupId={groupId}
          onChange={(chosen) => router.setParams({ groupId: chosen })}
        />
        <Card className="py-1">
          {steps.map((step, index) => (
            <StepRow key={step.id} step={step} first={index === 0} last={false} {...opening(step.id)}>
              <Share
                count={step.standing}
                total={total}
                kind={step.ticked ? t('pathways.doneBy', { count: step.ticked }) : describeStep(step)}
              />
            </StepRow>
          ))}
          <StepRow
            step={{ title: t('pathways.finished'), courseId: null }}
            state="done"
            first={steps.length === 0}
            last
            {...opening()}
          >
            <Share count={finished} total={total} />
          </StepRow>
        </Card>
      </Section>
    </>
  );
}

/** The steps beside the people of one of them, which the address names so that a reload keeps it. */
function Desk({ pathway, groupId }: OverviewProps) {
  const { step } = useLocalSearchParams<{ step?: string }>();
  const stepId =
    step === FINISHED ? undefined : (pathway.steps.find(({ id }) => id === step) ?? pathway.steps[0])?.id;
  const shown = stepId ?? FINISHED;
  return (
    <SidePanel
      panel={
        <>
          <OutdatedNotice />
          <Overview pathway={pathway} groupId={groupId} shown={shown} />
        </>
      }
    >
      <StepPeoplePane key={shown} pathwayId={pathway.id} stepId={stepId} groupId={groupId} />
    </SidePanel>
  );
}

export function PathwayScreen() {
  const t = useT();
  const wide = useIsWide();
  const { pathwayId, groupId } = useLocalSearchParams<{ pathwayId: string; groupId?: string }>();
  const pathway = usePathway(pathwayId, groupId);
  const edit = () => router.navigate(`/pathways/${pathwayId}/edit`);
  return (
    <Screen
      title={t('pathways.title')}
      parent="/lead"
      broad
      scrolls={!(wide && pathway.data)}
      action={
        useLeadsChurch(pathway.data?.churchId) && (
          <IconButton icon={Pencil} label={t('pathways.edit')} onPress={edit} />
        )
      }
    >
      {pathway.data && !wide && <OutdatedNotice />}
      <Loaded query={pathway}>
        {(data) =>
          wide ? <Desk pathway={data} groupId={groupId} /> : <Overview pathway={data} groupId={groupId} />
        }
      </Loaded>
    </Screen>
  );
}
