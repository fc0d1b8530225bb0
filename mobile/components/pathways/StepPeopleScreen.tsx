import type { Pathway, PersonOnPathway, Step } from '@pathlamp/domain/pathways';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { openMember } from '@/components/tracking/navigation';
import { PeopleSearch } from '@/components/tracking/PeopleSearch';
import { Avatar } from '@/components/ui/Avatar';
import { Chips } from '@/components/ui/Chips';
import { ChoiceRow } from '@/components/ui/ChoiceCard';
import { Loaded } from '@/components/ui/Loaded';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePathway, usePathwayPeople, useStepToggles } from '@/hooks/pathways/usePathways';
import { dotted, formatPercent, shortDay } from '@/lib/format';
import { t, useT } from '@/lib/i18n';

type Place = { pathwayId: string; stepId?: string; groupId?: string };
type Who = 'standing' | 'everyone';

const whoOptions = () =>
  (['standing', 'everyone'] as const).map((value) => ({
    value,
    label: t(`pathways.${value}`),
  }));

function useList(place: Place, who: Who) {
  const t = useT();
  const [search, onSearch] = useState('');
  const empty = { title: t('pathways.nobodyHere'), message: t('pathways.nobodyHereHelp') };
  return { query: usePathwayPeople({ ...place, who }, search), search, onSearch, empty };
}

function describeTick({ markedAt, markedBy }: PersonOnPathway) {
  const by = markedBy ? t('pathways.tickedBy', { name: markedBy }) : t('pathways.ticked');
  return dotted(by, markedAt && shortDay(markedAt));
}

function TickList({ place, pathway, step }: { place: Place; pathway: Pathway; step: Step }) {
  const t = useT();
  // Nobody stands at the start of an optional pathway.
  const opensIt =
    pathway.audience === 'optional' && pathway.steps.find(({ published }) => published) === step;
  const [who, setWho] = useState<Who>(opensIt ? 'everyone' : 'standing');
  const tickOf = useStepToggles(place.pathwayId, step.id);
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
        {t('pathways.tickHelp')}
      </Text>
      <Chips label={t('pathways.who')} options={whoOptions()} value={who} onChange={setWho} />
    </PeopleSearch>
  );
}

function LearnerList({ churchId, place }: { churchId: string; place: Place }) {
  const t = useT();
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
          {percent !== null && (
            <ProgressBar percent={percent} label={displayName} caption={formatPercent(percent)} />
          )}
        </Row>
      )}
    />
  );
}

/** Those who stand at one step of a pathway, or who have finished it. */
export function StepPeopleScreen() {
  const t = useT();
  const place = useLocalSearchParams<Place>();
  const pathway = usePathway(place.pathwayId, place.groupId);
  const step = pathway.data?.steps.find(({ id }) => id === place.stepId);
  const title = step?.title ?? t(place.stepId ? 'pathways.title' : 'pathways.finished');
  return (
    <Screen title={title} parent={`/pathways/${place.pathwayId}`} scrolls={!pathway.data}>
      <Loaded query={pathway}>
        {(loaded) =>
          step?.courseId === null ? (
            <TickList place={place} pathway={loaded} step={step} />
          ) : (
            <LearnerList churchId={loaded.churchId} place={place} />
          )
        }
      </Loaded>
    </Screen>
  );
}
