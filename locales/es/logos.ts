export const logos = {
  title: 'Logo',
  rowHelp: 'En Inicio, invitaciones, informes y certificados',
  of: 'Logo de {{name}}',
  help: 'Un jpg o png de hasta 25 MB. Se recortan sus bordes vacíos y, si es transparente, se le pone un fondo sobre el que se lea bien.',
  onHeader: 'En la app',
  onPaper: 'En papel',
  add: 'Agregar un logo',
  replace: 'Cambiar logo',
  remove: 'Quitar logo',
  removeQuestion: '¿Quitar el logo?',
  removeHelp:
    'Dejará de aparecer en Inicio, en las invitaciones y en los informes y certificados que se impriman desde ahora.',
  saved: 'Logo guardado',
  removed: 'Se quitó el logo',
  errors: { wrongType: 'El logo debe ser una imagen jpg o png.' },
} as const;
