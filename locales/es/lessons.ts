export const lessons = {
  errors: {
    bodyTooLong: 'El texto de esta lección pasa del límite de 50 KB. Divídela en dos lecciones.',
    bodyTooIntricate:
      'El formato de esta lección pasa del límite de {{tags}} etiquetas o de {{levels}} niveles.',
    tooManyPictures: 'El texto de una lección puede tener hasta {{max}} imágenes. Divídela en dos lecciones.',
    tooManyHandouts: 'Una lección puede tener hasta {{max}} materiales.',
    pictureGone:
      'Una imagen del texto ya no está en el servidor o pertenece a otra iglesia. Quítala o agrégala de nuevo.',
    handoutGone: 'El material “{{name}}” ya no está en el servidor. Quítalo o agrégalo de nuevo.',
    appOutdated:
      'Actualiza la app para cambiar el texto de esta lección. Esta versión perdería sus tablas e imágenes.',
    tooMany: 'Un curso puede tener hasta {{max}} lecciones.',
    orderChanged:
      'El nuevo orden debe incluir una vez cada lección del curso. Vuelve a cargar e inténtalo de nuevo.',
    onlyLesson: 'Un curso publicado o con estudiantes necesita una lección. Primero agrega otra.',
    bodyNotText: 'El contenido de la lección debe ser texto.',
    tooLongRecording: 'Una grabación puede durar hasta 24 horas.',
    movedMeanwhile:
      'Otra persona acaba de mover, agregar o eliminar una lección, así que tu cambio no se hizo. Revisa el orden e inténtalo de nuevo.',
    changedBeforeDelete:
      'Alguien acaba de cambiar esta lección, así que no se eliminó. Cierra esto y revísala primero.',
    stale: 'Otra persona guardó esta lección después de que la abriste.',
  },
} as const;
