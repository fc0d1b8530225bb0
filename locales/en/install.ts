export const install = {
  title: 'Add to Home Screen',
  titleOnComputer: 'Install Pathlamp',
  rowHelp: 'Open Pathlamp like any other app',
  offer: 'Keep Pathlamp close',
  why: 'It opens with one tap, and your lessons stay on this device.',
  notNow: 'Not now',
  now: 'Install',
  done: 'Done',
  apple:
    'Without this, your downloads are erased after seven days away. You’ll sign in once more in the new app, and your progress will be there.',
  steps: {
    iosSafari: {
      first: 'Tap Share, the square with an arrow. If you don’t see it, tap ••• first.',
      second: 'Scroll down and tap “Add to Home Screen”.',
      third: 'Tap “Add”.',
    },
    iosOther: {
      first: 'Tap Share, beside the address or in the browser’s menu.',
      second: 'Scroll down and tap “Add to Home Screen”. If it isn’t there, open this page in Safari.',
      third: 'Tap “Add”.',
    },
    iosInApp: {
      first: 'This page is open inside another app. From that app’s menu, open it in Safari.',
      second: 'In Safari, tap Share, the square with an arrow.',
      third: 'Scroll down and tap “Add to Home Screen”.',
    },
    android: {
      first: 'Tap the browser’s menu, the three dots.',
      second: 'Tap “Add to Home screen” or “Install app”.',
      third: 'Tap “Install” or “Add”.',
    },
    samsung: {
      first: 'Tap the browser’s menu, the three lines.',
      second: 'Tap “Add to” or “Add page to”.',
      third: 'Choose “Home screen”.',
    },
    androidInApp: {
      first: 'This page is open inside another app. From that app’s menu, open it in Chrome.',
      second: 'In Chrome, tap the menu, the three dots.',
      third: 'Tap “Add to Home screen”.',
    },
    macSafari: {
      first: 'Open Safari’s File menu.',
      second: 'Choose “Add to Dock”.',
      third: 'Click “Add”.',
    },
    computer: {
      first: 'Look at the right end of the address bar.',
      second: 'Click the install icon there.',
      third: 'Click “Install”.',
    },
  },
} as const;
