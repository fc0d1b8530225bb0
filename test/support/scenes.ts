import { AxeBuilder } from '@axe-core/playwright';
import { expect, test as base } from './browser';

const SCREENS = { 320: 640, 390: 844, 820: 1180, 1280: 800 };
const LOOKS =
  process.env.LOOKS?.split(',') ??
  Object.keys(SCREENS).flatMap((width) => [`${width}.dark.en`, `${width}.light.en`]);
const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** As a choice in another tab does. It gives the language that was in use. */
async function switchLanguage(page, language) {
  const earlier = await page.evaluate((chosen) => {
    const key = 'pathlamp-v1/preferences';
    if (!document.getElementById('root')) return undefined;
    const stored = JSON.parse(localStorage.getItem(key)) ?? { version: 0 };
    // Offline, a language can be chosen and not yet shown.
    const present = stored.state?.language ?? document.documentElement.lang;
    if (present === chosen) return undefined;
    localStorage.setItem(key, JSON.stringify({ ...stored, state: { ...stored.state, language: chosen } }));
    dispatchEvent(new StorageEvent('storage', { key }));
    return present;
  }, language);
  if (earlier) await page.waitForTimeout(300);
  return earlier;
}

async function takePictures(page, name) {
  const viewport = page.viewportSize();
  let ownLanguage;
  for (const look of LOOKS) {
    const [width, colorScheme, language] = look.split('.');
    // Chromium drops the change of scheme if a resize has the app read it in the same frame.
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(drawn)));
    await page.setViewportSize({ width: Number(width), height: SCREENS[width] });
    const earlier = await switchLanguage(page, language);
    ownLanguage ??= earlier;
    await page.waitForTimeout(250);
    await page.screenshot({ path: `screens/${name}.${look}.png` });
  }
  if (ownLanguage) await switchLanguage(page, ownLanguage);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(viewport);
}

/** Runs in the page. Axe settles for targets of 24 points. WCAG exempts a link within a sentence. */
function findSmallTargets() {
  const controls =
    'button, input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
  return [...document.querySelectorAll(controls)]
    .filter((control) => getComputedStyle(control).display !== 'inline')
    .filter(
      (control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 44,
    )
    .map((control) => `under 44 points: ${control.ariaLabel ?? control.textContent}`);
}

const axeOn = (page) => new AxeBuilder({ page }).setLegacyMode().options({ iframes: false });

/** A lesson's frame runs no scripts, so axe is shown its text in a page of its own. */
async function checkLessonText(page) {
  const violations = [];
  for (const frame of await page.locator('iframe[srcdoc]:visible').all()) {
    const copy = await page.context().newPage();
    await copy.setContent(await frame.getAttribute('srcdoc'));
    // The frame has the title.
    violations.push(
      ...(await axeOn(copy).withTags(WCAG_22_AA).disableRules('document-title').analyze()).violations,
    );
    await copy.close();
  }
  return violations;
}

/** The caret scrolls a wide table in the editor, which axe can't tell. sweeps/material.spec.ts tests that. */
const isEditorTable = (rule, { html }) =>
  rule === 'scrollable-region-focusable' && html === '<div class="tableWrapper">';

async function checkAccessibility(page, name) {
  const { violations } = await axeOn(page).withTags(WCAG_22_AA).analyze();
  violations.push(...(await checkLessonText(page)));
  await page.emulateMedia({ colorScheme: 'dark' });
  violations.push(...(await axeOn(page).withRules('color-contrast').analyze()).violations);
  violations.push(...(await checkLessonText(page)));
  await page.emulateMedia({ colorScheme: 'light' });
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes
      .filter((node) => !isEditorTable(id, node))
      .map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
  expect.soft([...findings, ...(await page.evaluate(findSmallTargets))], name).toEqual([]);
}

/** A scene brings a screen to a state and calls `capture`: a picture for `npm run screens`, axe for `npm test`. */
export const scene = base.extend({
  capture: ({ page }, use, { project }) =>
    use((name) => (project.name === 'pictures' ? takePictures : checkAccessibility)(page, name)),
});
