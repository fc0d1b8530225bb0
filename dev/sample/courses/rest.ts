import { type SampleCourse, verse } from './course';

export const rest: SampleCourse = {
  title: 'Learning to Rest',
  description: 'Two lessons for people who answer “How are you?” with “Busy.”',
  topic: 'other',
  visibility: 'church',
  cover: 'cover-rest.jpg',
  lessons: [
    {
      title: 'Permission to stop',
      bodyHtml: `<p>The command to rest was first given to people who had just been slaves. In Egypt their worth was counted in bricks, and there was no day on which the count stopped. Now, once a week, they were to make nothing at all, and find that they were still fed and still loved.</p>
${verse('Mark 2:27', 'The Sabbath was made for man, not man for the Sabbath.')}
<p>We tell ourselves that we will rest when the work is finished. It never is. Sabbath means stopping anyway, with the inbox full and the ironing in a heap, because the world is being held together by someone else.</p>
<p>Expect it to feel uncomfortable at first. When the noise drops, we hear what it was covering. That is no sign that you are doing it badly.</p>
<p><strong>Ask yourself:</strong> what am I afraid would happen if I stopped? Tell God the answer.</p>`,
    },
    {
      title: 'One unhurried afternoon',
      bodyHtml: `${verse('Matthew 11:28', 'Come to me, all you who labor and are heavily burdened, and I will give you rest.')}
<p>If a whole day is out of reach, begin with four hours. Put them in the diary as you would a visit from a friend.</p>
<ol><li><strong>Prepare.</strong> Write down everything unfinished, and put the list in a drawer with your phone.</li><li><strong>Mark the start.</strong> A psalm, a candle or a pot of tea will do.</li><li><strong>Enjoy something.</strong> If you work with your head, use your hands. If you work on your feet, lie down.</li><li><strong>End with thanks.</strong> Name three things that you did not earn.</li></ol>
<p>Carers, single parents and people on shifts cannot do this without help. If that is you, please ask. If it is not, your part may be to give someone else their four hours.</p>`,
    },
  ],
};
