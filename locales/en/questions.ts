export const questions = {
  errors: {
    kind: 'A question’s kind must be “open” or “choice”.',
    tooMany: 'A lesson can have at most {{max}} questions.',
    tooFewOptions: 'A multiple-choice question needs at least two options.',
    tooManyOptions: 'A question can have at most {{max}} options.',
    noneRight: 'Tick at least one option as right.',
    repeatedId: 'Each question, and each of a question’s options, needs an id of its own.',
    passMark: 'The pass mark must be a whole percent from 1 to 100.',
    nothingToMark: 'A pass mark needs at least one multiple-choice question.',
    answeredTwice: 'Each question can be answered once.',
    noChoices: 'This lesson has no multiple-choice questions.',
    changed:
      'The questions were changed after you opened them, so this try wasn’t marked and doesn’t count. Check them, and hand it in again.',
    passFirst: 'Pass this lesson’s test to complete it. If you see no test, update the app.',
    playFirst: 'Play this lesson’s recording to complete it.',
    noTest: 'This lesson has no test.',
    paperChanged: 'This test has just been changed. Close this, and choose the test again.',
    tooManyRight: 'Enter a number from 0 to {{total}}.',
    hasAccount: 'This person has an account, so they take the test in the app.',
    alreadyPassed: 'They have already passed this test.',
  },
} as const;
