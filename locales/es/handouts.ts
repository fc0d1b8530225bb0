export const handouts = {
  title: 'Materiales',
  add: 'Agregar material',
  addHelp: 'Hasta {{max}} archivos para abrir, guardar o compartir',
  count_one: '1 material',
  count_other: '{{count}} materiales',
  rename: 'Cambiar nombre del material',
  name: 'Nombre',
  tapToRename: 'Cambiar nombre',
  remove: 'Quitar {{name}}',
  open: 'Material: {{name}}',
  share: 'Guardar o compartir',
} as const;
