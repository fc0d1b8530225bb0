import type { Pathway } from '@pathlamp/domain/pathways';
import type { ChurchReport } from '@pathlamp/domain/reports';
import type { UserCall } from '../../context';
import { selectGroupHealth } from '../../queries/groupWeek/health';
import { selectPathways } from '../../queries/pathways/pathways';
import { selectCareInPeriod, selectStepsInPeriod } from '../../queries/reports/care';
import { selectPeopleInPeriod } from '../../queries/reports/reports';
import { withStandings } from '../pathways/pathwayPeople';
import type { Oversight } from '../permissions/permissions';
import type { readPeriod } from './period';

type Ticked = Awaited<ReturnType<typeof selectStepsInPeriod>>;

/** A pathway's step is listed even if nobody took it, since elders ask that too. */
function compareSteps(pathways: Pathway[], ticked: Ticked, earlier: Ticked | undefined) {
  const onPathways = pathways.flatMap(({ steps }) => steps.filter(({ courseId }) => !courseId));
  const titles = new Map([...onPathways, ...ticked, ...(earlier ?? [])].map(({ id, title }) => [id, title]));
  const countIn = (counts: Ticked, id: string) => counts.find((step) => step.id === id)?.people ?? 0;
  return [...titles]
    .map(([id, title]) => ({
      title,
      people: countIn(ticked, id),
      before: earlier ? countIn(earlier, id) : null,
    }))
    .sort((a, b) => b.people - a.people);
}

async function standingsOn(call: UserCall, oversight: Oversight, pathways: Pathway[]) {
  const standings: ChurchReport['pathways'] = [];
  for (const pathway of pathways) {
    const { title, steps, finished } = await withStandings(call, oversight, pathway);
    const open = steps.flatMap((step) =>
      step.published ? { title: step.title, standing: step.standing } : [],
    );
    if (open.length > 0) standings.push({ title, steps: open, finished });
  }
  return standings;
}

/** The parts of the church's report that go beyond its courses. */
export async function answerElders(
  call: UserCall,
  oversight: Oversight,
  { before, ...period }: Awaited<ReturnType<typeof readPeriod>>,
): Promise<Pick<ChurchReport, 'care' | 'before' | 'steps' | 'pathways' | 'groups'>> {
  const { db, now } = call;
  const [care, pathways, groups] = await Promise.all([
    selectCareInPeriod(db, oversight, period),
    selectPathways(db, oversight),
    selectGroupHealth(db, oversight, period, now),
  ]);
  const ticked = await selectStepsInPeriod(db, oversight, period);
  return {
    care,
    groups,
    pathways: await standingsOn(call, oversight, pathways),
    steps: compareSteps(pathways, ticked, before && (await selectStepsInPeriod(db, oversight, before))),
    before: before
      ? {
          from: before.first,
          to: before.last,
          people: await selectPeopleInPeriod(db, oversight, before),
          care: await selectCareInPeriod(db, oversight, before),
        }
      : null,
  };
}
