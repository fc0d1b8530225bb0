import { button } from './browser';
import { field } from './socialBrowser';
import { formWith, sampleFile } from './world';

/** Chromium can't emulate the display mode, so the page is told of it. As at worst on an iPhone, no pop-up opens. */
export function emulateInstalledWindow(page) {
  return page.addInitScript(() => {
    const matchMedia = window.matchMedia.bind(window);
    window.matchMedia = (query) => matchMedia(query.replace('(display-mode: standalone)', 'all'));
    window.open = () => null;
  });
}

/** Goes through the provider's page in the app's own window, as this person or, without one, cancels there. */
export async function travelWith(page, provider, { email = '', name = '' } = {}) {
  await button(page, `Continue with ${provider}`).click();
  await field(page, 'Name').fill(name);
  await field(page, 'Email').fill(email);
  await button(page, email ? 'Continue' : 'Cancel').click();
}

/** A lesson with a nearly watched video that empty space has made too large to keep unasked. */
export async function largeVideoLesson(world) {
  const padding = Buffer.alloc(26 * 1024 * 1024);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  const ruth = await world.person();
  const { key } = await ruth.post(
    '/media',
    formWith(Buffer.concat([await sampleFile('video-100s.mp4'), padding]), 'talk.mp4'),
  );
  const course = await world.course(ruth, {
    lessons: [{ title: 'Learning to pray', mediaKey: key, durationSec: 100 }],
  });
  await ruth.enroll(course);
  await ruth.stopAt(course.lessons[0], 85, { played: [[0, 85]] });
  return { ruth, course, path: `/course/${course.id}/lesson/${course.lessons[0].id}` };
}
