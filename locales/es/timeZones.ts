export const timeZones = {
  title: 'Zona horaria',
  none: 'Sin definir; los días se cuentan en UTC',
  search: 'Busca una ciudad grande',
  thisDevice: 'Zona horaria de este dispositivo',
  noMatch: 'Ninguna zona horaria tiene ese nombre. Prueba con tu capital u otra ciudad grande.',
  saved: 'Zona horaria guardada',
  ask: {
    title: 'Confirma la zona horaria de tu iglesia',
    help: 'Las gráficas y las fechas límite la seguirán. Los miembros empezarán a recibir algunos correos sobre sus cursos, y los líderes, uno cada lunes.',
    use: 'Usar la hora de {{place}}',
    another: 'Elegir otra',
    choose: 'Elegir una zona horaria',
  },
  churchMail: {
    title: 'Correos de esta iglesia',
    on: 'Novedades de los cursos para los miembros y el resumen de los lunes para los líderes',
    off: 'Sin novedades de cursos ni resumen de los lunes. Las preguntas a los líderes sí se avisan.',
    needsZone: 'Desactivados hasta que la iglesia tenga zona horaria',
  },
  errors: { unknown: 'Elige una zona horaria por su nombre, como America/Bogota.' },
} as const;
