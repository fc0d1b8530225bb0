import { NO_PROGRESS } from '@pathlamp/domain/progress';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLessonTracker } from '@/services/progress/lessonTracker';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** A visit to a video of 100 seconds. */
function visit(progress = NO_PROGRESS, stores = () => true) {
  const saves = [];
  const tracker = createLessonTracker({
    progress,
    durationSec: 100,
    save: async (saved) => stores() && saves.push(saved) > 0,
  });
  function play(from, to, rate = 1) {
    tracker.seeking(from);
    tracker.reportPlayhead(from, rate);
    for (let second = from; second < to;) {
      vi.advanceTimersByTime(500);
      second = Math.min(to, second + rate / 2);
      tracker.reportPlayhead(second, second < to ? rate : 0);
    }
  }
  return { tracker, saves, play, unlocked: () => tracker.state.getState().unlocked };
}

test('playing 0 to 50, and 50 to 91 on a later visit, unlocks it for good', () => {
  const first = visit();
  first.play(0, 50);
  first.tracker.flush();
  expect(first.unlocked()).toBe(false);

  const second = visit(first.saves.at(-1));
  second.play(50, 89);
  expect(second.unlocked()).toBe(false);
  second.play(89, 91);
  expect(visit(second.saves.at(-1)).unlocked()).toBe(true);
});

test('playing 0 to 50 twice does not unlock it', () => {
  const { play, unlocked, tracker } = visit();
  play(0, 50);
  play(0, 50);
  expect([unlocked(), tracker.state.getState().played]).toEqual([false, [[0, 50]]]);
});

test('dragging to 95 earns nothing, with our slider or the system’s own', () => {
  const { play, tracker } = visit();
  play(95, 100);
  tracker.reportPlayhead(2, 1);
  vi.advanceTimersByTime(500);
  tracker.reportPlayhead(95, 1);
  expect(tracker.state.getState()).toMatchObject({ unlocked: false, played: [[95, 100]] });
});

test('a jump after a long pause earns nothing', () => {
  const { play, tracker } = visit();
  play(0, 2);
  vi.advanceTimersByTime(600_000);
  tracker.reportPlayhead(95, 1);
  expect(tracker.state.getState().played).toEqual([[0, 2]]);
});

test('all of it at double speed unlocks it', () => {
  const { play, unlocked } = visit();
  play(0, 100, 2);
  expect(unlocked()).toBe(true);
});

test('the place is saved every 10 seconds of playing, without any timer', () => {
  const { play, saves } = visit();
  play(0, 35);
  expect(saves.map(({ positionSec }) => positionSec)).toEqual([10, 20, 30]);
});

test('a position of 0 reported before the resume seek is done is never saved', () => {
  const { tracker, saves } = visit({ ...NO_PROGRESS, positionSec: 83 });
  tracker.reportPlayhead(0, 0);
  tracker.seeking(83);
  vi.advanceTimersByTime(20_000);
  tracker.reportPlayhead(0, 1);
  tracker.flush();
  expect([saves, tracker.place().positionSec]).toEqual([[], 83]);
});

test('a newer place from another device is followed only until the learner moves', () => {
  const { tracker, play } = visit();
  tracker.adopt({ ...NO_PROGRESS, positionSec: 40 });
  expect(tracker.place().positionSec).toBe(40);
  play(40, 45);
  tracker.adopt({ ...NO_PROGRESS, positionSec: 70 });
  expect(tracker.place().positionSec).toBe(45);
});

test('a place that could not be stored is offered again', async () => {
  let room = false;
  const { tracker, saves } = visit(NO_PROGRESS, () => room);
  tracker.moveTo({ page: 7 });
  tracker.flush();
  await vi.runAllTimersAsync();
  room = true;
  tracker.flush();
  expect(saves).toMatchObject([{ page: 7 }]);
});

test('only the part of the place that has moved is saved, and the other parts still follow another device', () => {
  const { tracker, saves } = visit();
  tracker.moveTo({ scrollRatio: 0.4 });
  tracker.flush();
  tracker.adopt({ ...NO_PROGRESS, positionSec: 123 });
  void tracker.complete();
  expect(saves).toEqual([
    { scrollRatio: 0.4, played: [], unlocked: false, completed: false },
    { played: [], unlocked: false, completed: true },
  ]);
  expect(tracker.place()).toMatchObject({ positionSec: 123, scrollRatio: 0.4 });
});

test('a lesson that a meeting granted is open, and is reported as unlocked only once the learner has done it', async () => {
  const { tracker, saves, unlocked } = visit({ ...NO_PROGRESS, granted: true });
  expect(unlocked()).toBe(true);
  tracker.moveTo({ scrollRatio: 0.4 });
  tracker.flush();
  tracker.unlock();
  expect(saves.map((save) => save.unlocked)).toEqual([false, true]);
});
