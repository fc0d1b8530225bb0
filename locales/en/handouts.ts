export const handouts = {
  title: 'Handouts',
  add: 'Add a handout',
  addHelp: 'Up to {{max}} files to open, keep or share',
  count_one: '1 handout',
  count_other: '{{count}} handouts',
  rename: 'Rename handout',
  name: 'Name',
  tapToRename: 'Rename',
  remove: 'Remove {{name}}',
  open: 'Handout: {{name}}',
  share: 'Save or share',
} as const;
