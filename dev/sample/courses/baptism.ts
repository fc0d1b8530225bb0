import { type SampleCourse, verse } from './course';

export const baptism: SampleCourse = {
  title: 'Preparing for Baptism',
  description:
    'What the water means, how to tell your story, and what will happen on the day. Taking the course commits you to nothing.',
  topic: 'baptism',
  visibility: 'public',
  cover: 'cover-baptism.jpg',
  lessons: [
    {
      title: 'Why water?',
      bodyHtml: `<p>Jesus could have asked his followers to sign something. Instead he asked them to get wet, in public, with someone else’s arm behind their back. He knows that we have bodies, and that on a doubtful day we need something that <em>happened</em>.</p>
${verse('Romans 6:4', 'We were buried therefore with him through baptism into death, that just as Christ was raised from the dead through the glory of the Father, so we also might walk in newness of life.')}
<h2>Three pictures in one</h2>
<ul><li><strong>A bath.</strong> What you are ashamed of is washed away, including the part you have told nobody.</li><li><strong>A burial.</strong> The life you ran on your own terms is over, and you are raised to share his.</li><li><strong>A birth.</strong> You come up into a family, and they are standing there with a towel.</li></ul>
<h2>Am I ready?</h2>
<p>In the book of Acts, people are often baptised on the day they first believe. They could not have known much. Baptism is the front door, so the question is simply whether you trust Jesus and want to come in.</p>
<p>Churches differ about the baptism of children. If you were baptised as a baby, talk with one of us before you decide anything. We would love to hear that part of your story.</p>`,
    },
    {
      title: 'Telling your story',
      file: 'your-story.jpg',
      bodyHtml: `<p>A man whom Jesus had healed was once cross-examined by scholars. He could not answer their questions, so he told them what he knew.</p>
${verse('John 9:25', 'One thing I do know: that though I was blind, now I see.')}
<p>That is all a testimony is: before, the turn, and now. Yours need not be dramatic. “I cannot remember not being loved by God, and now I want to say so myself” is a wonderful story.</p>
<p>Write your three sentences in the words you would use at a bus stop. Leave out anything you would rather keep private, and anything that is someone else’s to tell. Then read them aloud to a friend.</p>`,
    },
    {
      title: 'On the day, and the day after',
      bodyHtml: `<p>Bring dark clothes to be baptised in, a full change, and a bag for the wet things. Invite more people than feels comfortable. Friends who would never come to a service will often come for you.</p>
<h2>What will happen</h2>
<ol><li>You tell your story, or a friend reads it for you.</li><li>We ask whether you turn from sin, trust Jesus and mean to follow him.</li><li>Two of us lower you under the water for about a second. If that is hard for your body or frightening for you, we pour the water instead.</li><li>Everyone sings, too loudly.</li></ol>
<h2>Monday</h2>
<p>You may feel wonderful, or rather flat. Jesus went straight from the river to the wilderness, and the first thing questioned there was what he had just been told.</p>
${verse('Mark 1:11', 'You are my beloved Son, in whom I am well pleased.')}
<p>He heard those words before he had preached a sermon or healed anyone. Write the date of your baptism inside your Bible. Feelings will come and go, and the date will stay where it is.</p>`,
    },
  ],
};
