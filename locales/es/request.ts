export const request = {
  errors: {
    keyTooLong: 'Una clave de idempotencia puede tener hasta {{max}} caracteres.',
    keyReused: 'Esta clave de idempotencia ya se usó para otra solicitud.',
    badCursor: 'No se encontró esa página de la lista. Vuelve a empezar desde el principio.',
    unreadable: 'No se pudo leer la solicitud.',
    justRemoved: 'Se acaba de eliminar algo que hacía falta para esto. Vuelve a cargar e inténtalo de nuevo.',
    justChanged: 'Alguien acaba de cambiar esto, así que no se guardó nada.',
    busy: 'El servidor está ocupado. Inténtalo de nuevo en un momento.',
    fault: 'Algo salió mal de nuestro lado. Inténtalo de nuevo.',
    tooLarge: 'Es demasiado para enviarlo de una vez. El límite es de 1 MB.',
    notJson: 'Envía el cuerpo como application/json.',
    notObject: 'Envía los campos como un objeto JSON.',
    tooManyTries_one: 'Demasiados intentos. Espera un minuto e inténtalo de nuevo.',
    tooManyTries_other: 'Demasiados intentos. Espera {{count}} minutos e inténtalo de nuevo.',
    fieldMissing: 'Falta “{{field}}”.',
    fieldInvalid: '“{{field}}” no es válido.',
  },
} as const;
