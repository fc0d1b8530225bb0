import type { SampleCourse } from './course';

export const prayer: SampleCourse = {
  title: 'Aprender a orar',
  description: 'Dos pasos sencillos para hablar con Dios cada día, aunque no sepas por dónde empezar.',
  topic: 'foundations',
  language: 'es',
  visibility: 'public',
  lessons: [
    {
      title: 'Empieza diciendo “Padre”',
      bodyHtml: `<p>Los discípulos habían oído oraciones toda su vida, y aun así le pidieron a Jesús que les enseñara a orar. Lee su respuesta en Lucas 11:1-4.</p>
<p>La primera palabra lo cambia todo. No le hablas a un desconocido al que hay que convencer, sino a un Padre que ya sabe lo que necesitas. No hacen falta palabras elegantes.</p>
<p>Hoy busca cinco minutos a solas. Di esa oración despacio, y después de cada frase agrega algo tuyo.</p>`,
    },
    {
      title: 'Cuando llega la preocupación',
      bodyHtml: `<p>Pablo escribió Filipenses 4:6-7 desde la cárcel. No promete que todo saldrá como queremos, sino que la paz de Dios nos cuidará mientras tanto.</p>
<ol><li><strong>Nombra lo que te preocupa</strong>, tal como es.</li><li><strong>Pide algo concreto.</strong></li><li><strong>Da gracias</strong> por algo que Dios ya hizo.</li></ol>
<p>Esta semana, cada vez que vuelva la misma preocupación, tómala como una invitación a orar otra vez.</p>`,
    },
  ],
};
