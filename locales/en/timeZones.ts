export const timeZones = {
  title: 'Time zone',
  none: 'Not set, so days follow UTC',
  search: 'Search for a large city',
  thisDevice: 'This device’s time zone',
  noMatch: 'No time zone has that name. Try your capital, or another large city.',
  saved: 'Time zone saved',
  ask: {
    title: 'Confirm your church’s time zone',
    help: 'Charts and due days will follow it. Members will start getting a gentle email about their courses, and leaders one on Mondays.',
    use: 'Use {{place}} time',
    another: 'Choose another',
    choose: 'Choose a time zone',
  },
  churchMail: {
    title: 'Email from this church',
    on: 'Course news for members, and Monday’s summary for leaders',
    off: 'No course news or Monday summary. Questions for leaders are still announced.',
    needsZone: 'Off until the church has a time zone',
  },
  errors: {
    unknown: 'Choose a time zone by its name, such as America/New_York.',
  },
} as const;
