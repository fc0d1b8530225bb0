export const reports = {
  page: 'Page {{page}} of {{pages}}',
  export: {
    working: 'Preparing your file',
    starting: 'This can take a moment.',
    received: '{{size}} so far',
    failed: 'The file wasn’t shared',
  },
  invite: {
    action: 'Invite sheet',
    name: 'Invite',
    heading: 'You are invited to join',
    welcome: 'Grow in faith with us, at your own pace, on Pathlamp.',
    orCode: 'Or choose “Join a church” and enter this code',
    scan: 'Point your phone’s camera at the square.',
    signIn: 'Create an account, or sign in to yours.',
    start: 'Join, and start your first course.',
  },
} as const;
