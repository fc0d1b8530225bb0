export const people = {
  errors: {
    full: 'A church can list at most {{max, number}} people who haven’t joined.',
    tooManyGroups: 'One person can be put in at most {{max}} groups at a time.',
    nameOnly: 'A group’s leader can add a guest by name only. The church’s leaders can add their details.',
    whichGroup: 'Choose which of your groups the guest came to.',
    nobody: 'Choose at least one person.',
    tooMany: 'Choose at most {{max}} people at a time.',
    samePerson: 'Choose two different people to merge.',
    noRole: 'Someone who hasn’t joined can’t hold a role. Invite them first.',
  },
} as const;
