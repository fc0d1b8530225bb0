import { type SampleCourse, verse } from './course';

export const leading: SampleCourse = {
  title: 'Leading a Small Group',
  description:
    'You need a kettle, three good questions and a habit of noticing who is missing. For new group leaders, and those who suspect they are about to be asked.',
  topic: 'leadership',
  visibility: 'church',
  cover: 'cover-leading.jpg',
  lessons: [
    {
      title: 'A host before a teacher',
      bodyHtml: `<p>Think of someone who helped your faith grow. You probably cannot recall five things they taught you. You remember that they were glad when you came in.</p>
${verse('1 Thessalonians 2:8', 'We were well pleased to impart to you not the Good News of God only, but also our own souls, because you had become very dear to us.')}
<p>A teacher walks in thinking, “What will I say?” A host thinks, “Who is coming, and what sort of day have they had?” Prepare the passage, by all means. Then spend as long again praying through the names.</p>
<h2>Three promises for the first night</h2>
<ul><li><strong>Nobody is put on the spot</strong> to read, pray or answer.</li><li><strong>What is said here stays here</strong>, unless someone is at risk of harm. Then you will get help, and say so.</li><li><strong>We finish on time.</strong> Somebody is paying a babysitter.</li></ul>
<p>A group is rarely more honest than its leader. Go first, with something small and true.</p>`,
    },
    {
      title: 'Planning an evening',
      file: 'evening-plan.pdf',
      bodyHtml: `<p>A plan frees you to listen. Keep this one beside you, and try to speak for less than a quarter of the time.</p>
${verse('James 1:19', 'Let every man be swift to hear, slow to speak, and slow to anger.')}`,
    },
    {
      title: 'The empty chair',
      bodyHtml: `<p>People seldom decide to leave a group. They miss a week with a cold and another for work, and by the third it feels awkward to come back. What they conclude depends on whether anyone noticed.</p>
${verse('Luke 15:4', 'Which of you men, if you had one hundred sheep and lost one of them, wouldn’t leave the ninety-nine in the wilderness and go after the one that was lost, until he found it?')}
<p>The shepherd knew that one was missing because he had counted. Keeping track can be a form of love, so long as the number leads you to a person.</p>
<h2>After two quiet weeks</h2>
<ol><li><strong>Ask about them.</strong> “I was thinking of you. How is your mum?” opens a door. “You are behind on the course” closes one.</li><li><strong>Offer one easy thing:</strong> a walk, a lift, a meal left on the step.</li><li><strong>Make a short note</strong>, so that they are neither rung three times nor forgotten. Write only what you could read aloud to them.</li><li><strong>Accept a no.</strong> Leave them sure of a welcome.</li></ol>
<p>Whose name came to mind as you read? Send the message now.</p>`,
    },
  ],
};
