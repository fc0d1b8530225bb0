import { button, expect, openAs, tab, test } from '../support/browser';
import { lessonText, titleField } from '../support/editor';
import { startGroups } from '../support/groups';
import { TEST } from '../support/questions';

const DESK = { width: 1280, height: 800 };
const UPRIGHT = { width: 744, height: 1133 };

const sheet = (page) => page.getByRole('dialog');
const prompt = (page) => page.getByRole('textbox', { name: 'Question', exact: true });

/** The rail comes and goes at once, whatever is open, so it shows when the app has seen the new size. */
async function turn(page, size) {
  await page.setViewportSize(size);
  const rails = page.getByRole('tablist', { name: 'Main', includeHidden: true });
  await expect.poll(async () => (await rails.count()) > 0).toBe(size === DESK);
}

async function editQuestions(page, world) {
  const church = await world.church();
  const { id, lessons } = await church.course({ lessons: [TEST] });
  await page.setViewportSize(DESK);
  await openAs(page, church.admin, `/editor/${id}/lesson/${lessons[0].id}`);
  await titleField(page).fill('Keeping children safe');
  await button(page, 'Test, 3 questions').click();
}

test('no sheet is built anew when a tablet turns, either way', async ({ page, world }) => {
  const { admin, foundations } = await startGroups(world);
  const editor = `/editor/${foundations.id}`;
  for (const [path, from, ...presses] of [
    [editor, DESK, button(page, /^Everyone/)],
    [editor, DESK, button(page, /^Options for/).first()],
    [editor, UPRIGHT, tab(page, 'Visibility'), button(page, /^Everyone/)],
    ['/lead/settings', UPRIGHT, button(page, 'Change name and city')],
    ['/lead/members', DESK, button(page, 'Mark followed up')],
  ]) {
    await page.setViewportSize(from);
    await openAs(page, admin, path);
    for (const control of presses) await control.click();
    const opened = await sheet(page).elementHandle();
    await turn(page, from === DESK ? UPRIGHT : DESK);
    await turn(page, from);
    expect(await opened.evaluate((element) => element.isConnected), path).toBe(true);
  }
});

test('the course editor takes the new layout once its sheet has closed, and keeps the caret', async ({
  page,
  world,
}) => {
  const { admin, foundations } = await startGroups(world);
  await page.setViewportSize(DESK);
  await openAs(page, admin, `/editor/${foundations.id}`);
  await button(page, /^Everyone/).click();
  await turn(page, UPRIGHT);
  await button(page, 'Close').click();
  await expect(tab(page, 'Visibility')).toBeVisible();

  await turn(page, DESK);
  await titleField(page).fill('First');
  await turn(page, UPRIGHT);
  await page.keyboard.type(' steps');
  await expect(titleField(page)).toHaveValue('First steps');
});

test('at a desk a question is written beside the list and the rail, and outlasts turning', async ({
  page,
  world,
}) => {
  await editQuestions(page, world);
  await button(page, /How many adults/).click();
  await page.getByLabel('Option 1', { exact: true }).fill('Just one');
  await prompt(page).fill('How many grown-ups?');
  const [row, field] = [
    await button(page, /How many grown-ups/).boundingBox(),
    await prompt(page).boundingBox(),
  ];
  expect(field.x).toBeGreaterThan(row.x + row.width);

  await page.getByRole('radio', { name: 'Written answer' }).click();
  await turn(page, UPRIGHT);
  await expect(prompt(page)).toHaveValue('How many grown-ups?');
  await page.getByRole('radio', { name: 'Multiple choice' }).click();
  await expect(page.getByLabel('Option 1', { exact: true })).toHaveValue('Just one');
  await button(page, 'Paste a list').click();
  await page.getByRole('textbox').last().fill('1. Who?');
  await turn(page, DESK);
  await button(page, 'Add 1 question').click();

  const address = page.url();
  await tab(sheet(page), 'Home').click();
  await expect(page).toHaveURL('/');
  await page.goto(address);
  await expect(titleField(page)).toHaveValue('Keeping children safe');
  await expect(button(page, 'Test, 4 questions')).toBeVisible();
});

test('at a desk the tools are one row, with the rarer ones behind More', async ({ page, world }) => {
  await editQuestions(page, world);
  await button(page, 'Done').click();
  const tools = page.getByRole('group', { name: 'Formatting' });
  for (const width of [768, 960, 1180, 1280, 1600]) {
    await page.setViewportSize({ width, height: 800 });
    for (const tool of [tools.getByRole('button').first(), tools.getByRole('button').last()])
      await expect(tool).toBeInViewport({ ratio: 1 });
    expect((await tools.boundingBox()).height, `${width} wide`).toBeLessThan(2 * 44);
  }
  await page.setViewportSize(DESK);
  await lessonText(page).click();
  await button(page, 'More tools').click();
  await button(page, 'Underline').click();
  await page.keyboard.type('Always');
  await expect(lessonText(page).locator('u')).toHaveText('Always');
});
