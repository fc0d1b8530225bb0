export const imports = {
  title: 'Import a document',
  start: 'Import',
  invitation: 'Turn a study guide into a course',
  help: 'Choose a Word (.docx) or Markdown file of up to 25 MB. Its headings become lessons, and its pictures, tables, lists and footnotes come along.',
  choose: 'Choose a document',
  chooseAnother: 'Choose another document',
  offline: 'Connect to import a document.',
  reading: 'Reading the document…',
  making: 'Making the lessons…',
  noHeadings:
    'This document has no headings to split at. To get several lessons, give each one’s title a Heading style in Word.',
  splitAt: 'Start a new lesson at',
  splits: { none: 'Don’t split', title: 'Each title', heading: 'Heading {{level}}' },
  pictures_one: '1 picture',
  pictures_other: '{{count, number}} pictures',
  leftOut_one:
    '1 picture can’t come along, because it isn’t inside the file, or is a chart or drawing. Add it to its lesson afterwards as a jpg or png.',
  leftOut_other:
    '{{count, number}} pictures can’t come along, because they aren’t inside the file, or are charts or drawings. Add them to their lessons afterwards as jpg or png.',
  showAll: 'Show all {{total, number}} lessons',
  create_one: 'Create a draft of 1 lesson',
  create_other: 'Create a draft of {{count, number}} lessons',
  done: 'Your draft is ready',
  untitled: 'Imported course',
  opening: 'Introduction',
  part: '{{title}} (part {{number}})',
  errors: {
    wrongType:
      'Only a Word document (.docx) or a Markdown file (.md) can be imported. Save it as one of those.',
    oldOrLocked:
      'That document is in Word’s old format, or has a password. In Word, save it as .docx without a password.',
    pdf: 'A PDF can’t be imported. Use the Word document (.docx) that it was made from, or add the PDF to a lesson.',
    encoding: 'That file’s text is in an encoding that can’t be read. Save it again as UTF-8.',
    damaged: 'That document is damaged or incomplete. Open it in Word and save it again.',
    embedded:
      'That document holds another one that Word hasn’t merged yet. Open it in Word and save it again.',
    empty: 'That document is empty.',
    tooLarge:
      'That document is too large. It can be up to {{max}} MB. In Word, use Compress Pictures, or split it.',
    unpacksTooLarge: 'That document is too large once unpacked. The limit is {{max}} MB. Split it in two.',
    tooMuchText: 'That file has too much text. The limit is {{max}} MB. Split it in two.',
    tooIntricate: 'That document has too much formatting to read in one go. Split it in two.',
    tooSlow: 'That document took too long to import. Split it in two, or try again later.',
    tooManyPictures: 'That document has too many pictures. The limit is {{max}}. Split it in two.',
    tooManyLessons:
      'That would make more than the {{max}} lessons that a course can have. Split at a higher heading.',
    badPicture: 'Picture {{number}} in that document is damaged or too large. Replace it and try again.',
  },
} as const;
