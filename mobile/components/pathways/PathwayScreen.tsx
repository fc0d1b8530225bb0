import type { PathwayOverview } from '@pathlamp/domain/pathways';
import { router, useLocalSearchParams } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { describeAudience } from '@/components/assignments/AudienceSection';
import { DueBadge } from '@/components/assignments/DueBadge';
import { GroupFilter } from '@/components/groups/GroupFilter';
import { Card } from '@/components/ui/Card';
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
import { dotted } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { describeStep, StepRow } from './StepRow';

function Share({ count, total, kind }: { count: number; total: number; kind?: string }) {
  const t = useT();
  const people = t('groups.peopleCount', { count });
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

function Overview({ pathway, groupId }: { pathway: PathwayOverview; groupId: string | undefined }) {
  const t = useT();
  const { id, churchId, steps, finished } = pathway;
  const groups = useGroups(churchId).data?.items;
  const total = steps.reduce((sum, { standing }) => sum + standing, finished);
  const showPeople = (stepId?: string) => () =>
    router.navigate({ pathname: `/pathways/${id}/people`, params: { stepId, groupId } });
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
            <StepRow key={step.id} step={step} first={index === 0} last={false} onPress={showPeople(step.id)}>
              <Share count={step.standing} total={total} kind={describeStep(step)} />
            </StepRow>
          ))}
          <StepRow
            step={{ title: t('pathways.finished'), courseId: null }}
            state="done"
            first={steps.length === 0}
            last
            onPress={showPeople()}
          >
            <Share count={finished} total={total} />
          </StepRow>
        </Card>
      </Section>
    </>
  );
}

export function PathwayScreen() {
  const t = useT();
  const { pathwayId, groupId } = useLocalSearchParams<{ pathwayId: string; groupId?: string }>();
  const pathway = usePathway(pathwayId, groupId);
  const edit = () => router.navigate(`/pathways/${pathwayId}/edit`);
  return (
    <Screen
      title={t('pathways.title')}
      parent="/lead"
      action={
        useLeadsChurch(pathway.data?.churchId) && (
          <IconButton icon={Pencil} label={t('pathways.edit')} onPress={edit} />
        )
      }
    >
      {pathway.data && <OutdatedNotice />}
      <Loaded query={pathway}>{(data) => <Overview pathway={data} groupId={groupId} />}</Loaded>
    </Screen>
  );
}
