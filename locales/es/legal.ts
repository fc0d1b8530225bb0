export const legal = {
  operator: 'Quién opera este servicio',
  operatorOffline: 'Conéctate a internet para ver quién lo opera y cómo comunicarte.',
  privacy: {
    title: 'Privacidad',
    headline: 'Lo que estudias es personal',
    intro:
      'Pathlamp guarda lo necesario para recordar dónde vas y para ayudar a tu iglesia a cuidar de ti. No tiene publicidad ni rastreadores.',
    stored: {
      title: 'Qué se guarda',
      points: [
        'Tu nombre, tu correo, una forma ilegible de tu contraseña y cuándo inició sesión cada dispositivo.',
        'Si usas Google o Apple: el correo y el identificador que nos dan.',
        'Tu idioma, tu zona horaria, la Biblia que prefieres, los correos y recordatorios que eliges, y cuándo se envió cada uno por última vez. Los correos en sí no se guardan, y nada rastrea si los abres.',
        'Tus iglesias, grupos y roles, y un teléfono si decides darlo.',
        'Los cursos que tomas, dónde vas en cada lección, los días que estudiaste, tus puntos y tus certificados.',
        'Tus notas, respuestas y opciones elegidas en las lecciones, tus intentos en los exámenes y lo que preguntas a tus líderes, con sus respuestas.',
        'Lo que los líderes registran sobre ti: notas de seguimiento, quién de ellos debe llamarte, asistencia, cursos asignados y pasos como el bautismo.',
        'Si tu iglesia te anota antes de que te unas: tu nombre, tus grupos y el correo y el teléfono que tenga de ti. Sus líderes pueden corregirlos o borrarlos. Cuando ese registro pasa a tu cuenta, se borran su correo y su teléfono.',
        'Una forma ilegible de cada dirección a la que se envió una invitación, para que ninguna reciba más de dos, ni otra después de rechazarlas.',
        'Los cursos que escribes, los archivos que subes, las denuncias que haces y los autores que bloqueas. A las fotos se les quita la ubicación.',
        'Una forma ilegible de tu dirección de red, por poco tiempo, para frenar a quien intente adivinar contraseñas o códigos.',
      ],
    },
    church: {
      title: 'Qué ve tu iglesia',
      points: [
        'Sus líderes, y los de tu grupo, ven tu nombre y tu progreso, actividad y certificados en los cursos de esa iglesia. Pueden exportar estos datos. Nunca ven lo que estudias en otros lugares.',
        'Ven tu correo y tu teléfono solo si lo autorizas. Puedes cambiarlo en tu Perfil.',
        'Ven los resultados de tus exámenes, cuántas personas eligieron cada opción y las respuestas escritas que decidas compartir, mientras las compartas. Nunca ven tus notas ni tus respuestas privadas.',
        'Los líderes de la iglesia leen lo que envías con “Preguntar a mi líder”. También los de tu grupo, salvo que no los incluyas.',
        'Pueden escribir notas de seguimiento sobre ti, que solo leen los líderes.',
        'Los lunes pueden recibir tu nombre por correo, si esperas una llamada, preguntaste algo, regresaste o terminaste un curso.',
        'Los demás miembros ven tu nombre y tus puntos en la tabla de posiciones de la iglesia.',
        'Cuando sales de una iglesia, deja de verte. Si te dan de baja, sus administradores conservan tu nombre para poder readmitirte.',
      ],
    },
    others: {
      title: 'Qué ven los demás',
      points: [
        'La tabla de posiciones global muestra tus puntos a toda persona que haya iniciado sesión. Muestra tu nombre a las personas de tu iglesia, y a las demás solo si lo autorizas. Si dices que no, ahí todos ven “Estudiante”.',
        'Quien tenga el número de un certificado puede ver su nombre, curso, iglesia y fecha.',
        'Un curso que hagas público queda abierto a toda persona que haya iniciado sesión.',
        'Quien opera este servicio tiene acceso a todo lo que se guarda, y su proveedor de correo transporta los correos que se te envían.',
        'Google o Apple solo saben que usas Pathlamp si inicias sesión con ellos.',
      ],
    },
    device: {
      title: 'En tu dispositivo',
      points: [
        'La app guarda tu sesión, tus ajustes, las lecciones descargadas con tus notas y respuestas, el progreso sin enviar y los borradores. En un navegador, una cookie permite que las lecciones carguen sus archivos.',
        'Al cerrar sesión se borran tu sesión y las lecciones guardadas. El progreso sin enviar y los borradores esperan a que vuelvas a entrar.',
      ],
    },
    choices: {
      title: 'Tus opciones',
      points: [
        'En Cuenta, dentro de tu Perfil, puedes corregir y descargar tus datos, y eliminar tu cuenta. Tus datos se conservan hasta que la elimines.',
        'Al eliminarla se borran de inmediato tus datos, progreso, respuestas, certificados y las notas sobre ti. Lo que hiciste para una iglesia, tus denuncias y los cursos que otros estén tomando quedan sin tu nombre.',
        'Eliminar la cuenta no cambia las copias de seguridad ni los archivos que un líder ya haya exportado.',
        'Para cualquier otro asunto sobre tus datos, escribe a la dirección de abajo.',
      ],
    },
  },
  terms: {
    title: 'Términos de uso',
    headline: 'Cómo usamos Pathlamp juntos',
    intro:
      'Estos términos son un acuerdo entre tú y quien opera este servicio, cuyo nombre aparece al final de esta página.',
    account: {
      title: 'Tu cuenta',
      points: [
        'Cada cuenta es para una sola persona. No compartas tu contraseña ni los códigos que recibas por correo.',
        'Si tienes menos de 16 años, usa Pathlamp solo con el consentimiento de tu padre, madre o tutor.',
        'Puedes eliminar tu cuenta cuando quieras, en Cuenta, dentro de tu Perfil.',
      ],
    },
    content: {
      title: 'Lo que publicas',
      points: [
        'Publica solo lo que escribiste o tienes permiso de compartir. Sigue siendo tuyo, y autorizas a este servicio a guardarlo y mostrarlo a las personas que elijas.',
        'Un curso hecho para una iglesia se queda en esa iglesia cuando te vas.',
        'Quienes empezaron un curso público pueden terminarlo aunque lo retires. Las copias que permitiste se quedan en las iglesias que las hicieron.',
      ],
    },
    conduct: {
      title: 'Lo que no se permite',
      points: [
        'No se tolera el contenido abusivo, de odio, sexual, violento, engañoso o ilegal, ni en cursos ni en nombres. Tampoco acosar a nadie ni hacerse pasar por otra persona.',
        'Puedes denunciar un curso o un nombre, y bloquear a un autor. Lo que incumpla estos términos puede retirarse, y su autor puede perder el acceso.',
      ],
    },
    leading: {
      title: 'Si eres líder',
      points: [
        'Usa el progreso y los datos de contacto de los miembros solo para cuidar de ellos. Escribe las notas con respeto y protege los archivos que exportes.',
      ],
    },
    service: {
      title: 'El servicio',
      points: [
        'Cada curso expresa la opinión de su autor. Un certificado hace constar que lo terminaste, y no es un título con validez oficial.',
        'El servicio se ofrece tal como está, y puede cambiar, suspenderse o terminar. Nada de lo aquí dicho limita los derechos que te da la ley.',
      ],
    },
  },
} as const;
