export const notices = {
  title: 'Notice',
  from: 'From your leaders',
  help: 'Everyone at {{church}} sees this on Home, until a leader changes or removes it.',
  label: 'What should everyone know?',
  counter: '{{length}} of {{max}}',
  overtaken: 'This was posted after you began. Posting yours replaces it.',
  post: 'Post notice',
  posted: 'Notice posted',
  remove: 'Remove notice',
  removed: 'Notice removed',
  errors: { stale: 'Someone else has just posted a notice. Read theirs first.' },
} as const;
