import { questionsFromList } from '@pathlamp/domain/questions/pastedList';
import { type SampleCourse, verse } from './course';

export const safety: SampleCourse = {
  title: 'Keeping Children Safe',
  description: 'For everyone who helps with children or young people. It ends with a short test.',
  topic: 'leadership',
  visibility: 'church',
  lessons: [
    {
      title: 'Three habits of a safe room',
      bodyHtml: `<p>Children should be safer with us than anywhere else. Good intentions don’t make that true. Habits do, when everyone keeps them every week.</p>
${verse('Mark 10:14', 'Allow the little children to come to me! Don’t forbid them, for God’s Kingdom belongs to such as these.')}
<ol><li><strong>Two adults, always.</strong> If your partner has to step out, fetch another helper first.</li><li><strong>Listen, and promise no secrecy.</strong> If a child tells you something worrying, stay calm and write down their own words.</li><li><strong>Pass it on the same day.</strong> Tell the safeguarding lead. If a child is in danger now, call the police first.</li></ol>`,
      passMark: 100,
      questions: questionsFromList(`1. How many adults stay in the room?
a) One, if the door is open
b) At least two *
2. A child asks you to keep a secret. What do you say?
a) “I promise.”
b) “I may need to tell someone who can help.” *
c) “Tell your parents instead.”
3. Whom do you tell of a worry?
a) The safeguarding lead *
b) Your small group, so that they can pray
c) The police, if a child is in danger now *`),
    },
  ],
};
