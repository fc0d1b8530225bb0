export const device = {
  description: 'Crece en la fe, paso a paso.',
  photosPermission: 'Pathlamp abre tus fotos solo cuando eliges una para un curso o una lección.',
  needsScripts: 'Pathlamp necesita JavaScript. Actívalo en tu navegador.',
} as const;
