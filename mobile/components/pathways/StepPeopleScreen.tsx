import { type Pathway, pathwaysApi, type PersonOnPathway, type Step } from '@pathlamp/domain/pathways';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { ListExportButton } from '@/components/reports/ListExport';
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
import { servedCsv } from '@/hooks/reports/useReports';
import { dotted, formatPercent, shortDay } from '@/lib/format';
import { t, useT } from '@/lib/i18n';

type Place = { pathwayId: string; stepId?: string; groupId?: string };
type Who = 'standing' | 'everyone';

const whoOptions = () =>
  (['standing', 'everyone'] as const).map((value) => ({
    value,
    label: t(`pathways.${value}`),
  }));

interface Listing {
  place: Place;
  who: Who;
  search: string;
  onSearch: (text: string) => void;
}

function useList({ place, who, search, onSearch }: Listing) {
  const t = useT();
  const empty = {
    title: t(place.stepId ? 'pathways.nobodyHere' : 'pathways.nobodyFinished'),
    message: t('pathways.nobodyHereHelp'),
  };
  return { query: usePathwayPeople({ ...place, who }, search), search, onSearch, empty };
}

function describeTick({ markedAt, markedBy }: PersonOnPathway) {
  const by = markedBy ? t('pathways.tickedBy', { name: markedBy }) : t('pathways.ticked');
  return dotted(by, markedAt && shortDay(markedAt));
}

/** Nobody stands at the start of an optional pathway, so a tick there is offered for everyone. */
function shownFirst(pathway: Pathway | undefined, step: Step | undefined): Who {
  const opensIt =
    pathway?.audience === 'optional' && pathway.steps.find(({ published }) => published) === step;
  return opensIt && step?.courseId === null ? 'everyone' : 'standing';
}

function TickList({ listing, step, onWho }: { listing: Listing; step: Step; onWho: (who: Who) => void }) {
  const t = useT();
  const tickOf = useStepToggles(listing.place.pathwayId, step.id);
  return (
    <PeopleSearch
      {...useList(listing)}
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
      <Chips label={t('pathways.who')} options={whoOptions()} value={listing.who} onChange={onWho} />
    </PeopleSearch>
  );
}

function LearnerList({ churchId, listing }: { churchId: string; listing: Listing }) {
  const t = useT();
  return (
    <PeopleSearch
      {...useList(listing)}
      row={({ userId, displayName, percent }) => (
        <Row
          leading={<Avatar name={displayName} />}
          title={displayName}
          detail={listing.place.stepId && percent === null ? t('tracking.notStarted') : null}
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

/** Those who stand at one step of a pathway, or who have finished it: a title, a list and its export. */
function useStepPeople(place: Place) {
  const t = useT();
  const pathway = usePathway(place.pathwayId, place.groupId);
  const step = pathway.data?.steps.find(({ id }) => id === place.stepId);
  const title = step?.title ?? t(place.stepId ? 'pathways.title' : 'pathways.finished');
  const [search, onSearch] = useState('');
  const [chosen, onWho] = useState<Who>();
  const who = chosen ?? shownFirst(pathway.data, step);
  const listing = { place, who, search, onSearch };
  const file = servedCsv(pathwaysApi.peopleCsv, { ...place, who, query: search }, [
    title,
    who === 'everyone' ? t('pathways.everyone') : undefined,
    search || place.groupId ? t('reports.csv.filteredName') : undefined,
    pathway.data?.title,
  ]);
  const list = (
    <Loaded query={pathway}>
      {(loaded) =>
        step?.courseId === null ? (
          <TickList listing={listing} step={step} onWho={onWho} />
        ) : (
          <LearnerList churchId={loaded.churchId} listing={listing} />
        )
      }
    </Loaded>
  );
  return { title, list, exportButton: pathway.data && <ListExportButton file={file} /> };
}

/** Beside its pathway, on a wide screen. */
export function StepPeoplePane(place: Place) {
  const { title, list, exportButton } = useStepPeople(place);
  return (
    <>
      <View className="min-h-11 flex-row items-center gap-2 pl-5 pr-2.5 pt-1">
        <Text variant="subhead" heading={2} className="flex-1">
          {title}
        </Text>
        {exportButton}
      </View>
      {list}
    </>
  );
}

export function StepPeopleScreen() {
  const place = useLocalSearchParams<Place>();
  const { title, list, exportButton } = useStepPeople(place);
  return (
    <Screen
      title={title}
      parent={`/pathways/${place.pathwayId}`}
      scrolls={!exportButton}
      action={exportButton}
    >
      {list}
    </Screen>
  );
}
