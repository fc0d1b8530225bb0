export const bibles = {
  title: 'Biblia',
  byCourse: 'En el idioma del curso',
  wholeChapter: 'Capítulo completo',
  onlyPassage: 'Solo el pasaje',
  readOn: 'Seguir leyendo',
  missing: '{{passage}} no está en esta Biblia.',
  notOnDevice: 'Esta parte no venía con la lección. Conéctate para leerla.',
  courseLanguage: 'Idioma',
  insert: {
    tool: 'Insertar un pasaje',
    field: 'Cita bíblica',
    example: 'Una cita, como Juan 3:16–18',
    apply: 'Insertar',
    tooLong: 'Es demasiado largo para insertarlo. Escribe solo la cita en el texto y se abrirá con un toque.',
  },
  errors: {
    language: 'El idioma es un código, como “en” o “es”.',
    notAReference: 'Eso no es un pasaje de la Biblia. Escribe uno como Juan 3:16–18.',
    tooManyPassages: 'Pide como máximo {{max}} pasajes a la vez.',
  },
} as const;
