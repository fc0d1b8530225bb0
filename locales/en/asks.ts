export const asks = {
  letters: {
    asked: {
      subject: '{{name}} has a question',
      body: '{{name}} has asked a question about a lesson. You can read it, and reply, in Pathlamp.',
      link: 'Read the question',
    },
    replied: {
      subject: '{{name}} replied to your question',
      body: 'The reply from {{name}} is in the lesson where you asked.',
      link: 'Read the reply',
    },
  },
  errors: {
    notYourChurch: 'You can ask a leader only in a course of your own church.',
    nobody: 'This church has no other leader to ask.',
    tooManyWaiting: 'You have {{max}} questions waiting for a reply. Ask again once one has been answered.',
    tooManyHere:
      'You have asked {{max}} questions in this lesson. Talk to your leader in person about the rest.',
    replied: 'A leader has already replied to this question, so your reply wasn’t sent.',
  },
} as const;
