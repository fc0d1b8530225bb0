export const languages = {
  title: 'Idioma',
  help: 'Para la app y los correos que recibes, en todos tus dispositivos.',
  notFetched: 'Este navegador cambiará a {{name}} en cuanto tengas conexión.',
  ofInvitation: 'Idioma de la invitación',
  ofCourses: 'Idioma del curso',
  all: 'Todos los idiomas',
} as const;
