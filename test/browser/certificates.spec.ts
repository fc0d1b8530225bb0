import { button, expect, openAs, tab, test, text } from '../support/browser';
import { NAMES, receiveFile } from '../support/exports';
import { finish } from '../support/groups';
import { readPdf } from '../support/pdf';

async function graduate(world, name, title) {
  const church = await world.church();
  const course = await church.course({ title, lessons: 1 });
  const holder = await church.member(name);
  await finish(holder, course);
  return { holder, course, certificate: (await holder.get('/certificates')).items[0] };
}

test('Acceptance check 6: Share certificate', async ({ page, context, world }) => {
  const name = NAMES.join(' ');
  const title = 'Faith & <Works> Основы 1/2';
  const { holder, certificate } = await graduate(world, name, title);
  const fetchedAhead = [/pdfWriter/, /withQrCodes/].map((name) => page.waitForResponse(name));
  await openAs(page, holder);
  await tab(page, 'Profile').click();
  for (const script of fetchedAhead) await (await script).finished();

  await context.setOffline(true);
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  const file = await receiveFile(page, () => button(page, /Faith & <Works>/).dblclick());
  await context.setOffline(false);

  const pdf = await readPdf(context, file.bytes);
  expect(downloads).toHaveLength(1);
  expect(file.name).toBe('Certificate - Faith & Works Основы 1-2.pdf');
  expect(pdf.title).toBe(`Certificate - ${title}`);
  expect(pdf.pages.map(({ size }) => size)).toEqual([[842, 595]]);
  for (const words of [...NAMES, title, 'Riverside Chapel', `Serial ${certificate.serial}`])
    expect(pdf.pages[0].text).toContain(words);

  await test.step('its address shows a stranger the certificate, and is not indexed', async () => {
    await page.evaluate(() => localStorage.clear());
    const response = await page.goto(/http\S+/.exec(pdf.pages[0].text)[0]);
    expect(response.headers()['x-robots-tag']).toContain('noindex');
    for (const words of ['This certificate is genuine', name, title, 'Riverside Chapel · Leeds'])
      await expect(text(page, words)).toBeVisible();
  });
});

test.describe('in Los Angeles, in a browser with a share sheet', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });

  test('a certificate is shared on Letter paper with the learner’s own date', async ({
    page,
    context,
    world,
  }) => {
    const { holder, course } = await graduate(world, 'Ruth Adeyemi', 'Foundations of Faith');
    await world.sql(
      `UPDATE certificates SET issued_at = '2026-07-04T02:30Z', issued_on = '2026-07-03' WHERE user_id = $1`,
      [holder.id],
    );
    const [offered, downloads] = [[], []];
    page.on('download', (download) => downloads.push(download));
    // The person closes the first sheet. The browser refuses to open the second.
    await page.exposeFunction('offer', (file) =>
      offered.push(file) === 1 ? 'AbortError' : 'NotAllowedError',
    );
    await page.addInitScript(() => {
      navigator.canShare = () => true;
      navigator.share = async ({ files: [{ name, type }] }) => {
        throw new DOMException('Not shared', await window.offer({ name, type }));
      };
    });
    await openAs(page, holder, `/course/${course.id}`);

    await button(page, 'Certificate').click();
    await expect
      .poll(() => offered)
      .toEqual([{ name: 'Certificate - Foundations of Faith.pdf', type: 'application/pdf' }]);
    const file = await receiveFile(page, () => button(page, 'Certificate').click());
    const { pages } = await readPdf(context, file.bytes);
    expect(downloads).toHaveLength(1);
    expect(pages).toEqual([{ size: [792, 612], text: expect.stringContaining('Chapel July 3, 2026') }]);
  });
});
