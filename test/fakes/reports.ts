export function aChurchReport({
  titles,
  churchName,
  groupName,
  steps = [],
  groups = [],
  scale = 1,
  weeks = 13,
}) {
  return {
    churchName,
    groupNames: groupName ? [groupName] : [],
    preparedAt: '2027-07-05T12:00:00Z',
    people: { started: 64 * scale, finished: 37 * scale, followedUp: 18 * scale },
    care: { attended: 71 * scale, cameBack: 11 * scale },
    before: {
      from: '2027-01-07',
      to: '2027-04-06',
      people: { started: 52 * scale, finished: 29 * scale, followedUp: 21 * scale },
      care: { attended: 66 * scale, cameBack: 8 * scale },
    },
    steps: steps.map((title, index) => ({ title, people: (14 - index) * scale, before: 9 * scale })),
    pathways: steps.slice(1).map((_, index) => ({
      title: groupName ?? 'First steps',
      steps: [...titles.slice(0, 2), ...steps.slice(index)].map((title, step) => ({
        title,
        standing: (40 - step) * scale,
      })),
      finished: 31 * scale,
    })),
    groups: groups.map((name, index) => ({
      name,
      members: (12 + index) * scale,
      meetings: 12,
      attendances: (100 + 7 * index) * scale,
      idle: index,
      missing: index % 3,
    })),
    members: { onTrack: 96 * scale, idle: 21 * scale, done: 31 * scale },
    courses: titles.map((title, index) => ({
      title,
      visibility: index % 7 === 4 ? 'draft' : 'church',
      enrolled: (112 - index) * scale,
      active: (64 - index) * scale,
      completed: (70 - index) * scale,
      started: 24 * scale,
      finished: 9 * scale,
    })),
    weeks: Array.from({ length: weeks }, (_, week) => ({
      startsOn: new Date(Date.UTC(2027, 6, 6 - 7 * (weeks - week))).toISOString().slice(0, 10),
      learners: (38 + 2 * week + ((week * 7) % 11)) * scale,
    })),
  };
}
