import { button, expect, openAs, test, text } from '../support/browser';
import { addCourses, addMembers, parseCsv, receiveFile } from '../support/exports';
import { finish } from '../support/groups';
import { readPdf } from '../support/pdf';

/** José is half-way, Ruth has finished, and 李明 joined a month ago and never started. */
async function startChurch(world) {
  const church = await world.church();
  const course = await church.course();
  const jose = await church.member('José');
  await jose.enroll(course);
  await jose.complete(course.lessons[0]);
  await finish(await church.member('Ruth'), course);
  await addMembers(world, church, ['李明']);
  return { church, jose };
}

test('Acceptance check 9: CSV export', async ({ page, context, world }) => {
  const { church } = await startChurch(world);
  await church.course({ title: 'Prayer' });
  await openAs(page, church.admin, '/lead');

  const file = await receiveFile(page, () => button(page, 'Export CSV').click());
  const rows = parseCsv(file.bytes);
  const moment = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
  expect(file.name).toMatch(/^Members - Riverside Chapel - \d{4}-\d\d-\d\d\.csv$/);
  expect([...file.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(Object.keys(rows[0])).toEqual(['name', 'course', 'percent', 'lastActivityAt', 'status']);
  expect(rows.map(Object.values)).toEqual([
    ['Grace Mensah', 'Foundations of Faith', '0', '', 'on-track'],
    ['Grace Mensah', 'Prayer', '0', '', 'on-track'],
    ['José', 'Foundations of Faith', '50', moment, 'on-track'],
    ['José', 'Prayer', '0', '', 'on-track'],
    ['Ruth', 'Foundations of Faith', '100', moment, 'done'],
    ['Ruth', 'Prayer', '0', '', 'on-track'],
    ['李明', 'Foundations of Faith', '0', '', 'on-track'],
    ['李明', 'Prayer', '0', '', 'on-track'],
  ]);

  await test.step('the current filter can be exported, and retried after a failure', async () => {
    await page.getByRole('checkbox', { name: '1 Idle' }).click();
    await button(page, 'Export CSV').click();
    await expect(page.getByRole('radio', { name: 'Everyone' })).toBeChecked();
    await page.getByRole('radio', { name: /Current filter/ }).click();
    await context.setOffline(true);
    await button(page, 'Share CSV').click();
    await expect(text(page, 'The file wasn’t shared')).toBeVisible();
    await context.setOffline(false);

    const idle = await receiveFile(page, () => button(page.getByRole('dialog'), 'Retry').click());
    expect(idle.name).toMatch(/^Members - Idle - Riverside Chapel/);
    expect(parseCsv(idle.bytes).map(({ name }) => name)).toEqual(['李明', '李明']);
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('a leader shares a member’s progress, an invite sheet and a report of 60 courses', async ({
  page,
  context,
  world,
}) => {
  const { church, jose } = await startChurch(world);
  await church.admin.post('/followups', { churchId: church.id, memberId: jose.id, note: 'Working nights' });
  async function receivePdf(label) {
    const { name, bytes } = await receiveFile(page, () => button(page, label).click());
    const { pages } = await readPdf(context, bytes);
    const words = pages.map((sheet) => sheet.text).join(' ');
    expect(words).not.toContain('Working nights');
    return { name, pages, words };
  }

  await openAs(page, church.admin, `/lead/members/${jose.id}`);
  await expect(text(page, 'Working nights')).toBeVisible();
  const progress = await receivePdf('Share progress report');
  expect(progress.name).toMatch(/^Progress report - José - /);
  expect(progress.words).toMatch(/Foundations of Faith .* On lesson 2, Lesson 2 50% On track/);

  await page.goto('/lead/settings');
  const invite = await receivePdf('Invite sheet');
  expect(invite.name).toBe('Invite - Riverside Chapel.pdf');
  expect(invite.pages).toEqual([
    { size: [595, 842], text: expect.stringContaining(`${world.origin}/join/${church.inviteCode}`) },
  ]);

  const titles = Array.from({ length: 59 }, (_, index) => `Psalm ${index + 1}`);
  await addCourses(world, church, titles);
  await page.goto('/lead');
  await button(page, /Church report/).click();
  await page.getByRole('radio', { name: 'All time' }).click();
  const report = await receivePdf('Share PDF');
  expect(report.words).toContain(
    '2 Started a course 1 Finished a course 0 Came to a meeting 1 Followed up 0 Came back',
  );
  expect(report.words).toContain('Foundations of Faith 2 2 1');
  expect(report.words.match(/Psalm \d+/g)).toEqual(titles);
  expect(report.pages.length).toBeGreaterThan(2);
  for (const sheet of report.pages)
    expect(sheet.text).toContain('Course Enrolled all time Active last 14 days Completed all time');
});
