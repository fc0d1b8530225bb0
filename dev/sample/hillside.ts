import { churchesApi } from '@pathlamp/domain/churches';
import type { Lesson } from '@pathlamp/domain/lessons';
import { type Person, register, study, writeCourse } from './actions';
import { grief, psalms, work } from './courses/hillside';
import { prayer } from './courses/spanish';
import { HILLSIDE, type Story } from './people';
import type { Timeline } from './timeline';

/** A second, smaller church whose courses are all public. Grace, who leads Riverside, is a learner here. */
export async function startHillside(origin: string, timeline: Timeline, grace: Person) {
  const peter = await register(origin, 'Peter Kamau');
  const church = await peter.call(churchesApi.create, {
    name: 'Hillside Fellowship',
    city: 'Nairobi',
    timeZone: 'Africa/Nairobi',
  });
  const path: Lesson[] = [];
  for (const course of [psalms, work, grief])
    path.push(...(await writeCourse(peter, church.id, course)).lessons);
  await writeCourse(peter, church.id, prayer);

  function arrive(life: Story, known?: Person) {
    const [name, joined] = life;
    timeline.at(joined, async () => {
      const person = known ?? (await register(origin, name));
      await person.call(churchesApi.join, { code: church.inviteCode, sharesContact: true });
      study(timeline, person, path, life);
    });
  }

  for (const life of HILLSIDE) arrive(life);
  arrive(['Grace Mensah', 14, 1, 6], grace);
}
