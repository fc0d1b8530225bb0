export const mail = {
  signature: 'Enviado por {{name}}. ¿Tienes preguntas? Escribe a {{email}}.',
  errors: {
    failed: 'No se pudo enviar el correo. Inténtalo de nuevo en unos minutos.',
    delayed: 'Aún no se pudo enviar el correo. Seguiremos intentándolo durante {{minutes}} minutos.',
    badAddress: 'No se puede entregar correo a esa dirección. Revisa que esté bien escrita.',
  },
} as const;
