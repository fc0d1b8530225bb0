export const notices = {
  title: 'Aviso',
  from: 'De tus líderes',
  help: 'Todos en {{church}} lo ven en Inicio, hasta que un líder lo cambie o lo quite.',
  label: '¿Qué deben saber todos?',
  counter: '{{length}} de {{max}}',
  overtaken: 'Este se publicó después de que empezaste. Si publicas el tuyo, lo reemplaza.',
  post: 'Publicar aviso',
  posted: 'Aviso publicado',
  remove: 'Quitar aviso',
  removed: 'Se quitó el aviso',
  errors: { stale: 'Otra persona acaba de publicar un aviso. Lee primero el suyo.' },
} as const;
