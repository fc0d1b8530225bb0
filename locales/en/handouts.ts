export const handouts = {
  title: 'Handouts',
  add: 'Add a handout',
  addHelp: 'Up to {{max}} files to open, keep or share',
  rename: 'Rename handout',
  name: 'Name',
  tapToRename: 'Rename',
  remove: 'Remove {{name}}',
  open: 'Handout: {{name}}',
  share: 'Save or share',
} as const;
