import { button, expect, openAs, tab, text } from '../support/browser';
import { scene } from '../support/scenes';

scene('a certificate is named, earned offline and checked', async ({ page, context, world, capture }) => {
  const church = await world.church();
  const course = await church.course({ lessons: 1 });
  const ruth = await church.member('ruthie');
  await ruth.enroll(course);
  await openAs(page, ruth);
  await button(page, /^(Resume|Start)/).click();
  await button(page, 'Change the name on your certificate').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill(' Ruth  Adeyemi ');
  await capture('certificate-name');
  await button(page, 'Save').click();
  await expect(text(page, 'Certificate for Ruth Adeyemi')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Mark complete').click();
  await expect(text(page, 'Your certificate is waiting for a connection.')).toBeVisible();
  await capture('certificate-waiting');
  await button(page, 'Go to Home').click();
  await tab(page, 'Profile').click();
  await expect(text(page, 'Your certificate is waiting for a connection.')).toBeVisible();
  await capture('certificate-waiting-in-profile');
  await context.setOffline(false);
  await expect(button(page, /Foundations of Faith.* Riverside Chapel/)).toBeVisible();

  const [{ serial }] = (await ruth.get('/certificates')).items;
  await page.goto(`/certificate/${serial}`);
  await expect(text(page, 'Ruth Adeyemi')).toBeVisible();
  await capture('certificate-check');
  await page.goto('/certificate/AAAA-BBBB-CCCC-DDDD');
  await expect(text(page, 'No certificate has this serial')).toBeVisible();
  await capture('certificate-unknown');
});

scene('a leader exports', async ({ page, world, capture }) => {
  const church = await world.church();
  await Promise.all([church.course(), church.member()]);
  await openAs(page, church.admin, '/lead');
  await page.getByRole('checkbox', { name: '2 On track' }).click();
  await button(page, 'Export CSV').click();
  await capture('export-csv');

  const held = [];
  await page.route('**/members.csv?*', (request) => held.push(request));
  await button(page, 'Share CSV').click();
  await expect(text(page, 'Preparing your file')).toBeVisible();
  await capture('export-slow');
  await held[0].abort();
  await expect(text(page, 'The file wasn’t shared')).toBeVisible();
  await capture('export-failed');
  await button(page, 'Cancel').click();

  await button(page, /Church report/).click();
  await capture('export-report');
});
