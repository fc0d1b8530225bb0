export const asks = {
  title: 'Preguntar a mi líder',
  help: 'Una pregunta sobre esta lección',
  yourQuestion: 'Tu pregunta',
  readers: 'Quién la leerá',
  readersAre: '{{names}}. Los líderes de la iglesia siempre ven la pregunta y su respuesta.',
  otherLeaders_one: '1 líder más de la iglesia',
  otherLeaders_other: '{{count}} líderes más de la iglesia',
  readersUnknown: 'Conéctate una vez para que Pathlamp pueda mostrarte quién leerá tu pregunta.',
  leaveOut: 'No incluir a los líderes de mi grupo',
  stillReads_one: '{{names}} también es líder de la iglesia, así que podrá leerla de todos modos.',
  stillReads_other: '{{names}} también son líderes de la iglesia, así que podrán leerla de todos modos.',
  notForEmergencies:
    'Esto no es para emergencias, y la respuesta puede tardar unos días. Si alguien está en peligro, llama al número de emergencias.',
  send: 'Enviar',
  another: 'Hacer otra pregunta',
  youAsked: 'Preguntaste el {{day}}',
  unsent: 'Aún no se envía. Saldrá en cuanto tengas conexión.',
  notSent: 'Esto no se envió',
  waiting: 'Esperando respuesta',
  willMail: 'Recibirás un correo cuando un líder responda. La respuesta aparecerá en esta lección.',
  wontMail:
    'La respuesta aparecerá en esta lección. Para que te avisemos por correo, confirma tu dirección en Perfil.',
  repliedBy: '{{name}} respondió el {{day}}',
  dealtWithBy: '{{name}} la marcó como atendida el {{day}}',
  readReply: 'Lee la respuesta de tu líder',
  refused: 'No se envió tu pregunta en “{{title}}”',
  leaders: {
    title: 'Preguntas a sus líderes',
    askedIn: 'Preguntó en “{{title}}”',
    groupLeftOut: 'No incluyó a los líderes de su grupo',
    reply: 'Responder',
    yourReply: 'Tu respuesta',
    replyHelp:
      'La leerá en la lección, y los líderes de la iglesia también podrán verla. Después no se puede cambiar.',
    send: 'Enviar la respuesta',
    replied: 'Respuesta enviada',
    dealtWith: 'Atendida',
    dealtWithQuestion: '¿Marcar como atendida?',
    dealtWithHelp:
      'Para cuando ya respondiste por otro medio. Sale de la lista de todos los líderes, y la persona ve que la atendiste.',
    markDealtWith: 'Marcar como atendida',
    marked: 'Marcada como atendida',
  },
  letters: {
    asked: {
      subject: '{{name}} tiene una pregunta',
      body: '{{name}} hizo una pregunta sobre una lección. Puedes leerla y responder en Pathlamp.',
      link: 'Leer la pregunta',
    },
    replied: {
      subject: '{{name}} respondió a tu pregunta',
      body: 'La respuesta de {{name}} está en la lección donde preguntaste.',
      link: 'Leer la respuesta',
    },
  },
  errors: {
    notYourChurch: 'Solo puedes preguntar a un líder en un curso de tu propia iglesia.',
    nobody: 'Esta iglesia no tiene otro líder a quien preguntar.',
    tooManyWaiting:
      'Tienes {{max}} preguntas esperando respuesta. Vuelve a preguntar cuando te respondan alguna.',
    tooManyHere:
      'Ya hiciste {{max}} preguntas en esta lección. Habla en persona con tu líder sobre las demás.',
    replied: 'Un líder ya respondió a esta pregunta, así que tu respuesta no se envió.',
  },
} as const;
