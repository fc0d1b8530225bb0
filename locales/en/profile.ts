export const profile = {
  totalPoints: 'Total points',
  churchPoints: 'Church points',
  settings: 'Settings',
  myCourses: 'My courses',
  myCoursesHelp: 'Write and publish courses of your own',
  account: 'Account',
  accountHelp: 'Name, email, password, language, appearance and your data',
  blocked: 'Blocked authors',
  terms: 'Terms of use',
  privacy: 'Privacy',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out?',
  signOutHelp:
    'Saved lessons and downloads are removed from this device. Your progress stays with your account.',
  unsentWords:
    'Some of what you wrote hasn’t been sent yet. It stays on this device and is sent when you next sign in here.',
  unsent_zero:
    'Your place hasn’t been sent yet. It stays on this device and is sent when you next sign in here.',
  unsent_one:
    'Your progress in 1 lesson hasn’t been sent yet. It stays on this device and is sent when you next sign in here.',
  unsent_other:
    'Your progress in {{count}} lessons hasn’t been sent yet. It stays on this device and is sent when you next sign in here.',
} as const;
