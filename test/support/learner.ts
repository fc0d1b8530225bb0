const PRAYER = `<p>Prayer begins with being known. You do not need the right words, only a few honest minutes.</p>
<blockquote><p>“Lord, teach us to pray.”</p><cite>Luke 11:1</cite></blockquote>
<p>This week, choose one time and one place, and come back to it each day.</p>`;

export function longText(paragraphs) {
  const paragraph = (index) =>
    `<p>Part ${index + 1}. Grace is a gift before it is a task. We do not climb up to God; he comes down to us, and the life that follows is our thanks.</p>`;
  return `<h2>A gift first</h2>${Array.from({ length: paragraphs }, (_, index) => paragraph(index)).join('')}`;
}

/** Ruth has finished one course, is in the middle of a second with every kind of lesson, and has a third ahead. */
export async function startLearner(world) {
  const church = await world.church();
  const foundations = await church.course({
    description: 'Five short lessons on grace, Scripture, prayer and life together in the church.',
    lessons: [
      { title: 'Saved by grace', bodyHtml: longText(40) },
      { title: 'Reading the Bible', file: 'audio-4s.mp3', durationSec: 4 },
      { title: 'Learning to pray', file: 'video-100s.mp4', durationSec: 100, bodyHtml: PRAYER },
      { title: 'Life together', file: 'image.png' },
      { title: 'Your next step', file: 'forty-pages.pdf' },
    ],
  });
  const family = await church.course({ title: 'Faith at Home', topic: 'family' });
  await church.course({ title: 'Preparing for Baptism', topic: 'baptism', lessons: 4 });

  const ruth = await church.member();
  for (const course of [family, foundations]) {
    await ruth.enroll(course);
    for (const lesson of course.lessons.slice(0, 2)) await ruth.complete(lesson);
  }
  await ruth.stopAt(foundations.lessons[2], 42, { played: [[0, 42]] });
  return { church, ruth, foundations, family };
}
