export const accounts = {
  title: 'Account',
  offline: 'Only the appearance can be changed.',
  needsConnection: 'Connect to the internet to do this.',
  proofIntro: 'You signed in a while ago, so we need to check before changing your account.',
  details: 'Your details',
  name: {
    row: 'Name',
    change: 'Change name',
    label: 'Your name',
    hint: 'This is your name everywhere in Pathlamp. A certificate keeps the name it was issued with.',
  },
  email: {
    none: 'None yet. Add one so that you can always get back in.',
    change: 'Change email',
    add: 'Add an email',
    current: 'Your account uses {{email}}.',
    intro: 'We’ll send a code to the new address. Nothing changes until you enter it.',
    label: 'New email',
    confirm: 'Confirm email',
    other: 'Use a different address',
    changed: 'Your email is changed',
  },
  verify: {
    title: 'Confirm your email',
    why: 'If you ever forget your password, {{email}} is your way back in.',
    toCreate: 'If you run this server, confirm {{email}} and you can create your church.',
    start: 'Confirm now',
    done: 'Your email is confirmed',
  },
  security: 'Signing in',
  password: {
    change: 'Change password',
    set: 'Set a password',
    setHelp: 'Sign in with your email too',
    intro: 'Saving a new password signs out your other devices.',
    save: 'Save password',
    saved: 'Your new password is saved',
    erased: 'Your old password was erased',
    erasedHelp:
      'It was chosen before this email was confirmed, so someone else could have set it. To sign in with your email too, set a new one.',
  },
  linked: 'Linked',
  unlink: {
    question: 'Unlink {{provider}}?',
    help: 'That {{provider}} account will no longer be linked to this one, and your other devices are signed out.',
    onlyWay: '{{provider}} is your only way to sign in. Give your account an email and a password first.',
    confirm: 'Unlink',
    done: '{{provider}} is unlinked',
  },
  devices: {
    title: 'Sign out other devices',
    count_one: 'Signed in on 1 other device',
    count_other: 'Signed in on {{count}} other devices',
    none: 'No other devices',
    noneHelp: 'You’re signed in only here',
    question: 'Sign out other devices?',
    help: 'You stay signed in here. Progress that they haven’t sent yet is kept for your next sign-in there.',
    confirm: 'Sign them out',
    done: 'Your other devices are signed out',
  },
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  data: {
    title: 'Your data',
    download: 'Download my data',
    downloadHelp: 'Your details, progress and certificates in one file',
    file: 'Pathlamp data',
  },
  deletion: {
    title: 'Delete my account',
    headline: 'This can’t be undone',
    intro: 'The account of {{account}} is erased at once, and every device is signed out.',
    erased: 'What is erased',
    erasedPoints: [
      'Your name, email, password and contact details',
      'Your progress, points and place on the leaderboards',
      'Your certificates, which can then no longer be verified',
      'Leaders’ notes about you',
      'Your own courses that nobody else is taking',
    ],
    kept: 'What stays, without your name',
    keptPoints: [
      'Courses, drafts and files that you made for a church',
      'Notes that you wrote as a leader',
      'Your own courses that others are taking, for them alone',
    ],
    handOver: 'Hand over {{churchName}} first',
    handOverHelp: 'You’re its only admin. Make another member an admin, then come back.',
    chooseAdmin: 'Choose an admin',
    closes: '{{churchName}} will close',
    closesHelp: 'You’re its only member. Its invite code stops working and its courses are archived.',
    understood: 'I understand that my account will be gone for good',
    unanswered:
      'No answer came, so your account may or may not be deleted. Once you’re connected, try again to make sure.',
  },
  errors: {
    sameEmail: 'That is already your email.',
    proofNeeded: 'Confirm that it’s you, or sign in again, before you do this.',
    noEmail: 'Add an email address to your account first.',
    otherIdentity: 'That isn’t the {{provider}} account that you sign in with here.',
    noProof: 'Enter your password or an emailed code.',
    emailTaken: 'Another Pathlamp account already uses this email.',
    onlyWayIn: 'This is your only way to sign in. Set a password first.',
    verifyFirst: 'Confirm your present email before you change it.',
  },
  letters: {
    confirmAddress: {
      subject: 'Confirm your email for Pathlamp',
      body: 'Enter this code in Pathlamp to confirm that this address is yours.',
      postscript:
        'It works once, for {{minutes}} minutes. Don’t share it with anyone. You can ask for a new one in your Profile. If you don’t use Pathlamp, ignore this email.',
    },
    recovery: {
      subject: 'Reset your Pathlamp password',
      body: 'Enter this code in Pathlamp, or use the link under it. All your progress is waiting for you.',
      link: 'Choose a new password',
      postscript:
        'It works once, for {{minutes}} minutes. Don’t share it with anyone. If you didn’t ask for it, ignore this email and your password stays as it is.',
    },
    linking: {
      subject: 'Finish signing in to Pathlamp with {{provider}}',
      body: 'Enter this code in Pathlamp to sign in with {{provider}} under this address.',
      postscript:
        'It works once, for {{minutes}} minutes. Don’t share it with anyone. If this wasn’t you, ignore this email and nothing changes.',
    },
    proof: {
      subject: 'Confirm it’s you in Pathlamp',
      body: 'Enter this code in Pathlamp to change how you sign in, or to delete your account.',
      postscript:
        'It works once, for {{minutes}} minutes. Don’t share it with anyone. If this wasn’t you, open Account in your Profile and sign out your other devices.',
    },
    passwordChanged: {
      subject: 'Your Pathlamp password was changed',
      body: 'Your account has a new password, and your other devices were signed out.',
      postscript:
        'If this wasn’t you, choose “Forgot password?” on the sign-in screen to take your account back.',
    },
    unlinked: {
      subject: '{{provider}} was unlinked from your Pathlamp account',
      body: '{{provider}} is no longer linked to your account, and your other devices were signed out.',
      postscript:
        'If this wasn’t you, choose “Forgot password?” on the sign-in screen to take your account back.',
    },
    emailChanged: {
      subject: 'Your Pathlamp email was changed',
      body: 'Your account now uses {{email}} instead of this address.',
      postscript: 'If this wasn’t you, reply to this email at once.',
    },
    deleted: {
      subject: 'Your Pathlamp account was deleted',
      body: 'Your account has been erased, with your progress, points and certificates. This is our last email to you.\nThank you for learning with us. You are welcome back at any time.',
    },
  },
} as const;
