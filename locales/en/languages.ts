export const languages = {
  title: 'Language',
  help: 'For the app and what we send you, on all your devices.',
  notFetched: 'This browser will change to {{name}} as soon as you’re connected.',
  ofInvitation: 'Language of the invitation',
  ofCourses: 'Course language',
  all: 'All languages',
} as const;
