export const offline = {
  keepLearning: 'You can keep learning. Your progress is saved on this device.',
  waiting_one: '1 lesson waiting to sync',
  waiting_other: '{{count}} lessons waiting to sync',
  refused: 'Your progress in “{{title}}” wasn’t saved',
  tryAgain: 'Try again',
  dismiss: 'Dismiss',
} as const;
