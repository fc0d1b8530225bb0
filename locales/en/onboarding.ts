export const onboarding = {
  title: 'Welcome to Pathlamp',
  intro: 'Tell us your name, and where you belong.',
  introInvited: 'Tell us your name, and then open your invitation.',
  name: 'Your name',
  nameHint: 'It goes on your certificates, so write it as you would like it printed.',
  signedInAs: 'Signed in as {{email}}',
  signedIn: 'Signed in without an email address',
  continue: 'Continue',
  skip: 'Skip',
  skipHelp: 'You can learn on your own, and join a church later.',
} as const;
