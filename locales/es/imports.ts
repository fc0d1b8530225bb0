export const imports = {
  title: 'Importar un documento',
  start: 'Importar',
  invitation: 'Convierte una guía de estudio en un curso',
  help: 'Elige un archivo de Word (.docx) o Markdown de hasta 25 MB. Sus títulos se convierten en lecciones, con sus imágenes, tablas, listas y notas al pie.',
  choose: 'Elegir un documento',
  chooseAnother: 'Elegir otro documento',
  offline: 'Conéctate para importar un documento.',
  reading: 'Leyendo el documento…',
  making: 'Creando las lecciones…',
  noHeadings:
    'Este documento no tiene títulos para dividirlo. Para obtener varias lecciones, aplica en Word un estilo de Título al nombre de cada una.',
  splitAt: 'Empezar una lección nueva en',
  splits: { none: 'No dividir', title: 'Cada título principal', heading: 'Título {{level}}' },
  pictures_one: '1 imagen',
  pictures_other: '{{count, number}} imágenes',
  leftOut_one:
    '1 imagen no se puede importar, porque no está dentro del archivo o es un gráfico o un dibujo. Agrégala después a su lección como jpg o png.',
  leftOut_other:
    '{{count, number}} imágenes no se pueden importar, porque no están dentro del archivo o son gráficos o dibujos. Agrégalas después a sus lecciones como jpg o png.',
  showAll: 'Ver las {{total, number}} lecciones',
  create_one: 'Crear un borrador de 1 lección',
  create_other: 'Crear un borrador de {{count, number}} lecciones',
  done: 'Tu borrador está listo',
  untitled: 'Curso importado',
  opening: 'Introducción',
  part: '{{title}} (parte {{number}})',
  errors: {
    wrongType:
      'Solo se puede importar un documento de Word (.docx) o un archivo Markdown (.md). Guárdalo en uno de esos formatos.',
    oldOrLocked:
      'Ese documento está en el formato antiguo de Word o tiene contraseña. En Word, guárdalo como .docx sin contraseña.',
    pdf: 'Un PDF no se puede importar. Usa el documento de Word (.docx) original, o agrega el PDF a una lección.',
    encoding:
      'El texto de ese archivo tiene una codificación que no se puede leer. Guárdalo otra vez como UTF-8.',
    damaged: 'Ese documento está dañado o incompleto. Ábrelo en Word y guárdalo otra vez.',
    embedded: 'Ese documento contiene otro que Word aún no ha integrado. Ábrelo en Word y guárdalo otra vez.',
    empty: 'Ese documento está vacío.',
    tooLarge:
      'Ese documento es demasiado grande. Puede pesar hasta {{max}} MB. En Word, usa Comprimir imágenes o divídelo.',
    unpacksTooLarge:
      'Ese documento es demasiado grande al descomprimirlo. El límite es de {{max}} MB. Divídelo en dos.',
    tooMuchText: 'Ese archivo tiene demasiado texto. El límite es de {{max}} MB. Divídelo en dos.',
    tooIntricate: 'Ese documento tiene demasiado formato para leerlo de una vez. Divídelo en dos.',
    tooSlow: 'Ese documento tardó demasiado en importarse. Divídelo en dos o inténtalo más tarde.',
    tooManyPictures: 'Ese documento tiene demasiadas imágenes. El límite es de {{max}}. Divídelo en dos.',
    tooManyLessons:
      'Saldrían más de las {{max}} lecciones que puede tener un curso. Divide por un título de nivel superior.',
    badPicture:
      'La imagen {{number}} de ese documento está dañada o es demasiado grande. Reemplázala e inténtalo de nuevo.',
  },
} as const;
