export const fields = {
  yourName: {
    required: 'Escribe tu nombre.',
    notText: 'Tu nombre debe ser texto.',
    tooLong: 'Tu nombre puede tener hasta {{max}} caracteres.',
  },
  personName: {
    required: 'Escribe un nombre.',
    notText: 'El nombre debe ser texto.',
    tooLong: 'El nombre puede tener hasta {{max}} caracteres.',
  },
  reference: {
    required: 'Escribe una cita, como Juan 3:16.',
    notText: 'La cita debe ser texto.',
    tooLong: 'La cita puede tener hasta {{max}} caracteres.',
  },
  password: {
    required: 'Escribe la contraseña.',
    notText: 'La contraseña debe ser texto.',
    tooShort: 'La contraseña necesita al menos {{min}} caracteres.',
    tooLong: 'La contraseña puede tener hasta {{max}} caracteres.',
  },
  churchName: {
    required: 'Escribe el nombre de la iglesia.',
    notText: 'El nombre de la iglesia debe ser texto.',
    tooLong: 'El nombre de la iglesia puede tener hasta {{max}} caracteres.',
  },
  city: {
    required: 'Escribe la ciudad.',
    notText: 'La ciudad debe ser texto.',
    tooLong: 'La ciudad puede tener hasta {{max}} caracteres.',
  },
  title: {
    required: 'Escribe el título.',
    notText: 'El título debe ser texto.',
    tooShort: 'El título necesita al menos {{min}} caracteres.',
    tooLong: 'El título puede tener hasta {{max}} caracteres.',
  },
  description: {
    required: 'Escribe la descripción.',
    notText: 'La descripción debe ser texto.',
    tooLong: 'La descripción puede tener hasta {{max}} caracteres.',
  },
  search: {
    required: 'Escribe qué buscas.',
    notText: 'La búsqueda debe ser texto.',
    tooLong: 'La búsqueda puede tener hasta {{max}} caracteres.',
  },
  note: {
    required: 'Escribe la nota.',
    notText: 'La nota debe ser texto.',
    tooLong: 'La nota puede tener hasta {{max}} caracteres.',
  },
  groupName: {
    required: 'Escribe el nombre del grupo.',
    notText: 'El nombre del grupo debe ser texto.',
    tooLong: 'El nombre del grupo puede tener hasta {{max}} caracteres.',
  },
  notice: {
    required: 'Escribe el aviso.',
    notText: 'El aviso debe ser texto.',
    tooLong: 'El aviso puede tener hasta {{max}} caracteres.',
  },
  stepName: {
    required: 'Escribe el nombre del paso.',
    notText: 'El nombre del paso debe ser texto.',
    tooLong: 'El nombre del paso puede tener hasta {{max}} caracteres.',
  },
  pathwayName: {
    required: 'Escribe el nombre de la ruta.',
    notText: 'El nombre de la ruta debe ser texto.',
    tooLong: 'El nombre de la ruta puede tener hasta {{max}} caracteres.',
  },
  question: {
    required: 'Escribe la pregunta.',
    notText: 'La pregunta debe ser texto.',
    tooLong: 'La pregunta puede tener hasta {{max}} caracteres.',
  },
  option: {
    required: 'Escribe la opción o quítala.',
    notText: 'La opción debe ser texto.',
    tooLong: 'La opción puede tener hasta {{max}} caracteres.',
  },
  explanation: {
    required: 'Escribe la explicación.',
    notText: 'La explicación debe ser texto.',
    tooLong: 'La explicación puede tener hasta {{max}} caracteres.',
  },
  answer: {
    required: 'Falta el texto de la respuesta.',
    notText: 'La respuesta debe ser texto.',
    tooLong: 'Una respuesta o una nota puede tener hasta {{max}} caracteres.',
  },
  reply: {
    required: 'Escribe tu respuesta.',
    notText: 'La respuesta debe ser texto.',
    tooLong: 'La respuesta puede tener hasta {{max}} caracteres.',
  },
  leaderNotes: {
    required: 'Escribe las notas para líderes.',
    notText: 'Las notas para líderes deben ser texto.',
    tooLong: 'Las notas para líderes pueden tener hasta {{max}} caracteres.',
  },
} as const;
