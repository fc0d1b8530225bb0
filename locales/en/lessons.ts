export const lessons = {
  errors: {
    bodyTooLong: 'This lesson’s text is over the limit of 50 KB. Split it into two lessons.',
    bodyTooIntricate: 'This lesson’s formatting is over the limit of {{tags}} tags, or of {{levels}} levels.',
    tooManyPictures: 'A lesson’s text can have at most {{max}} pictures. Split it into two lessons.',
    tooManyHandouts: 'A lesson can have at most {{max}} handouts.',
    pictureGone:
      'A picture in the text is no longer on the server, or belongs to another church. Remove it or add it again.',
    handoutGone: 'The handout “{{name}}” is no longer on the server. Remove it or add it again.',
    appOutdated:
      'Update the app to change this lesson’s text. This version would lose its tables and pictures.',
    tooMany: 'A course can have at most {{max}} lessons.',
    orderChanged: 'The new order must list each of the course’s lessons once. Reload and try again.',
    onlyLesson: 'A course that is published or has learners needs a lesson. Add another one first.',
    bodyNotText: 'The lesson text must be text.',
    tooLongRecording: 'A recording can be at most 24 hours long.',
    movedMeanwhile:
      'Someone else has just moved, added or deleted a lesson, so your move wasn’t made. Check the order, and try again.',
    changedBeforeDelete:
      'Someone has just changed this lesson, so it wasn’t deleted. Close this and look at it first.',
    stale: 'Someone else saved this lesson after you opened it.',
  },
} as const;
