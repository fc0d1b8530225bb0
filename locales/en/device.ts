/** What a browser or a phone says about the app, outside it. */
export const device = {
  description: 'Grow in faith, one step at a time.',
  photosPermission: 'Pathlamp opens your photos only when you choose one for a course or lesson.',
  needsScripts: 'Pathlamp needs JavaScript. Please turn it on in your browser.',
} as const;
