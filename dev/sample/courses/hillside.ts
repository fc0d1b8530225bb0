import { type SampleCourse, verse } from './course';

export const psalms: SampleCourse = {
  title: 'Praying the Psalms',
  description:
    'Borrowed words for the days when you have none: a psalm for sorrow, one for fear and one for joy.',
  topic: 'foundations',
  visibility: 'public',
  cover: 'cover-psalms.jpg',
  lessons: [
    {
      title: 'When God seems far away',
      bodyHtml: `<p>More than a third of the psalms are complaints. God put them in his own songbook, so he is evidently not offended by them.</p>
${verse('Psalm 13:1', 'How long, Yahweh? Will you forget me forever? How long will you hide your face from me?')}
<p>Grumbling talks about God behind his back. Lament says the same thing to his face, and that makes it faith. Psalm 13 takes three steps in six verses.</p>
<ol><li><strong>Say what hurts</strong>, without tidying it.</li><li><strong>Ask for something.</strong> David asks for light in his eyes.</li><li><strong>Hold on to one true thing.</strong> Nothing has changed by verse 5, and still he says, “But I trust in your loving kindness.”</li></ol>
<p>Write six lines of your own. If you can only manage the first step today, stop there. Psalm 88 does.</p>`,
    },
    {
      title: 'When you are afraid',
      bodyHtml: `<p>Psalm 23 begins by talking <em>about</em> God: he leads, he restores. Then the path drops into a ravine, and the grammar changes.</p>
${verse('Psalm 23:4', 'Even though I walk through the valley of the shadow of death, I will fear no evil, for you are with me.')}
<p>“He” has become “you”. Many people find the same: the God they knew about in the meadow is the one they come to know in the dark. Being in the valley does not mean that you took a wrong turn. It lies on the way from one pasture to the next.</p>
<p>Next time you wake at three, breathe in on “I will fear no evil” and out on “for you are with me”. You need not feel it. Let the words do the walking.</p>`,
    },
    {
      title: 'When life is good',
      bodyHtml: `<p>Trouble reminds us to pray. Happiness often forgets to, so David gives himself a talking-to.</p>
${verse('Psalm 103:2', 'Praise Yahweh, my soul, and don’t forget all his benefits.')}
<p>Then he makes a list: forgiven, healed, rescued, crowned, satisfied. Thanks grows by being specific. “Thank you for everything” is over in a second, while “thank you for the rain on the roof after the beans went in” lets you enjoy the gift twice.</p>
<p>Each evening this week, write down three things, and allow no repeats. On the seventh day read all twenty-one aloud. You will have written a psalm.</p>`,
    },
  ],
};

export const work: SampleCourse = {
  title: 'Faith at Work',
  description: 'What Sunday has to do with Monday, whether you run a ward, a market stall or a home.',
  topic: 'leadership',
  visibility: 'public',
  cover: 'cover-work.jpg',
  lessons: [
    {
      title: 'Your work matters',
      bodyHtml: `<p>Jesus spent about three years preaching, and far longer in a builder’s workshop. He was not waiting for his real life to start.</p>
${verse('Colossians 3:23', 'And whatever you do, work heartily, as for the Lord and not for men.')}
<p>We pray for daily bread, and God answers through a farmer, a driver, a baker and someone who mends the oven. Most of his care for the world arrives in work clothes. So the first way to serve him in your job is to do it well, because there is a neighbour at the other end of it.</p>
<p><strong>Tomorrow:</strong> pick your dullest task and trace it to the person it finally helps. Pray for them while you do it.</p>`,
    },
    {
      title: 'When nobody is checking',
      bodyHtml: `<p>Few people set out to be dishonest. They round a figure up, let a colleague take the blame, or say “it’s on its way” about something not yet begun. Character is made in moments too small to feel like decisions.</p>
${verse('Luke 16:10', 'He who is faithful in a very little is faithful also in much.')}
<h2>Decide beforehand</h2>
<ul><li>Where am I most often pressed to bend the truth?</li><li>What exactly will I say next time? “I can’t sign that, but here is what I can do” is worth practising aloud.</li><li>Who will stand with me if it costs something?</li></ul>
<p>If others answer to you, add one more: is it safe to bring me bad news? People lie most to the leaders they fear.</p>`,
    },
  ],
};

export const grief: SampleCourse = {
  title: 'Walking with the Grieving',
  description: 'What to say, what to leave unsaid, and how to keep turning up after the funeral.',
  topic: 'family',
  visibility: 'public',
  cover: 'cover-grief.jpg',
  lessons: [
    {
      title: 'You do not need the words',
      bodyHtml: `<p>Job’s friends are remembered as the worst comforters in history, but their first week was perfect.</p>
${verse('Job 2:13', 'So they sat down with him on the ground seven days and seven nights, and no one spoke a word to him, for they saw that his grief was very great.')}
<p>It went wrong when they began to explain. We reach for reasons because another person’s pain is hard to sit beside. Any sentence that starts with “at least” is for our comfort more than theirs.</p>
<p>Try “I am so sorry” and “Tell me about her.” Use the name of the one who died. You will not be reminding them, for they have not forgotten. At his friend’s grave, minutes before raising him, Jesus wept.</p>`,
    },
    {
      title: 'The sixth week',
      bodyHtml: `<p>For a fortnight the house is full. Then the visitors go back to their lives, just as the numbness wears off. This is when a friend is most needed.</p>
${verse('Galatians 6:2', 'Bear one another’s burdens, and so fulfill the law of Christ.')}
<ul><li><strong>Offer something definite.</strong> “May I bring supper on Tuesday?” is easier to answer than “Let me know if you need anything.”</li><li><strong>Put the dates in your diary:</strong> the birthday, the anniversary, the first Christmas.</li><li><strong>Save them a seat.</strong> Walking into church alone may be the hardest part of the week.</li><li><strong>Know your limits.</strong> If they cannot eat or get up, or speak of not wanting to live, help them reach a doctor that day.</li></ul>
<p>Grief keeps no timetable. Who lost someone a year ago? Ring them.</p>`,
    },
  ],
};
