import { type SampleCourse, verse } from './course';

export const generosity: SampleCourse = {
  title: 'Money and Generosity',
  description: 'An unembarrassed look at earning, spending and giving.',
  topic: 'other',
  visibility: 'draft',
  lessons: [
    {
      title: 'Where the heart goes',
      bodyHtml: `${verse('Matthew 6:21', 'For where your treasure is, there your heart will be also.')}
<p>We expect Jesus to say that money follows the heart. He says it the other way round. Put something into a person or a place, and you will find that you have begun to care about them.</p>
<p>Read last month’s bank statement as if it were a stranger’s diary. What does this person love? What would you like them to love a year from now?</p>`,
    },
  ],
};
