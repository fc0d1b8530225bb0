export const reminderLetters = {
  assigned: {
    subject: 'Un curso nuevo para ti: {{course}}',
    body: '{{church}} eligió “{{course}}” para ti.',
    brief: 'Nuevo de {{church}}',
  },
  due: {
    subject: '“{{course}}” es para el {{day}}',
    body_one: 'Solo te falta una lección, y tu avance está guardado.',
    body_other: 'Te faltan {{count, number}} lecciones. Aquí está la siguiente.',
    brief: 'Para el {{day}}',
  },
  lesson: {
    subject: 'Esta semana: {{lesson}}',
    body: 'Ya llegó la lección de esta semana de “{{course}}”.',
    brief: 'Esta semana: {{lesson}}',
  },
  away: {
    subject: 'Tu avance en “{{course}}” está guardado',
    body: 'A veces el tiempo no alcanza. Cuando quieras, puedes seguir donde te quedaste.',
    brief: 'Te quedaste en “{{lesson}}”',
  },
  reminder: {
    subject: 'Es hora de “{{course}}”',
    body: 'Aquí tienes el recordatorio que pediste.',
    brief: 'Sigue: {{lesson}}',
  },
  startsOn: 'Empieza el {{day}}.',
  dueOn: 'La fecha límite es el {{day}}.',
  open: 'Abrir la lección',
  also: 'También para ti',
  more_one: 'Y 1 más',
  more_other: 'Y {{count, number}} más',
  digest: {
    subject: 'Tu gente esta semana en {{church}}',
    body: 'Elige un nombre para abrir la página de esa persona.',
    handed: 'Llamadas a tu cargo',
    missed: 'Faltaron a las últimas dos reuniones',
    waiting: 'Esperan una llamada',
    checkAgain: 'Toca volver a contactar',
    asked: 'Preguntaron algo',
    returned: 'Regresaron',
    finished: 'Terminaron un curso',
  },
  unsubscribe: {
    link: 'Cancelar suscripción',
    choose: 'Elige tus correos',
    chooseHelp: 'Cada tipo se activa por separado en tu Perfil',
    instead: 'O conserva algunos',
    done: 'Cancelaste tu suscripción',
    deadLink: 'No se cambió nada',
    learning: {
      question: '¿Dejar de recibir correos sobre tus cursos?',
      effect:
        'No recibirás correos sobre cursos nuevos, fechas límite, lecciones semanales o tiempo sin entrar, ni recordatorios por correo.',
    },
    leading: {
      question: '¿Dejar de recibir el resumen de los lunes?',
      effect:
        'No recibirás el resumen de los lunes. La pestaña Liderar sigue mostrando quién necesita una llamada.',
    },
  },
} as const;
