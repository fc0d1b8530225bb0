export const handouts = {
  title: 'Materiales',
  add: 'Agregar material',
  addHelp: 'Hasta {{max}} archivos para abrir, guardar o compartir',
  rename: 'Cambiar nombre del material',
  name: 'Nombre',
  tapToRename: 'Cambiar nombre',
  remove: 'Quitar {{name}}',
  open: 'Material: {{name}}',
  share: 'Guardar o compartir',
} as const;
