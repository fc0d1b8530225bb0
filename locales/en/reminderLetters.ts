export const reminderLetters = {
  assigned: {
    subject: 'A new course for you: {{course}}',
    body: '{{church}} has chosen “{{course}}” for you.',
    brief: 'New from {{church}}',
  },
  due: {
    subject: '“{{course}}” is due on {{day}}',
    body_one: 'There is just one lesson left, and your place is saved.',
    body_other: 'There are {{count, number}} lessons left. Here is the next one.',
    brief: 'Due on {{day}}',
  },
  lesson: {
    subject: 'This week: {{lesson}}',
    body: 'This week’s lesson in “{{course}}” is here.',
    brief: 'This week: {{lesson}}',
  },
  away: {
    subject: 'Your place in “{{course}}” is saved',
    body: 'Life gets full. Whenever you’re ready, you can carry on from where you stopped.',
    brief: 'Your place is saved at “{{lesson}}”',
  },
  reminder: {
    subject: 'Time for “{{course}}”',
    body: 'Here is the reminder that you asked for.',
    brief: 'Next: {{lesson}}',
  },
  startsOn: 'It starts on {{day}}.',
  dueOn: 'It is due on {{day}}.',
  open: 'Open the lesson',
  also: 'Also for you',
  more_one: 'And 1 more',
  more_other: 'And {{count, number}} more',
  digest: {
    subject: 'Your people this week at {{church}}',
    body: 'Choose a name to open that person’s page.',
    handed: 'Calls handed to you',
    missed: 'Missed the last two meetings',
    waiting: 'Waiting for a call',
    checkAgain: 'Time to check again',
    asked: 'Asked something',
    returned: 'Came back',
    finished: 'Finished a course',
  },
  unsubscribe: {
    link: 'Unsubscribe',
    choose: 'Choose your emails',
    chooseHelp: 'Each kind has its own switch in your Profile',
    instead: 'Or keep some',
    done: 'You’re unsubscribed',
    deadLink: 'Nothing was changed',
    learning: {
      question: 'Stop the emails about your courses?',
      effect:
        'You won’t be emailed about new courses, due dates, weekly lessons or time away, and you’ll get no reminders by email.',
    },
    leading: {
      question: 'Stop Monday’s summary?',
      effect: 'You won’t be emailed Monday’s summary. The Lead tab still shows who needs a call.',
    },
  },
} as const;
