export const install = {
  title: 'Agregar a la pantalla de inicio',
  titleOnComputer: 'Instalar Pathlamp',
  rowHelp: 'Abre Pathlamp como cualquier otra app',
  offer: 'Ten Pathlamp a la mano',
  why: 'Se abre con un toque y tus lecciones se quedan en este dispositivo.',
  notNow: 'Ahora no',
  now: 'Instalar',
  done: 'Listo',
  apple:
    'Si no lo haces, tus descargas se borran tras siete días sin entrar. Iniciarás sesión una vez más en la nueva app, y ahí estará tu progreso.',
  steps: {
    iosSafari: {
      first: 'Toca Compartir, el cuadro con una flecha. Si no lo ves, primero toca •••.',
      second: 'Desliza hacia abajo y toca “Agregar a Inicio”.',
      third: 'Toca “Agregar”.',
    },
    iosOther: {
      first: 'Toca Compartir, junto a la dirección o en el menú del navegador.',
      second: 'Desliza hacia abajo y toca “Agregar a Inicio”. Si no aparece, abre esta página en Safari.',
      third: 'Toca “Agregar”.',
    },
    iosInApp: {
      first: 'Esta página está abierta dentro de otra app. Desde el menú de esa app, ábrela en Safari.',
      second: 'En Safari, toca Compartir, el cuadro con una flecha.',
      third: 'Desliza hacia abajo y toca “Agregar a Inicio”.',
    },
    android: {
      first: 'Toca el menú del navegador, los tres puntos.',
      second: 'Toca “Agregar a la pantalla principal” o “Instalar app”.',
      third: 'Toca “Instalar” o “Agregar”.',
    },
    samsung: {
      first: 'Toca el menú del navegador, las tres líneas.',
      second: 'Toca “Agregar a” o “Agregar página a”.',
      third: 'Elige “Pantalla de inicio”.',
    },
    androidInApp: {
      first: 'Esta página está abierta dentro de otra app. Desde el menú de esa app, ábrela en Chrome.',
      second: 'En Chrome, toca el menú, los tres puntos.',
      third: 'Toca “Agregar a la pantalla principal”.',
    },
    macSafari: {
      first: 'Abre el menú Archivo de Safari.',
      second: 'Elige “Agregar al Dock”.',
      third: 'Haz clic en “Agregar”.',
    },
    computer: {
      first: 'Mira el extremo derecho de la barra de direcciones.',
      second: 'Haz clic en el ícono de instalar.',
      third: 'Haz clic en “Instalar”.',
    },
  },
} as const;
