export const lessons = {
  errors: {
    bodyTooLong: 'This lesson’s text is over the limit of 50 KB. Split it into two lessons.',
    bodyTooIntricate: 'This lesson’s formatting is over the limit of {{tags}} tags, or of {{levels}} levels.',
    tooMany: 'A course can have at most {{max}} lessons.',
    orderChanged: 'The new order must list each of the course’s lessons once. Reload and try again.',
    onlyLesson: 'A course that is published or has learners needs a lesson. Add another one first.',
    bodyNotText: 'The lesson text must be text.',
    tooLongRecording: 'A recording can be at most 24 hours long.',
    stale: 'Someone else saved this lesson after you opened it.',
  },
} as const;
