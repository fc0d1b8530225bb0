export const invitations = {
  title: 'Invitar a {{name}}',
  row: 'Invitar',
  help: 'Su enlace sirve una sola vez, durante {{days}} días. Quien lo acepte se queda con este registro, así que envíalo solo a esta persona.',
  share: 'Compartir su enlace',
  message: '{{name}}, este es tu enlace personal para unirte a {{church}} en Pathlamp: {{url}}',
  mail: 'Enviar por correo',
  mailTo: 'A {{email}}',
  needsEmail: 'Primero agrega un correo a sus datos',
  cancel: 'Anular su enlace',
  cancelQuestion: '¿Anular su enlace?',
  cancelHelp: 'El enlace que compartiste o enviaste deja de servir. Puedes crear uno nuevo.',
  cancelled: 'Su enlace ya no sirve',
  states: {
    none: 'Envíale un enlace personal',
    open: 'Su enlace sirve hasta el {{day}}',
    waiting: 'Su correo está por enviarse',
    sent: 'Enviado el {{day}}',
    failed: 'No se pudo entregar su correo',
  },
  many: {
    title: 'Invitar por correo',
    help_one: '1 de las personas que elegiste no se ha unido. Si tiene correo, recibirá un enlace personal.',
    help_other:
      '{{count, number}} de las personas que elegiste no se han unido. Cada una que tenga correo recibirá un enlace personal.',
    everyone: 'Invitar a todos por correo',
    everyoneHelp:
      'Cada persona de la iglesia que no se haya unido y tenga correo recibirá un enlace personal, salvo que ya se le haya enviado uno que todavía sirva.',
    more: 'Faltan personas por invitar. Vuelve a elegir “Invitar a todos por correo” para las siguientes 500.',
    limits: 'Los correos salen poco a poco, y ninguna dirección recibe más de dos.',
    send: 'Enviar invitaciones',
    queued_zero: 'No se enviará ninguna invitación',
    queued_one: '1 invitación está por enviarse',
    queued_other: '{{count, number}} invitaciones están por enviarse',
  },
  obstacles: {
    joined: 'Ya se unió o ya no está en la lista',
    noEmail: 'Sin correo. Comparte su enlace desde su página.',
    waiting: 'Ya hay un correo por enviarse',
    noMore: 'Esta dirección no recibe más invitaciones. Comparte su enlace.',
    dailyLimit: 'Llegaste al límite de invitaciones de hoy. Inténtalo mañana o comparte su enlace.',
  },
  claim: {
    question: '¿Eres {{name}}?',
    help: '{{church}} tiene un registro con este nombre. Si es tuyo, sus grupos, su asistencia y su progreso pasan a tu cuenta.',
    account: 'Iniciaste sesión como {{name}} ({{email}}).',
    accountWithoutEmail: 'Iniciaste sesión como {{name}}.',
    yes: 'Sí, soy yo',
    no: 'No, no soy yo',
    otherAccount: 'Usar otra cuenta',
    done: 'Tu registro ya es parte de tu cuenta',
    goneHelp:
      'Ya se usó, venció o se anuló. Si todavía no la has aceptado, pídele un enlace nuevo a tu líder.',
  },
  letter: {
    subject: 'Te invitan a unirte a {{church}} en Pathlamp',
    body: 'Hola, {{name}}:\n{{church}} usa Pathlamp para sus cursos y grupos pequeños, y uno de sus líderes te invitó. Puedes aprender a tu propio ritmo, en un teléfono o una computadora.',
    action: 'Aceptar la invitación',
    postscript:
      'Este enlace es solo para ti. Sirve una sola vez, durante {{days}} días. Si no lo esperabas, no tienes que hacer nada.',
    refuse: 'No quiero más invitaciones',
  },
  refusal: {
    question: '¿Dejar de recibir estas invitaciones?',
    done: 'No recibirás más invitaciones',
    help: 'Esto vale para todas las iglesias que usan este servicio. Si ya tienes un enlace, todavía sirve.',
  },
  errors: {
    verifyFirst: 'Confirma tu propio correo antes de enviar invitaciones por correo.',
    hasRecord:
      'Tu cuenta ya tiene un registro en esta iglesia. Si este enlace es de otra persona, necesita su propia cuenta. Si también es tuyo, un líder puede combinar los dos.',
  },
} as const;
