export const marketplace = {
  topic: 'Topic',
  all: 'All',
  empty: 'No public courses here yet',
  emptyHelp: 'When a church shares a course with everyone, it appears here.',
} as const;
