export const media = {
  errors: {
    gone: 'Ese archivo ya no está en el servidor. Quítalo o agrégalo de nuevo.',
    damagedImage: 'Esa imagen está dañada y no se puede abrir.',
    damagedRecording:
      'Esa grabación está dañada o incompleta, así que no se puede reproducir hasta el final. Cópiala o expórtala de nuevo.',
    damagedPdf:
      'Ese PDF está dañado o incompleto, así que no se puede leer hasta el final. Guárdalo o descárgalo de nuevo.',
    lockedPdf: 'Ese PDF tiene contraseña. Guarda una copia sin contraseña y agrega esa.',
    tooIntricate: 'Ese archivo es demasiado complejo para leerlo. Prueba con uno más pequeño o más sencillo.',
    tooManyPixels: 'Esa imagen es demasiado grande. Redúcela a {{max}} megapíxeles o menos.',
    tooWide: 'Esa imagen es demasiado ancha. Redúcela a {{max}} píxeles o menos.',
    badRange: 'Esa parte está fuera del archivo.',
    noFile: 'Envía un solo archivo, como formulario multipart en el campo “file”.',
    cutShort: 'La carga se interrumpió.',
    diskFull: 'El servidor no tiene espacio para más archivos. Avisa a quien lo administra.',
    wrongType: 'Ese tipo de archivo no está permitido. Usa jpg, png, mp4, mov, m4a, mp3 o pdf.',
    tooLarge:
      'Ese archivo es demasiado grande. Un video puede pesar hasta 500 MB, y los demás archivos hasta 25 MB.',
    badKey: 'No se encontró ese archivo.',
    unverifiedQuota:
      'Puedes guardar 1 GB mientras no confirmes tu correo. Confírmalo en Perfil para agregar este archivo.',
    quota:
      'No te queda espacio para este archivo. Quita archivos de las lecciones que ya no necesites, o pide más espacio a quien administra este servidor.',
  },
} as const;
