import { expect, test } from '@playwright/test';
import { documentsWith, inLanguage, longestWords, printAsPhone, USUAL_WORDS } from '../support/documents';
import { NAMES, TITLES } from '../support/exports';
import { prepareLogo } from '../../backend/formats/logo';
import { aPaleBanner } from '../support/logos';
import { readPdf } from '../support/pdf';

/** Runs in the page, and names each text or picture that crosses the frame or another of them. */
function findCollisions() {
  const SLACK = 1;
  return [...document.querySelectorAll('.page')].flatMap((sheet) => {
    const frame = sheet.querySelector('.frame + .frame').getBoundingClientRect();
    const parts = [...sheet.querySelectorAll('p, h2, th, td, svg, img, .bar')];
    return parts.flatMap((part, index) => {
      const a = part.getBoundingClientRect();
      const overlaps = (other) => {
        const b = other.getBoundingClientRect();
        const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
        const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
        return across > SLACK && down > SLACK && !part.contains(other);
      };
      const outside =
        a.left < frame.left || a.right > frame.right || a.top < frame.top || a.bottom > frame.bottom;
      const spills = part.tagName !== 'svg' && part.scrollWidth > part.clientWidth + SLACK;
      return outside || spills || parts.slice(index + 1).some(overlaps) ? [part.outerHTML.slice(0, 120)] : [];
    });
  });
}

test('the longest names and titles fit on A4 and Letter, with nothing cut or overlapping', async ({
  page,
}) => {
  for (const region of ['GB', 'US'])
    for (const piece of [
      'W',
      'WWWWWWWWWWWWW ',
      'Щ',
      '김',
      'விசுவாசத்தின் அடிப்படைகள் ',
      '🙏',
      'Grace upon grace ',
    ])
      for (const [kind, { html }] of Object.entries(documentsWith(longestWords(piece), region))) {
        await page.setContent(html);
        expect.soft(await page.evaluate(findCollisions), `${kind}, ${region}, ${piece}`).toEqual([]);
      }
});

test('the widest logo is on each document, clear of the longest words', async ({ page }, { outputDir }) => {
  const { png, aspect } = await prepareLogo(await aPaleBanner());
  const logo = { aspect, image: `data:image/png;base64,${png.toString('base64')}` };
  for (const [length, words] of Object.entries({ usual: USUAL_WORDS, longest: longestWords('W') }))
    for (const [kind, { html }] of Object.entries(documentsWith({ ...words, logo }, 'US'))) {
      await page.setContent(html);
      await expect(page.locator('img')).toHaveCount(1);
      expect.soft(await page.evaluate(findCollisions), `${kind}, ${length}`).toEqual([]);
      await page
        .locator('.page')
        .first()
        .screenshot({ path: `${outputDir}/${kind}-${length}.png` });
    }
});

test('a phone’s certificate is one landscape page, with every name and title exact', async ({
  page,
  context,
}) => {
  const cases = NAMES.map((name, index) => ({ ...USUAL_WORDS, name, titles: [TITLES[index % 2]] }));
  for (const words of cases) {
    await page.setContent(documentsWith(words).certificate.html);
    await expect(page.locator('main p')).toHaveText([
      words.name,
      'has completed the course',
      words.titles[0],
      'Riverside Chapel',
    ]);
  }

  const printed = await printAsPhone(page, documentsWith(longestWords('W'), 'US').certificate);
  const { pages } = await readPdf(context, printed);
  expect(pages.map(({ size }) => size)).toEqual([[792, 612]]);
  expect(pages[0].text.replaceAll(' ', '')).toMatch(/NW{40}hascompletedthecourseW{180}3July2027/);
});

test('a phone’s report of 60 courses breaks between rows and repeats its table header', async ({
  page,
  context,
}) => {
  const titles = Array.from(
    { length: 60 },
    (_, index) => `Course ${index + 1} of${' grace upon grace'.repeat(index % 6)} ends`,
  );
  const { church } = documentsWith({ ...USUAL_WORDS, titles });
  const { pages } = await readPdf(context, await printAsPhone(page, church));

  expect(await page.evaluate(findCollisions)).toEqual([]);
  expect(pages.length).toBeGreaterThan(2);
  for (const [index, { text }] of pages.entries()) {
    expect(text).toContain(
      'Course Started this period Finished this period Enrolled all time Completed all time',
    );
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
  }
  expect(pages.flatMap(({ text }) => text.match(/Course \d+ of.*? ends/g))).toEqual(titles);
});

test('the first page of a church’s report answers the elders, however many groups follow', async ({
  page,
}) => {
  const groups = Array.from({ length: 40 }, (_, index) => `House group ${index + 1}`);
  const words = { ...USUAL_WORDS, steps: ['Baptised', 'Serving on a team', 'Leading a group'], groups };
  for (const region of ['GB', 'US']) {
    await page.setContent(documentsWith(words, region).church.html);
    expect(await page.evaluate(findCollisions)).toEqual([]);
    const first = (await page.locator('.page').first().innerText()).replace(/\s+/g, ' ');
    for (const answer of [
      '64 Started a course 52 before',
      '11 Came back 8 before',
      '14 Baptised 9 before',
      '31 Finished',
      'All groups',
    ])
      expect(first).toContain(answer);
    await expect(page.getByText(/^House group/)).toHaveText(groups);
  }
});

test('in Spanish they fit too, with an invite sheet in two languages', async ({ page }, { outputDir }) => {
  for (const [length, words] of Object.entries({
    usual: USUAL_WORDS,
    longest: longestWords('Gracia sobre gracia '),
  }))
    for (const region of ['AR', 'MX']) {
      const documents = await inLanguage('es', () =>
        documentsWith({ ...words, languages: ['es', 'en'] }, region),
      );
      for (const [kind, { html }] of Object.entries(documents)) {
        const name = `${kind}-${length}-${region}`;
        await page.setContent(html);
        expect.soft(await page.evaluate(findCollisions), name).toEqual([]);
        await page.screenshot({ path: `${outputDir}/${name}.png`, fullPage: true });
      }
    }
});
