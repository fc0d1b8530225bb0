import { type SampleCourse, verse } from './course';

export const foundations: SampleCourse = {
  title: 'Foundations of Faith',
  description:
    'Five short lessons on grace, prayer, Scripture and life together. Start here if you are new to following Jesus, or coming back after a long time away.',
  topic: 'foundations',
  visibility: 'public',
  cover: 'cover-foundations.jpg',
  lessons: [
    {
      title: 'Saved by grace',
      bodyHtml: `<p>Jesus once told a story about a young man who took his inheritance early, spent all of it, and ended up envying the pigs he was paid to feed. On the long walk home he rehearsed a speech. He would not ask to be a son again. He would ask for a job, and work off what he could.</p>
<p>He never got to the end of it.</p>
<img src="cover-home.jpg" alt="A house at dusk, with its door open and its lights on" width="1600" height="900">
${verse('Luke 15:20', 'But while he was still far off, his father saw him and was moved with compassion, and ran, fell on his neck, and kissed him.')}
<h2>The speech we all rehearse</h2>
<p>Most of us come to God with an offer. I will sort myself out first. I will be better this time. It sounds humble, but it keeps us on the payroll, and an employee can always be let go.</p>
<p>Grace is God’s refusal to take the deal. The wrong we have done is real, and it was costly: Jesus carried it to the cross. That is exactly why there is nothing left for you to pay.</p>
${verse('Ephesians 2:8–9', 'For by grace you have been saved through faith, and that not of yourselves; it is the gift of God, not of works, that no one would boast.')}
<table><tr><th>The son asked for</th><th>The father gave</th></tr><tr><td>A servant’s job</td><td>The best robe and a ring</td></tr><tr><td>Enough bread</td><td>A feast</td></tr></table>
<h2>Then what is faith?</h2>
<p>Faith is letting yourself be embraced. It can be shaky and full of questions, because what holds you is the strength of his arms. Change does follow, often slowly. But the son washes because he is home. He is not home because he washed.</p>
<h2>This week</h2>
<ul><li>Read the whole story in Luke 15:11–32. There are two sons. Which one sounds like you?</li><li>Finish this sentence honestly: “God would be pleased with me if only I…” Then read the second quotation again.</li></ul>`,
    },
    {
      title: 'Learning to pray',
      file: 'learning-to-pray.mp4',
      handouts: { 'An evening plan': 'evening-plan.pdf' },
      durationSec: 104,
      bodyHtml: `<p>You do not need the right words, only a few honest minutes. Pray along with the five movements of the prayer that Jesus taught: <strong>arrive, yield, ask, release, trust.</strong></p>
${verse('Matthew 6:9', 'Our Father in heaven, may your name be kept holy.')}
<p>This week, choose one time and one chair, and come back to them each day. When your mind wanders, pray about wherever it went.</p>`,
    },
    {
      title: 'Reading the Bible',
      file: 'reading-slowly.mp3',
      durationSec: 60,
      bodyHtml: `<p>The Bible is a library, and nobody reads a library from the left-hand shelf. Begin with Mark, the shortest account of Jesus, and take one scene a day. The recording reads Mark 4:37–39 with you.</p>
${verse('Psalm 119:105', 'Your word is a lamp to my feet, and a light for my path.')}
<p>An oil lamp lit about one stride of the road. Expect that much from a morning’s reading: enough for the next step.</p>
<h2>Three questions for any passage</h2>
<ol><li><strong>What do I notice?</strong> Mark mentions a cushion. Someone remembered how soundly Jesus slept.</li><li><strong>What does it show about God?</strong> The disciples take his calm for not caring, and they are wrong.</li><li><strong>What will I say or do in reply?</strong> Perhaps just their own blunt prayer: don’t you care?</li></ol>
<p>When something puzzles you, pencil a question mark beside it and bring it to your group.</p>`,
    },
    {
      title: 'Life together',
      file: 'four-habits.jpg',
      bodyHtml: `<p>Lift one coal out of a fire and it greys in minutes. Nothing is wrong with the coal. It was never meant to burn alone.</p>
${verse('Acts 2:42', 'They continued steadfastly in the apostles’ teaching and fellowship, in the breaking of bread, and prayer.')}
<p>The first Christians had no buildings and no programme. They had these four habits, and each other. They also had quarrels, which is why so much of the New Testament is about patience. Sooner or later someone at church will disappoint you, and that is usually where learning to love begins.</p>
<p><strong>This week:</strong> which of the four is thinnest in your life? Stay ten minutes longer on Sunday and learn one person’s name.</p>`,
    },
    {
      title: 'Your next step',
      file: 'next-step.pdf',
      bodyHtml: `<p>Big resolutions rarely survive a tiring week. Here are seven days of readings and a plan small enough to keep. Show it to one person who will ask you about it.</p>
${verse('John 15:5', 'I am the vine. You are the branches.')}`,
    },
  ],
};
