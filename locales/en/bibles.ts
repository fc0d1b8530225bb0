export const bibles = {
  title: 'Bible',
  byCourse: 'In the course’s language',
  wholeChapter: 'Whole chapter',
  onlyPassage: 'Only the passage',
  readOn: 'Read on',
  missing: '{{passage}} isn’t in this Bible.',
  notOnDevice: 'This part didn’t come with the lesson. Connect to read it.',
  courseLanguage: 'Language',
  insert: {
    tool: 'Insert a passage',
    field: 'Reference',
    example: 'A reference, such as John 3:16–18',
    apply: 'Insert',
    tooLong: 'That is too long to quote. Type just its reference in the text, and it will open with a tap.',
  },
  errors: {
    language: 'A language is a code such as en or es.',
    notAReference: 'That isn’t a passage of the Bible. Type one like John 3:16–18.',
    tooManyPassages: 'Ask for at most {{max}} passages at once.',
  },
} as const;
