import type { PersonOnPathway, Step } from '@pathlamp/domain/pathways';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PeopleSearch } from '@/components/groups/PeopleSearch';
import { openMember } from '@/components/tracking/navigation';
import { Avatar } from '@/components/ui/Avatar';
import { Chips } from '@/components/ui/Chips';
import { ChoiceRow } from '@/components/ui/ChoiceCard';
import { Loaded } from '@/components/ui/Loaded';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePathway, usePathwayPeople, useStepTicks } from '@/hooks/pathways';
import { dotted, shortDay } from '@/lib/format';
import { t } from '@/locales';

type Place = { pathwayId: string; stepId?: string; groupId?: string };
type Who = 'standing' | 'everyone';

const WHO_OPTIONS = (['standing', 'everyone'] as const).map((value) => ({
  value,
  label: t(`groups.pathway.${value}`),
}));

function useList(place: Place, who: Who) {
  const [search, onSearch] = useState('');
  const empty = { title: t('groups.pathway.nobodyHere'), message: t('groups.pathway.nobodyHereHelp') };
  return { query: usePathwayPeople({ ...place, who }, search), search, onSearch, empty };
}

function describeTick({ markedAt, markedBy }: PersonOnPathway) {
  const by = markedBy ? t('groups.pathway.tickedBy', { name: markedBy }) : t('groups.pathway.ticked');
  return dotted(by, markedAt && shortDay(markedAt));
}

function TickList({ place, step }: { place: Place; step: Step }) {
  const [who, setWho] = useState<Who>('standing');
  const tickOf = useStepTicks(place.pathwayId, step.id);
  return (
    <PeopleSearch
      {...useList(place, who)}
      row={(person) => {
        const tick = tickOf(person.userId, person.markedAt !== null);
        return (
          <ChoiceRow
            {...tick}
            multiple
            leading={<Avatar name={person.displayName} />}
            title={person.displayName}
            detail={tick.chosen ? describeTick(person) : null}
          />
        );
      }}
    >
      <Text variant="small" tone="soft">
        {t('groups.pathway.tickHelp')}
      </Text>
      <Chips label={t('groups.pathway.who')} options={WHO_OPTIONS} value={who} onChange={setWho} />
    </PeopleSearch>
  );
}

function LearnerList({ churchId, place }: { churchId: string; place: Place }) {
  return (
    <PeopleSearch
      {...useList(place, 'standing')}
      row={({ userId, displayName, percent }) => (
        <Row
          leading={<Avatar name={displayName} />}
          title={displayName}
          detail={place.stepId && percent === null ? t('tracking.notStarted') : null}
          onPress={() => openMember(churchId, userId)}
        >
          {percent !== null && <ProgressBar percent={percent} label={displayName} caption={`${percent}%`} />}
        </Row>
      )}
    />
  );
}

/** Those who stand at one step of a pathway, or who have finished it. */
export function StepPeopleScreen() {
  const place = useLocalSearchParams<Place>();
  const pathway = usePathway(place.pathwayId, place.groupId);
  const step = pathway.data?.steps.find(({ id }) => id === place.stepId);
  const title = step?.title ?? t(place.stepId ? 'groups.pathway.title' : 'groups.pathway.finished');
  return (
    <Screen title={title} parent={`/pathways/${place.pathwayId}`} scrolls={!pathway.data}>
      <Loaded query={pathway}>
        {({ churchId }) =>
          step?.courseId === null ? (
            <TickList place={place} step={step} />
          ) : (
            <LearnerList churchId={churchId} place={place} />
          )
        }
      </Loaded>
    </Screen>
  );
}
