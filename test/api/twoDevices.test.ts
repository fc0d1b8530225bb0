import { coursesApi } from '@pathlamp/domain/courses';
import { withWrites } from '@pathlamp/domain/progress/completion';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Unreachable } from '@/services/api/errors';
import { createHttpApi } from '@/services/api/httpApi';
import { openUserClient } from '@/services/client';
import { keyOf } from '@/services/client/queries';
import { memoryStore } from '../fakes/keyValueStore';
import { DAY, MINUTE, startWorld } from '../support/server';

const world = await startWorld();
const church = await world.church();
const ruth = await church.member();
const http = createHttpApi(world.origin);

/** The app's real cache, queue and sync, against the real server, over a network that misbehaves on request. */
async function createDevice(courseId, clockError) {
  const stores = {
    reads: new Map(),
    queue: new Map(),
    writes: new Map(),
    downloads: new Map(),
    played: new Map(),
  };
  const stragglers = [];
  const clock = () => new Date(world.clock.now().getTime() + clockError);
  const queryKey = keyOf(coursesApi.get, { courseId });
  let network = 'good';
  let client;

  async function call(...request) {
    const send = () => http.call(...request);
    if (network === 'repeats' || network === 'loses the reply') await send();
    if (network === 'delays') stragglers.push(send);
    if (network === 'good' || network === 'repeats') return send();
    throw new Unreachable();
  }

  const device = {
    async restart() {
      client?.close();
      client = await openUserClient({
        userId: ruth.id,
        api: { call },
        clock,
        storage: (name) => memoryStore(stores[name]),
        files: { list: async () => [] },
        session: { token: () => ruth.token, onTokenRefused() {}, onContact() {} },
      });
    },
    sync(conditions) {
      network = conditions;
      return client.sync.run();
    },
    learn(write) {
      const time = clock().toISOString();
      return client.queue.add(client.writeKinds.progress, {
        courseId,
        write: { ...write, occurredAt: time, completedAt: time },
      });
    },
    read: () =>
      client.queryClient.prefetchQuery({
        queryKey,
        queryFn: () => client.call(coursesApi.get, { courseId }),
        meta: { keep: { essential: () => true } },
        staleTime: 0,
      }),
    deliverStragglers: () => Promise.all(stragglers.splice(0).map((send) => send())),
    unsent: () => client.queue.state.getState().writes.map(({ payload }) => payload.write),
    shown: () => withWrites(client.queryClient.getQueryData(queryKey), device.unsent()),
    close: () => client.close(),
  };
  await device.restart();
  await device.read();
  return device;
}

const step = fc.record({
  device: fc.nat(1),
  lesson: fc.nat(2),
  positionSec: fc.nat(600),
  completed: fc.boolean(),
  network: fc.constantFrom('good', 'drops', 'repeats', 'loses the reply', 'delays'),
  afterwards: fc.constantFrom('restart', 'read', 'deliverStragglers', undefined),
});
const clockError = fc.constantFrom(0, 5 * MINUTE, -3 * DAY, 400 * DAY, -9000 * DAY);

async function bothEndAtTheServersState(steps, clockErrors) {
  const course = await church.course({ lessons: 3 });
  await ruth.enroll(course);
  const pointsBefore = await ruth.points();
  const devices = await Promise.all(clockErrors.map((error) => createDevice(course.id, error)));
  const truth = course.lessons.map(() => ({ positionSec: 0, completed: false }));
  const undatable = new Set();
  const ticks = [new Set(), new Set()];

  for (const { device: which, lesson, positionSec, completed, network, afterwards } of steps) {
    const device = devices[which];
    world.clock.advance(3000);
    await device.learn({ lessonId: course.lessons[lesson].id, positionSec, completed });
    // The server can't tell a request's delay from its clock's error, so such a place may count as newer.
    if (network === 'delays' && clockErrors[which]) undatable.add(lesson);
    truth[lesson] = {
      completed: completed || truth[lesson].completed,
      ...(!undatable.has(lesson) && { positionSec }),
    };
    if (completed) ticks[which].add(lesson);
    await device.sync(network);
    await device[afterwards]?.();
    for (const ticked of ticks[which]) expect(device.shown().lessons[ticked].completed).toBe(true);
  }

  for (const device of devices) await device.sync('good');
  for (const device of devices) await device.deliverStragglers();
  const onServer = await ruth.get(`/courses/${course.id}`);
  const done = truth.filter(({ completed }) => completed).length;
  expect(onServer.lessons).toMatchObject(truth);
  expect((await ruth.points()) - pointsBefore).toBe(done * 10 + (done === 3 ? 50 : 0));
  for (const device of devices) {
    await device.read();
    expect([device.unsent(), device.shown()]).toEqual([[], onServer]);
    device.close();
  }
}

test('two devices with dropped, repeated and delayed requests, restarts and wrong clocks end at the server’s state', async () => {
  const steps = fc.array(step, { minLength: 4, maxLength: 20 });
  await fc.assert(fc.asyncProperty(steps, fc.tuple(clockError, clockError), bothEndAtTheServersState), {
    numRuns: 30,
  });
});
