import { expect } from '../support/browser';
import { parseCsv } from '../support/exports';
import { longText } from '../support/learner';
import { readPdf } from '../support/pdf';
import { test } from '../support/webKit';
import { PASSWORD } from '../support/world';

async function signIn(webKit, { email }) {
  await webKit.open('/');
  await webKit.type('Email', email);
  await webKit.type('Password', PASSWORD);
  await webKit.press('Sign in');
}

/** Runs in the page: scrolls the text or the PDF a little, and says whether the lesson can now be completed. */
function readOn() {
  document.querySelector('iframe')?.contentWindow.scrollBy(0, 1500);
  for (let box = document.querySelector('canvas'); box; box = box.parentElement) box.scrollBy(0, 1500);
  return [...document.querySelectorAll('button:enabled')].some(
    ({ textContent }) => textContent === 'Mark complete',
  );
}

test('a learner takes each kind of lesson, resumes, finishes, and shares the certificate', async ({
  webKit,
  world,
  context,
}) => {
  const church = await world.church();
  const course = await church.course({
    lessons: [
      { bodyHtml: longText(30) },
      ...['image.png', 'audio-4s.mp3', 'video-100s.mp4', 'one-page.pdf'].map((file) => ({
        file,
        bodyHtml: '',
      })),
    ],
  });
  const ruth = await church.member();
  await ruth.enroll(course);
  await ruth.stopAt(course.lessons[3], 88, { played: [[0, 88]] });
  async function completeAndGoOn() {
    await webKit.press('Mark complete');
    await webKit.press('Next lesson');
  }

  await signIn(webKit, ruth);
  await webKit.press('Resume');
  await webKit.until(readOn);
  await completeAndGoOn();
  await webKit.until(() => document.querySelector('img[src^="blob:"]')?.naturalWidth);
  await completeAndGoOn();
  await webKit.press('Play');
  await webKit.press('Mark complete');
  await expect.poll(ruth.points).toBe(30);

  await webKit.open('/');
  await webKit.press('Resume');
  await webKit.until(() => Math.round(document.querySelector('video')?.currentTime) === 88);
  await webKit.press('Play');
  await completeAndGoOn();
  await webKit.see('Reading plan, day 1');
  await webKit.until(readOn);
  await webKit.press('Mark complete');
  await webKit.see('Well done, Ruth Adeyemi');
  await expect.poll(ruth.points).toBe(100);

  await webKit.open('/profile');
  const { name, bytes } = await webKit.share(() => webKit.press('Foundations of Faith'));
  expect(name).toBe('Certificate - Foundations of Faith.pdf');
  expect((await readPdf(context, bytes)).pages).toMatchObject([
    { text: expect.stringContaining('Ruth Adeyemi') },
  ]);
  // A page that WebKit left blank would be a fraction of this.
  expect(bytes.length).toBeGreaterThan(100_000);
});

test('a leader shares the CSV, and writes a lesson', async ({ webKit, world }) => {
  const church = await world.church();
  const course = await church.course({ lessons: [{ bodyHtml: '', file: 'image.png' }] });
  await (await church.member('José Núñez')).enroll(course);

  await signIn(webKit, church.admin);
  await webKit.see('Marketplace');
  await webKit.open('/lead');
  const { bytes } = await webKit.share(() => webKit.press('Export CSV'));
  expect(parseCsv(bytes)).toContainEqual(expect.objectContaining({ name: 'José Núñez', percent: '0' }));

  const [{ id }] = course.lessons;
  await webKit.open(`/editor/${course.id}/lesson/${id}`);
  await webKit.type('Lesson text', 'Grace is a ');
  await webKit.press('Bold');
  await webKit.type('Lesson text', 'gift');
  await webKit.press('Save');
  await expect
    .poll(async () => (await church.admin.get(`/lessons/${id}`)).bodyHtml)
    .toBe('<p>Grace is a <strong>gift</strong></p>');
});
