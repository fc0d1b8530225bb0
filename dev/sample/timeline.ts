const DAY_MS = 24 * 60 * 60 * 1000;

/** Plays events in order of time, with a clock that stands at each one. An event may schedule later ones. */
export function createTimeline(today: Date) {
  const events: { daysAgo: number; happen: () => Promise<unknown> }[] = [];
  const dateOf = (daysAgo: number) => new Date(today.getTime() - daysAgo * DAY_MS);
  let now = today;
  return {
    clock: () => now,
    dayOf: (daysAgo: number) => dateOf(daysAgo).toISOString().slice(0, 10),
    at(daysAgo: number, happen: () => Promise<unknown>) {
      events.push({ daysAgo, happen });
      events.sort((a, b) => b.daysAgo - a.daysAgo);
    },
    async play() {
      for (let event = events.shift(); event; event = events.shift()) {
        now = dateOf(event.daysAgo);
        await event.happen();
      }
    },
  };
}

export type Timeline = ReturnType<typeof createTimeline>;
