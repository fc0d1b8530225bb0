import { type SampleCourse, verse } from './course';

export const home: SampleCourse = {
  title: 'Faith at Home',
  description:
    'Three small habits for busy households: a question at the table, an honest apology and a blessing at bedtime. For parents, grandparents and anyone who shares a kitchen.',
  topic: 'family',
  visibility: 'church',
  cover: 'cover-home.jpg',
  lessons: [
    {
      title: 'The time you already have',
      bodyHtml: `<p>Many of us have tried family devotions once. Someone cried, someone spilled the milk, and the book went back on the shelf. It may help to know that Moses asked for something different.</p>
${verse('Deuteronomy 6:7', 'You shall teach them diligently to your children, and shall talk of them when you sit in your house, and when you walk by the way, and when you lie down, and when you rise up.')}
<p>Meals, journeys, bedtime and breakfast. None of these is an extra appointment. Faith is passed on the way an accent is, by being overheard.</p>
<h2>One question at the table</h2>
<p>Light a candle and ask, “What was the best part of today, and what was the hardest?” Adults answer too, truthfully. Then one person gathers it up in a sentence: “Thank you for the goal, and please help with the spelling test.” The youngest blows the candle out.</p>
<p>It takes four minutes. Aim for twice this week. If a child asks something you cannot answer, “I wonder about that too” is a faithful reply.</p>`,
    },
    {
      title: 'Saying sorry first',
      bodyHtml: `<p>The people you live with already know that you are not perfect. What they are waiting to learn is what a Christian does next.</p>
${verse('Ephesians 4:32', 'And be kind to one another, tender hearted, forgiving each other, just as God also in Christ forgave you.')}
<h2>A whole apology</h2>
<ol><li><strong>Name it.</strong> “I shouted at you about the shoes.”</li><li><strong>See what it did.</strong> “That must have been frightening.”</li><li><strong>Stop before the word “but”.</strong> The shoes can be discussed tomorrow.</li><li><strong>Ask, and wait.</strong> “Will you forgive me?” They may need a while.</li></ol>
<p>A parent who apologises loses no authority. The child learns that there is Someone above you both, and that owning up is survivable.</p>
<p>Forgiving never means staying in danger. If you are afraid of someone at home, please tell a person you trust today.</p>`,
    },
    {
      title: 'A blessing at bedtime',
      file: 'bedtime-blessing.m4a',
      durationSec: 41,
      bodyHtml: `<p>Listen once, then say it in your own voice tonight, most of all if the day went badly.</p>
<p><em>God made you. God knows you. God loves you, and so do we. Nothing you did today can change that.</em></p>
${verse('2 Corinthians 13:14', 'The grace of the Lord Jesus Christ, God’s love, and the fellowship of the Holy Spirit be with you all. Amen.')}`,
    },
  ],
};
