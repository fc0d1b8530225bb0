import { formWith } from './world';

export function rosterForm(file, choices = undefined) {
  const form = formWith(file, 'people');
  if (choices) form.append('choices', JSON.stringify(choices));
  return form;
}

/** A church's import routes, as its admin calls them. */
export function rosterOf({ id, admin }) {
  const path = `/churches/${id}/roster`;
  return {
    preview: (file, choices = undefined) => admin.post(`${path}?dryRun=true`, rosterForm(file, choices)),
    run: (file, choices = undefined) => admin.post(path, rosterForm(file, choices)),
    undo: ({ importId }) => admin.post(`/churches/${id}/imports/${importId}/undo`),
  };
}

export const FORMULA = '=HYPERLINK("x.example")';

export const OFFICE_LIST = `Members 2027

First name;Last name;Medical notes;Email;Mobile;Groups
Thomas;Ashby;;ashbys@example.org;07700 900302;Tuesday
Susan;Ashby;Nut allergy;ashbys@example.org;;Tuesday, Choir
Edna;Pruitt;;;07700 900301;
Inés;Ibáñez;;ines at example.org;;Jóvenes
Ruth;Adeyemi;;;;Choir
${FORMULA};;;;;`;

export async function chooseRoster(page, content) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (
    await choosing
  ).setFiles({ name: 'members.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
