import { type SampleCourse, verse } from './course';

export const story: SampleCourse = {
  title: 'The Story of the Bible',
  description:
    'Many books, one plot. Walk from the garden to the city in four lessons, and know where you are whichever page you open.',
  topic: 'theology',
  visibility: 'public',
  cover: 'cover-story.jpg',
  lessons: [
    {
      title: 'One story in six scenes',
      file: 'one-story.mp4',
      durationSec: 60,
      bodyHtml: `<p>A jigsaw is easier once you have seen the lid. Here is the lid: <strong>a good world, a broken trust, a promise, a rescuer, a people, all things new.</strong></p>
<p>Afterwards, try telling it to someone in a minute. Which scene did you find hardest to explain?</p>`,
    },
    {
      title: 'A garden and a promise',
      bodyHtml: `<p>The Bible’s first word about the world is that it is good. Bodies, work, food and friendship were all God’s idea. Evil arrives later, as an intruder, which is why it still feels wrong to us however used to it we get.</p>
<p>It enters through a suspicion: perhaps God is holding out on us. The man and the woman take what was not given, and at once they are hiding and blaming. Listen to the first thing God says to them.</p>
${verse('Genesis 3:9', 'Where are you?')}
<p>The rest of the Bible is that search. It begins in the least promising way, with an elderly, childless couple named Abram and Sarai.</p>
${verse('Genesis 12:3', 'All the families of the earth will be blessed through you.')}
<p>Their family becomes Israel. God frees them from slavery, teaches them how to live, gives them kings, and goes with them even into exile. When you are lost in the Old Testament, ask one question: <em>what is threatening the promise here, and how does God keep it?</em></p>`,
    },
    {
      title: 'The author steps in',
      bodyHtml: `<p>The Old Testament ends with its hopes still open. There has been no king good enough, and no sacrifice that did not need repeating. Then, in an occupied province, a baby is laid in a feeding trough.</p>
${verse('John 1:14', 'The Word became flesh and lived among us.')}
<p>Watch how Jesus retraces his people’s steps. He comes up out of Egypt, passes through the water, is tested in the wilderness, and teaches from a mountain. Where they gave way, he holds. He eats with the people everyone else avoids, and wherever he goes, the world starts working as it was meant to.</p>
<p>The cross looks like the end of all that. It turns out to be the point: he takes our estrangement on himself, and exhausts it. On Sunday morning Mary meets him alive and mistakes him for the gardener. It is a very good mistake. The story has come back to a garden, and is starting again.</p>
<p><strong>Read Luke 24:13–35.</strong> When do the two travellers finally recognise him?</p>`,
    },
    {
      title: 'Where we come in',
      bodyHtml: `<p>The book of Acts stops without an ending. Paul is in a rented house in Rome, talking about Jesus to anyone who calls. It reads as if the writer expected more chapters, and your church is one of them.</p>
<p>We have been shown the last page, though. It does not picture souls escaping to the clouds. A city comes down, and God moves in.</p>
${verse('Revelation 21:4', 'He will wipe away every tear from their eyes. Death will be no more; neither will there be mourning, nor crying, nor pain any more.')}
<h2>Living in the fifth scene</h2>
<ul><li><strong>We can be honest.</strong> The end has not come, so Christians still fall ill, fail and grieve.</li><li><strong>We can be hopeful.</strong> The outcome does not rest on us.</li><li><strong>We can be useful.</strong> Every reconciled quarrel and every fair wage is a small preview.</li></ul>
<p>What is one thing on your street that will not be there when all is made new? What could you do about it this month?</p>`,
    },
  ],
};
