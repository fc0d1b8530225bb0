import { button, consent, expect, openAs, tab, test, text } from '../support/browser';
import { lessonText, titleField } from '../support/editor';
import { PASSWORD } from '../support/world';

const MOST_TAB_STOPS = 60;
const radio = (page, name) => page.getByRole('radio', { name });

async function tabTo(control) {
  await expect(control).toBeEnabled();
  for (let stops = 0; !(await control.evaluate((element) => element.matches(':focus'))); stops++) {
    expect(stops, `Tab reaches ${control}`).toBeLessThan(MOST_TAB_STOPS);
    await control.page().keyboard.press('Tab');
  }
}

/** Presses each control in turn, and expects the focus to stay on something in view. */
async function press(...controls) {
  for (const control of controls) {
    await tabTo(control);
    // Any other key tells this Enter from a slip of the last.
    for (const key of ['Shift', 'Enter']) await control.page().keyboard.press(key);
    await expect(control.page().locator(':focus')).toBeVisible();
  }
}

async function type(field, words) {
  await tabTo(field);
  await field.page().keyboard.insertText(words);
}

test('by keyboard alone, a newcomer registers, joins a church and finishes a course', async ({
  page,
  world,
}) => {
  const church = await world.church();
  await church.course({ lessons: [{}, { file: 'audio-4s.mp3' }] });
  await page.goto('/');
  await press(button(page, 'Create an account'));
  await type(page.getByLabel('Email'), `keys-${church.id}@example.org`);
  await type(page.getByLabel('Password', { exact: true }), PASSWORD);
  await page.keyboard.press('Enter');
  await type(page.getByLabel('Your name'), 'Mrs Edith Clark');
  await press(page.getByLabel('Your name'), radio(page, /Join a church/));
  await type(page.getByLabel('Invite code'), church.inviteCode);
  await press(consent(page, 'No'), button(page, 'Continue'));

  await press(button(page, /Foundations of Faith/));
  await expect(page.getByRole('heading', { name: 'Foundations of Faith' })).toBeFocused();
  await press(button(page, 'Back'));
  await expect(button(page, /Foundations of Faith/)).toBeFocused();

  await press(button(page, /Foundations/), button(page, 'Enroll'));
  await expect(button(page, 'Resume')).toBeFocused();
  const steps = ['Resume', 'Mark complete', 'Next lesson', 'Play', 'Mark complete'];
  await press(...steps.map((name) => button(page, name)));
  await expect(page.getByRole('heading', { name: 'Well done, Mrs Edith Clark' })).toBeFocused();
  const saved = page.waitForEvent('download');
  await press(button(page, /certificate/i));
  expect((await saved).suggestedFilename()).toMatch(/\.pdf$/);
});

test('Enter, held or pressed again while a reply is awaited, tries a password once', async ({ page }) => {
  const tries = [];
  await page.route('**/auth/login', (route) => tries.push(route));
  await page.goto('/');
  await type(page.getByLabel('Email'), 'ruth@example.org');
  await type(page.getByLabel('Password', { exact: true }), 'not the one');
  for (const key of ['Enter', 'Enter', 'Shift']) await page.keyboard.press(key);
  await expect(button(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');
  await page.keyboard.down('Enter');
  await expect.poll(() => tries.length).toBe(1);
  await tries[0].continue();
  await expect(page.getByRole('alert')).toBeVisible();
  for (let repeats = 0; repeats < 15; repeats++) await page.keyboard.down('Enter');
  expect(tries).toHaveLength(1);
});

test('by keyboard alone, a leader publishes a course, follows up and removes a member', async ({
  page,
  world,
}) => {
  const church = await world.church();
  const ruth = await church.member();
  await openAs(page, church.admin);
  await tabTo(tab(page, 'Profile'));
  await page.keyboard.press('ArrowLeft');
  await expect(tab(page, 'Lead')).toBeFocused();
  await press(tab(page, 'Lead'));
  await expect(text(page, 'Browse the marketplace')).toBeHidden();
  await press(button(page, /^Add a course/));
  await type(titleField(page), 'Learning to Pray');
  await press(button(page, 'Create'), button(page, 'Add lesson'));
  await type(titleField(page), 'Why we pray');
  await type(lessonText(page), 'Prayer begins with being known.');
  await press(
    button(page, 'Save'),
    button(page, 'Continue to publishing'),
    radio(page, /^Church/),
    button(page, 'Publish'),
    button(page, 'Show to the church'),
  );
  await expect(text(page, 'All changes saved')).toBeVisible();
  expect((await ruth.get('/home')).assigned).toMatchObject([{ title: 'Learning to Pray', lessonCount: 1 }]);

  await press(button(page, 'Back'), button(page, /Ruth Adeyemi/), button(page, 'Mark followed up'));
  await press(radio(page, 'Pick a day'), button(page, /^[A-Z][a-z]+ \d{4}$/).last());
  await tabTo(radio(page, /^1 /));
  for (const key of ['ArrowDown', 'ArrowRight', 'Space']) await page.keyboard.press(key);
  await press(button(page, 'Save'));
  await expect(text(page, /^Check again 9\s/)).toBeVisible();

  const removal = ['Back', /^Church settings/, /Ruth Adeyemi/, 'Remove from church', 'Remove'];
  await press(...removal.map((name) => button(page, name)));
  await expect(button(page, /Ruth Adeyemi/)).toBeHidden();
  await expect(page.locator(':focus')).toBeVisible();
});
