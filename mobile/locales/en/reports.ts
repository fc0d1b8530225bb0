export const reports = {
  page: 'Page {{page}} of {{pages}}',
  export: {
    working: 'Preparing your file',
    starting: 'This can take a moment.',
    received: '{{size}} so far',
    failed: 'The file wasn’t shared',
  },
} as const;
