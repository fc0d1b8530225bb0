export const answers = {
  errors: {
    noteIsPrivate: 'A note is always private.',
    noChurch: 'An answer can be shared only in a course of your own church.',
    tooMany: 'You have too many answers in this lesson. Delete some old ones in My notes.',
    tooLongTogether:
      'With what you wrote on another device, this is over {{max}} characters. Shorten one of the two.',
  },
} as const;
