export const onboarding = {
  title: 'Welcome to Pathlamp',
  intro: 'Tell us your name, and where you belong.',
  introInvited: 'Tell us your name, and then open your invitation.',
  name: 'Your name',
  nameHint: 'It goes on your certificates, so write it as you would like it printed.',
  showName: 'Show my name on the global leaderboard',
  showNameHelp:
    'Anyone on Pathlamp can see that board, so it tells them of your faith. Switched off, you appear as “A learner”.',
  continue: 'Continue',
  skip: 'Skip',
  skipHelp: 'You can learn on your own, and join a church later.',
} as const;
