export function aChurchReport({ titles, churchName, groupName, scale = 1, weeks = 13 }) {
  return {
    churchName,
    groupNames: groupName ? [groupName] : [],
    preparedAt: '2027-07-05T12:00:00Z',
    people: { started: 64 * scale, finished: 37 * scale, followedUp: 18 * scale },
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
