export const leaderboard = {
  scope: 'Which leaderboard',
  church: 'Church',
  global: 'Global',
  you: 'You',
  youUnnamed: 'You, unnamed',
  yourPlace: 'Your place',
  row: 'Rank {{rank, number}}, {{name}}, {{points, number}} points',
  standing: 'Rank {{rank, number}} · {{points, number}} points',
  offline: 'These places may have changed.',
  removed: 'The people who run Pathlamp have hidden your account from this board. Your points still count.',
  noChurch: 'Grow alongside your church',
  noChurchHelp: 'Join with the invite code from your leader to see your church’s leaderboard.',
  name: {
    question: 'Show your name on this board?',
    questionHelp:
      'Anyone on Pathlamp can see it, so it would tell them of your faith. For now, only people in your church see your name here. If you hide it, everyone sees “A learner”.',
    show: 'Show my name',
    hide: 'Hide my name',
    switch: 'Show my name on the global leaderboard',
    switchHelp:
      'Anyone on Pathlamp can see that board, so it tells them of your faith. Switched off, you appear as “A learner”.',
    unanswered: 'For now, only people in your church see it there. Switched on, anyone on Pathlamp does.',
  },
  guide: {
    title: 'How points work',
    lesson: '{{points}} for each lesson',
    lessonHelp: 'Counted once',
    course: '{{points}} for each course',
    courseHelp: 'When you finish it',
    church: 'Only your church’s own courses count here. In a tie, whoever joined first is ahead.',
    global:
      'Every course counts here. In a tie, whoever signed up first is ahead. Profile has a switch for your name.',
    report: 'To report a name, select it.',
  },
  errors: { scope: 'Choose a scope: church or global.' },
} as const;
