export const permissions = {
  errors: {
    enrollFirst: 'Inscríbete en este curso para abrir sus lecciones.',
    leftChurch: 'Ya no eres miembro de la iglesia de este curso.',
    editorsOnly: 'Solo los líderes de este curso pueden cambiarlo.',
    leadersOnly: 'Solo los líderes de esta iglesia pueden hacer eso.',
    adminsOnly: 'Solo los administradores de esta iglesia pueden hacer eso.',
    whichChurch: 'Perteneces a varias iglesias. Indica cuál con “churchId”.',
  },
} as const;
