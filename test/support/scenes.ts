import { AxeBuilder } from '@axe-core/playwright';
import { expect, test as base } from './browser';

const SCREENS = { 320: 640, 390: 844, 820: 1180, 1280: 800 };
const WIDTHS = process.env.WIDTHS?.split(',') ?? Object.keys(SCREENS);
const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function takePictures(page, name) {
  const viewport = page.viewportSize();
  for (const width of WIDTHS) {
    await page.setViewportSize({ width: Number(width), height: SCREENS[width] });
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(250);
      await page.screenshot({ path: `screens/${name}.${width}.${colorScheme}.png` });
    }
  }
  await page.setViewportSize(viewport);
}

async function checkAccessibility(page, name) {
  // A lesson's frame runs no scripts, so axe can't enter it.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).withTags(WCAG_22_AA);
  const { violations } = await axe.analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
  expect.soft(findings, `axe on ${name}`).toEqual([]);
}

/** A scene brings a screen to a state and calls `capture`: a picture for `npm run screens`, axe for `npm test`. */
export const scene = base.extend({
  capture: ({ page }, use, { project }) =>
    use((name) => (project.name === 'pictures' ? takePictures : checkAccessibility)(page, name)),
});
