export const onboarding = {
  title: 'Te damos la bienvenida',
  intro: 'Dinos tu nombre y dónde te congregas.',
  introInvited: 'Dinos tu nombre y luego abre tu invitación.',
  name: 'Tu nombre',
  nameHint: 'Aparecerá en tus certificados, así que escríbelo como quieres verlo impreso.',
  signedInAs: 'Sesión iniciada como {{email}}',
  signedIn: 'Sesión iniciada sin correo',
  continue: 'Continuar',
  skip: 'Omitir',
  skipHelp: 'Puedes aprender por tu cuenta y unirte a una iglesia después.',
} as const;
