import { writeFile } from 'node:fs/promises';
import { fromMenu, openLesson } from '../support/answering';
import { startPrinting } from '../support/booklets';
import { button, expect, openAs, test, text } from '../support/browser';
import { receiveFile } from '../support/exports';
import { readPdf } from '../support/pdf';
import { lessonText } from '../support/player';
import { answer } from '../support/questions';

async function textOf(context, bytes) {
  await writeFile(test.info().outputPath('printed.pdf'), bytes);
  return (await readPdf(context, bytes)).pages.map((page) => page.text);
}

function expectWholeLesson(pages) {
  for (const [word, count] of Object.entries({ Part: 12, Step: 40, Week: 30, Word: 700 })) {
    const numbers = [...pages.join(' ').matchAll(new RegExp(`${word}\\s+(\\d+)\\.`, 'g'))].map(([, number]) =>
      Number(number),
    );
    expect(numbers).toEqual(Array.from({ length: count }, (_, index) => index + 1));
  }
  expect(pages.join(' ')).toContain('How did you come to know Jesus?');
  expect(pages.filter((page) => !page.trim())).toEqual([]);
  expect(pages.length).toBeLessThan(11);
}

test('a course’s booklet has every word once, and neither the key nor the notes for leaders', async ({
  page,
  context,
  world,
}) => {
  const { church, course } = await startPrinting(world);
  await openAs(page, church.admin, `/course/${course.id}`);
  const { name, bytes } = await receiveFile(page, () => button(page, 'Print the course').click());
  const pages = await textOf(context, bytes);
  expect(name).toBe('Foundations of Faith - Booklet.pdf');
  expectWholeLesson(pages);
  expect(pages.join()).toContain('How many adults stay in the room?');
  expect(pages.join()).not.toMatch(/Nobody is ever alone|Go first/);
});

test('the browser’s own Print gives the lesson, with no blank page', async ({ page, context, world }) => {
  const { ruth, lesson } = await startPrinting(world);
  await openLesson(page, ruth, lesson);
  await expect(lessonText(page).getByText('A gift first')).toBeVisible();
  expectWholeLesson(await textOf(context, await page.pdf({ format: 'A4' })));
});

test('a note from the lesson’s menu is found in My notes, and shared as a PDF', async ({
  page,
  context,
  world,
}) => {
  const { ruth, lesson } = await startPrinting(world);
  await answer(ruth, lesson, 'At a <summer> camp', { shared: true });
  await openLesson(page, ruth, lesson);
  await fromMenu(page, /My note/);
  await page.getByLabel('Your note on this lesson').fill('Ring Gran');
  await expect(text(page, 'Saved')).toBeVisible();
  await page.goto('/profile');
  await button(page, /My notes/).click();
  const { bytes } = await receiveFile(page, () => button(page, 'Share as a PDF').click());
  expect((await textOf(context, bytes)).join()).toMatch(/Ring Gran.*know Jesus\? At a <summer> camp/);

  await button(page, 'Stop sharing').click();
  await expect(text(page, 'Only you can read this')).toHaveCount(2);
  await page.getByRole('searchbox').fill('gran');
  await expect(text(page, 'At a <summer> camp')).toBeHidden();
  await button(page, 'Open in its lesson: My note').click();
  await expect(page.getByLabel('Your note on this lesson')).toHaveValue('Ring Gran');
});
