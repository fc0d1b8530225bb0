import { readFile } from 'node:fs/promises';
import {
  cell,
  heading,
  item,
  noteMark,
  paragraph,
  picture,
  run,
  styled,
  table,
  wordDocument,
} from '../../bench/wordDocuments';
import { koreanPdf } from './madeMedia';
import { formWith } from './world';

export const drawing = () => readFile(new URL('../../dev/sample/media/cover-psalms.jpg', import.meta.url));

/** For a browser's file dialog. */
export const fileNamed = (name, bytes) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(bytes),
});

const PLAN = [
  ['Day', 'Morning', 'Midday', 'Evening', 'Memory verse', 'Done'],
  ['Monday', 'Psalm 5', 'Matthew 6', 'Psalm 4', 'Philippians 4:6', ''],
  ['Tuesday', '', 'Luke 11', 'Psalm 91', 'Colossians 4:2', ''],
];

export async function studyGuide() {
  const blocks = [
    heading(0, 'Learning to Pray'),
    paragraph(run('Three weeks with the Psalms.')),
    heading(1, 'Week 1: The Lord is my shepherd'),
    paragraph(picture(0, 'A shepherd with his sheep')),
    heading(2, 'Reading plan'),
    table(PLAN.map((row) => row.map((words) => cell(words)))),
    heading(1, 'Week 2: Teach us to pray'),
    item(1, 0, 'God hears'),
    paragraph(run('He is nearer than we think.') + noteMark(0)),
    item(1, 0, 'God answers'),
    heading(1, 'Week 3: Praying for others'),
    styled('Cita', 'Pray for one another.'),
  ];
  return fileNamed(
    'Prayer guide.docx',
    wordDocument(blocks, { notes: ['Acts 17:27'], pictures: [await drawing()] }),
  );
}

/** A lesson with a picture, a wide table, every kind of list and heading, and two handouts. */
export async function richLesson(author) {
  const upload = async (bytes) => (await author.post('/media', formWith(bytes, 'file'))).key;
  const rows = PLAN.map(
    (row, index) =>
      `<tr>${row.map((words) => (index ? `<td>${words}</td>` : `<th>${words}</th>`)).join('')}</tr>`,
  );
  return {
    title: 'The Lord is my shepherd',
    bodyHtml: `<img src="/api/media/${await upload(await drawing())}" alt="A shepherd with his sheep" width="1600" height="900">
      <h2>Reading plan</h2><table>${rows.join('')}</table>
      <h3>Outline</h3><h4>God hears</h4><ol type="I" start="2"><li>Meet on <s>Monday</s> Tuesday<ol type="a"><li>God is ______</li></ol></li></ol>
      <ul><li>الرب راعي</li></ul><blockquote><p>יהוה רעי לא אחסר</p></blockquote>
      ${Array.from({ length: 40 }, (_, index) => `<p>Thought ${index + 1}. He leads me beside still waters.</p>`).join('')}`,
    handouts: [
      { key: await upload(koreanPdf()), name: 'Study notes' },
      { key: await author.upload('audio-4s.mp3'), name: 'Sunday’s sermon' },
    ],
  };
}
