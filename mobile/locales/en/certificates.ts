export const certificates = {
  title: 'Certificates',
  empty: 'No certificates yet',
  emptyHelp: 'Finish every lesson of a course to earn one.',
} as const;
