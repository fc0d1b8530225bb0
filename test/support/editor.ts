import { truncate, writeFile } from 'node:fs/promises';
import { button, expect, test } from './browser';
import { sampleFile } from './world';

export const titleField = (page) => page.getByRole('textbox', { name: 'Title' });
export const lessonText = (page) => page.getByRole('textbox', { name: 'Lesson text' });

export async function rewrite(page, words) {
  await lessonText(page).click();
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('Backspace');
  await page.keyboard.insertText(words);
}

export async function paste(page, html, others = {}) {
  await lessonText(page).evaluate(
    (editor, forms) => {
      const clipboardData = new DataTransfer();
      for (const [type, content] of Object.entries(forms)) clipboardData.setData(type, content);
      editor.focus();
      editor.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
    },
    { 'text/html': html, ...others },
  );
}

/** Puts a sample on the disk for the file dialog, under any name and padded to any size. */
export async function fileFrom(sample, { name = sample, megabytes = 0 } = {}) {
  const file = test.info().outputPath(name);
  await writeFile(file, await sampleFile(sample));
  if (megabytes) await truncate(file, megabytes * 1024 * 1024);
  return file;
}

export async function chooseFile(page, opener, file) {
  const [dialog] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await dialog.setFiles(file);
}

export async function attach(page, kind, file) {
  await button(page, /^(Add|Replace) media/).click();
  await chooseFile(page, button(page.getByRole('dialog'), new RegExp(`^${kind}`)), file);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function uploadReaches(page, percent) {
  const bar = page.getByRole('progressbar', { name: 'Upload progress' });
  await expect
    .poll(async () => Number(await bar.getAttribute('aria-valuenow')), { intervals: [50] })
    .toBeGreaterThanOrEqual(percent);
}

export async function saveLesson(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Add lesson')).toBeVisible();
}
