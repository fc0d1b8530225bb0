export const leaderboard = {
  scope: 'Qué tabla de posiciones',
  church: 'Iglesia',
  global: 'Global',
  you: 'Tú',
  youUnnamed: 'Tú, sin nombre',
  yourPlace: 'Tu lugar',
  row: 'Lugar {{rank, number}}, {{name}}, {{points, number}} puntos',
  standing: 'Lugar {{rank, number}} · {{points, number}} puntos',
  offline: 'Estas posiciones pueden haber cambiado.',
  removed: 'Quienes administran Pathlamp ocultaron tu cuenta de esta tabla. Tus puntos siguen contando.',
  noChurch: 'Crece junto a tu iglesia',
  noChurchHelp:
    'Únete con el código de invitación de tu líder para ver la tabla de posiciones de tu iglesia.',
  name: {
    question: '¿Mostrar tu nombre en esta tabla?',
    questionHelp:
      'Cualquier persona en Pathlamp puede verla, así que sabría de tu fe. Por ahora, solo las personas de tu iglesia ven tu nombre aquí. Si lo ocultas, todos verán “Estudiante”.',
    show: 'Mostrar mi nombre',
    hide: 'Ocultar mi nombre',
    switch: 'Mostrar mi nombre en la tabla global',
    switchHelp:
      'Cualquier persona en Pathlamp puede ver esa tabla, así que sabrá de tu fe. Si lo desactivas, apareces como “Estudiante”.',
    unanswered:
      'Por ahora, solo lo ven ahí las personas de tu iglesia. Si lo activas, lo verá cualquiera en Pathlamp.',
  },
  guide: {
    title: 'Cómo se ganan puntos',
    lesson: '{{points}} por cada lección',
    lessonHelp: 'Cuenta una sola vez',
    course: '{{points}} por cada curso',
    courseHelp: 'Cuando lo terminas',
    church: 'Aquí solo cuentan los cursos de tu iglesia. En un empate, va adelante quien se unió primero.',
    global:
      'Aquí cuentan todos los cursos. En un empate, va adelante quien se registró primero. En Perfil decides si se ve tu nombre.',
    report: 'Para denunciar un nombre, selecciónalo.',
  },
  errors: { scope: 'Elige una tabla: “church” o “global”.' },
} as const;
