import { longText } from './learner';
import { REFLECTION, TEST } from './questions';

const times = (count, part) => Array.from({ length: count }, (_, index) => part(index + 1)).join('');

/** Ruth is enrolled in a course whose first lesson has all that can run over the foot of a page. */
export async function startPrinting(world) {
  const church = await world.church();
  const bodyHtml = `<img src="/api/media/${await church.admin.upload('image.png')}" alt="A lamp">${longText(12)}
    <ol>${times(40, (number) => `<li>Step ${number}.</li>`)}</ol>
    <table>${times(30, (number) => `<tr><td>Week ${number}.</td><td>Mark ${number}</td></tr>`)}</table>
    <p>${times(700, (number) => `Word ${number}. `)}</p>`;
  const lessons = [
    { ...REFLECTION, bodyHtml, leaderNotes: 'Go first.' },
    { ...TEST, file: 'image.png' },
  ];
  const [course, ruth] = [await church.course({ lessons }), await church.member()];
  await ruth.enroll(course);
  return { church, ruth, course, lesson: course.lessons[0] };
}
