export const fields = {
  yourName: {
    required: 'Your name is required.',
    notText: 'Your name must be text.',
    tooLong: 'Your name can have at most {{max}} characters.',
  },
  personName: {
    required: 'A name is required.',
    notText: 'A name must be text.',
    tooLong: 'A name can have at most {{max}} characters.',
  },
  reference: {
    required: 'Type a reference, such as John 3:16.',
    notText: 'A reference must be text.',
    tooLong: 'A reference can have at most {{max}} characters.',
  },
  password: {
    required: 'Password is required.',
    notText: 'Password must be text.',
    tooShort: 'Password needs at least {{min}} characters.',
    tooLong: 'Password can have at most {{max}} characters.',
  },
  churchName: {
    required: 'Church name is required.',
    notText: 'Church name must be text.',
    tooLong: 'Church name can have at most {{max}} characters.',
  },
  city: {
    required: 'City is required.',
    notText: 'City must be text.',
    tooLong: 'City can have at most {{max}} characters.',
  },
  title: {
    required: 'Title is required.',
    notText: 'Title must be text.',
    tooShort: 'Title needs at least {{min}} characters.',
    tooLong: 'Title can have at most {{max}} characters.',
  },
  description: {
    required: 'Description is required.',
    notText: 'Description must be text.',
    tooLong: 'Description can have at most {{max}} characters.',
  },
  search: {
    required: 'A search is required.',
    notText: 'A search must be text.',
    tooLong: 'A search can have at most {{max}} characters.',
  },
  note: {
    required: 'The note is required.',
    notText: 'The note must be text.',
    tooLong: 'The note can have at most {{max}} characters.',
  },
  groupName: {
    required: 'Group name is required.',
    notText: 'Group name must be text.',
    tooLong: 'Group name can have at most {{max}} characters.',
  },
  notice: {
    required: 'Notice is required.',
    notText: 'Notice must be text.',
    tooLong: 'Notice can have at most {{max}} characters.',
  },
  stepName: {
    required: 'Step name is required.',
    notText: 'Step name must be text.',
    tooLong: 'Step name can have at most {{max}} characters.',
  },
  pathwayName: {
    required: 'Pathway name is required.',
    notText: 'Pathway name must be text.',
    tooLong: 'Pathway name can have at most {{max}} characters.',
  },
  question: {
    required: 'Write the question.',
    notText: 'A question must be text.',
    tooLong: 'A question can have at most {{max}} characters.',
  },
  option: {
    required: 'Write the option, or remove it.',
    notText: 'An option must be text.',
    tooLong: 'An option can have at most {{max}} characters.',
  },
  explanation: {
    required: 'The explanation is required.',
    notText: 'An explanation must be text.',
    tooLong: 'An explanation can have at most {{max}} characters.',
  },
  answer: {
    required: 'The answer’s text is required.',
    notText: 'An answer must be text.',
    tooLong: 'An answer or a note can have at most {{max}} characters.',
  },
  reply: {
    required: 'Write your reply.',
    notText: 'A reply must be text.',
    tooLong: 'A reply can have at most {{max}} characters.',
  },
  leaderNotes: {
    required: 'The notes for leaders are required.',
    notText: 'The notes for leaders must be text.',
    tooLong: 'The notes for leaders can have at most {{max}} characters.',
  },
} as const;
