export const profile = {
  totalPoints: 'Puntos totales',
  churchPoints: 'En tu iglesia',
  settings: 'Ajustes',
  myCourses: 'Mis cursos',
  myCoursesHelp: 'Escribe y publica tus propios cursos',
  account: 'Cuenta',
  accountHelp: 'Nombre, correo, contraseña, idioma, apariencia y tus datos',
  blocked: 'Autores bloqueados',
  terms: 'Términos de uso',
  privacy: 'Privacidad',
  signOut: 'Cerrar sesión',
  signOutQuestion: '¿Cerrar sesión?',
  signOutHelp:
    'Las lecciones guardadas y las descargas se quitan de este dispositivo. Tu progreso se queda en tu cuenta.',
  unsentWords:
    'Parte de lo que escribiste aún no se ha enviado. Se queda en este dispositivo y se enviará cuando vuelvas a iniciar sesión aquí.',
  unsent_zero:
    'Tu avance aún no se ha enviado. Se queda en este dispositivo y se enviará cuando vuelvas a iniciar sesión aquí.',
  unsent_one:
    'Tu progreso en 1 lección aún no se ha enviado. Se queda en este dispositivo y se enviará cuando vuelvas a iniciar sesión aquí.',
  unsent_other:
    'Tu progreso en {{count}} lecciones aún no se ha enviado. Se queda en este dispositivo y se enviará cuando vuelvas a iniciar sesión aquí.',
} as const;
