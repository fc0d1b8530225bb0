export const accounts = {
  title: 'Cuenta',
  offline: 'Solo puedes cambiar el idioma y la apariencia.',
  needsConnection: 'Conéctate a internet para hacer esto.',
  proofIntro:
    'Iniciaste sesión hace un tiempo, así que debemos confirmar que eres tú antes de cambiar tu cuenta.',
  details: 'Tus datos',
  name: {
    row: 'Nombre',
    change: 'Cambiar nombre',
    label: 'Tu nombre',
    hint: 'Este es tu nombre en todo Pathlamp. Cada certificado conserva el nombre con el que se emitió.',
  },
  email: {
    none: 'Aún no tienes uno. Agrégalo para que siempre puedas volver a entrar.',
    change: 'Cambiar correo',
    add: 'Agregar un correo',
    current: 'Tu cuenta usa {{email}}.',
    intro: 'Enviaremos un código a la nueva dirección. Nada cambia hasta que lo escribas.',
    label: 'Nuevo correo',
    confirm: 'Confirmar correo',
    other: 'Usar otra dirección',
    changed: 'Se cambió tu correo',
  },
  verify: {
    title: 'Confirma tu correo',
    why: 'Si algún día olvidas tu contraseña, podrás volver a entrar con {{email}}.',
    forMail:
      'Así podremos escribirte a {{email}} cuando haya un curso nuevo o llegue la lección de la semana.',
    decline: 'No, gracias',
    toCreate: 'Si administras este servidor, confirma {{email}} y podrás crear tu iglesia.',
    toInvite: 'Podrás enviar invitaciones por correo cuando confirmes {{email}}.',
    start: 'Confirmar ahora',
    done: 'Tu correo está confirmado',
  },
  security: 'Inicio de sesión',
  password: {
    change: 'Cambiar contraseña',
    set: 'Crear una contraseña',
    setHelp: 'Entra también con tu correo',
    intro: 'Al guardar una contraseña nueva, se cierra la sesión en tus otros dispositivos.',
    save: 'Guardar contraseña',
    saved: 'Se guardó tu nueva contraseña',
    erased: 'Se borró tu contraseña anterior',
    erasedHelp:
      'Se eligió antes de confirmar este correo, así que pudo haberla creado otra persona. Para entrar también con tu correo, crea una nueva.',
  },
  linked: 'Cuenta vinculada',
  unlink: {
    question: '¿Desvincular {{provider}}?',
    help: 'Esa cuenta de {{provider}} dejará de estar vinculada a esta, y se cerrará la sesión en tus otros dispositivos.',
    onlyWay:
      '{{provider}} es tu única forma de iniciar sesión. Primero agrega un correo y una contraseña a tu cuenta.',
    confirm: 'Desvincular',
    done: 'Se desvinculó {{provider}}',
  },
  devices: {
    title: 'Cerrar otras sesiones',
    count_one: 'Sesión abierta en 1 dispositivo más',
    count_other: 'Sesión abierta en {{count}} dispositivos más',
    none: 'No hay otros dispositivos',
    noneHelp: 'Solo tienes sesión abierta aquí',
    question: '¿Cerrar la sesión en los otros dispositivos?',
    help: 'Tu sesión sigue abierta aquí. El progreso que aún no hayan enviado se guarda para cuando vuelvas a entrar en ellos.',
    confirm: 'Cerrar sesiones',
    done: 'Se cerró la sesión en tus otros dispositivos',
  },
  appearance: { title: 'Apariencia', system: 'Automática', light: 'Clara', dark: 'Oscura' },
  data: {
    title: 'Tu información',
    download: 'Descargar mis datos',
    downloadHelp: 'Tus datos, progreso y certificados en un solo archivo',
    file: 'Datos de Pathlamp',
  },
  deletion: {
    title: 'Eliminar mi cuenta',
    headline: 'Esto no se puede deshacer',
    intro: 'La cuenta de {{account}} se borra de inmediato y se cierra la sesión en todos los dispositivos.',
    erased: 'Lo que se borra',
    erasedPoints: [
      'Tu nombre, correo, contraseña y datos de contacto',
      'Tu progreso, tus puntos y tu lugar en las tablas de posiciones',
      'Tus certificados, que ya no se podrán verificar',
      'Las notas de los líderes sobre ti',
      'Tus propios cursos que nadie más esté tomando',
    ],
    kept: 'Lo que queda, sin tu nombre',
    keptPoints: [
      'Los cursos, borradores y archivos que hiciste para una iglesia',
      'Las notas que escribiste como líder',
      'Tus propios cursos que otros estén tomando, solo para ellos',
    ],
    handOver: 'Primero deja a alguien a cargo de {{churchName}}',
    handOverHelp: 'Solo tú la administras. Nombra administrador a otro miembro y luego regresa.',
    chooseAdmin: 'Elegir administrador',
    closes: '{{churchName}} se cerrará',
    closesHelp:
      'Eres su único miembro. Su código de invitación dejará de funcionar y sus cursos se archivarán.',
    understood: 'Entiendo que mi cuenta se eliminará para siempre',
    unanswered:
      'No hubo respuesta, así que no sabemos si tu cuenta se eliminó. Cuando tengas conexión, inténtalo de nuevo para asegurarte.',
  },
  errors: {
    sameEmail: 'Ese ya es tu correo.',
    proofNeeded: 'Antes de hacer esto, confirma que eres tú o vuelve a iniciar sesión.',
    noEmail: 'Primero agrega un correo a tu cuenta.',
    otherIdentity: 'Esa no es la cuenta de {{provider}} con la que entras aquí.',
    noProof: 'Escribe tu contraseña o un código recibido por correo.',
    emailTaken: 'Otra cuenta de Pathlamp ya usa este correo.',
    onlyWayIn: 'Esta es tu única forma de iniciar sesión. Primero crea una contraseña.',
    verifyFirst: 'Confirma tu correo actual antes de cambiarlo.',
  },
  letters: {
    confirmAddress: {
      subject: 'Confirma tu correo en Pathlamp',
      body: 'Escribe este código en Pathlamp para confirmar que esta dirección es tuya.',
      postscript:
        'Sirve una sola vez, durante {{minutes}} minutos. No lo compartas con nadie. Puedes pedir otro en tu Perfil. Si no usas Pathlamp, ignora este correo.',
    },
    recovery: {
      subject: 'Restablece tu contraseña de Pathlamp',
      body: 'Escribe este código en Pathlamp o usa el enlace de abajo. Todo tu progreso te está esperando.',
      link: 'Elegir una contraseña nueva',
      postscript:
        'Sirve una sola vez, durante {{minutes}} minutos. No lo compartas con nadie. Si no lo pediste, ignora este correo y tu contraseña seguirá igual.',
    },
    linking: {
      subject: 'Termina de iniciar sesión en Pathlamp con {{provider}}',
      body: 'Escribe este código en Pathlamp para iniciar sesión con {{provider}} usando esta dirección.',
      postscript:
        'Sirve una sola vez, durante {{minutes}} minutos. No lo compartas con nadie. Si no fuiste tú, ignora este correo y nada cambiará.',
    },
    proof: {
      subject: 'Confirma que eres tú en Pathlamp',
      body: 'Escribe este código en Pathlamp para cambiar tu forma de iniciar sesión o para eliminar tu cuenta.',
      postscript:
        'Sirve una sola vez, durante {{minutes}} minutos. No lo compartas con nadie. Si no fuiste tú, abre Cuenta en tu Perfil y cierra las otras sesiones.',
    },
    passwordChanged: {
      subject: 'Se cambió tu contraseña de Pathlamp',
      body: 'Tu cuenta tiene una contraseña nueva y se cerró la sesión en tus otros dispositivos.',
      postscript: 'Si no fuiste tú, elige “Olvidé mi contraseña” al iniciar sesión para recuperar tu cuenta.',
    },
    unlinked: {
      subject: 'Se desvinculó {{provider}} de tu cuenta de Pathlamp',
      body: 'Tu cuenta ya no está vinculada a {{provider}} y se cerró la sesión en tus otros dispositivos.',
      postscript: 'Si no fuiste tú, elige “Olvidé mi contraseña” al iniciar sesión para recuperar tu cuenta.',
    },
    emailChanged: {
      subject: 'Se cambió tu correo de Pathlamp',
      body: 'Tu cuenta ahora usa {{email}} en lugar de esta dirección.',
      postscript: 'Si no fuiste tú, responde a este correo de inmediato.',
    },
    deleted: {
      subject: 'Se eliminó tu cuenta de Pathlamp',
      body: 'Tu cuenta se borró, junto con tu progreso, tus puntos y tus certificados. Este es el último correo que te enviamos.\nGracias por aprender con nosotros. Puedes volver cuando quieras.',
    },
  },
} as const;
