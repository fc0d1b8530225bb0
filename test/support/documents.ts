import { runInThisContext } from 'node:vm';
import { buildSync } from 'esbuild';
import { aChurchReport } from '../fakes/reports';

// To Node the app's workspace is CommonJS, and Playwright can't load a file both that way and as another test's module.
const { outputFiles } = buildSync({
  entryPoints: ['test/support/documentMakers.ts'],
  bundle: true,
  globalName: 'documentMakers',
  write: false,
});
const { certificateFile, churchReportFile, inviteSheetFile, memberReportFile, paperFor, i18n, loadLanguage } =
  runInThisContext(`${outputFiles[0].text} documentMakers`);

const preparedAt = '2027-07-05T12:00:00Z';
const SOME_DAY = '2027-06-12T12:00:00Z';

function aCertificate({ name, titles, churchName, logo }) {
  return {
    logo,
    holderName: name,
    courseTitle: titles[0],
    churchName,
    issuedOn: '2027-07-03',
    serial: '7K2M-9QXR-4TB8-HD3W',
  };
}

function aMemberDetail({ name, titles }) {
  const standings = (title) => [
    { status: 'idle', percent: 40, lastActivityAt: SOME_DAY, lesson: { position: 3, title } },
    { status: 'on-track', percent: 0, lastActivityAt: null },
    { status: 'done', percent: 100, lastActivityAt: SOME_DAY, completedAt: SOME_DAY },
  ];
  return {
    displayName: name,
    status: 'idle',
    joined: true,
    joinedAt: '2026-09-20T12:00:00Z',
    lastActivityAt: SOME_DAY,
    courses: titles.map((title, index) => ({ title, ...standings(title)[index % 3] })),
  };
}

/** Each kind of document with these words in it, as a phone hands it to its printer. */
export function documentsWith(words, region = 'GB') {
  const stationery = { paper: paperFor(region), origin: 'https://learn.riverside.example' };
  const { churchName, groupName, logo } = words;
  return {
    certificate: certificateFile(aCertificate(words), stationery).document,
    church: churchReportFile({ ...aChurchReport(words), logo }, { from: '2027-04-07T12:00:00Z' }, stationery)
      .document,
    member: memberReportFile({ member: aMemberDetail(words), churchName, logo, preparedAt }, stationery)
      .document,
    invite: inviteSheetFile(
      { churchName, groupName, logo, inviteCode: 'K7MW4QXR', languages: words.languages ?? ['en'] },
      stationery,
    ).document,
  };
}

export const USUAL_WORDS = {
  name: 'Ruth Adeyemi',
  churchName: 'Riverside Chapel',
  titles: [
    'Foundations of Faith',
    'Preparing for Baptism',
    'Faith at Home',
    'The Story of the Bible',
    'Lent',
  ],
};

/** Every text at its limit, made by repeating a piece. */
export function longestWords(piece, courses = 12) {
  const filled = (length) => [...piece.repeat(length)].slice(0, length).join('').trim();
  const titles = Array(courses).fill(filled(100));
  return {
    name: filled(40),
    churchName: filled(80),
    groupName: filled(80),
    titles,
    steps: titles.slice(0, 7),
    groups: Array(9).fill(filled(80)),
    scale: 150,
    weeks: 53,
  };
}

export async function printAsPhone(page, { html, size }) {
  await page.setContent(html);
  return page.pdf({ width: `${size.width / 72}in`, height: `${size.height / 72}in` });
}

/** Makes documents while the app is in another language. */
export async function inLanguage(language, make) {
  await loadLanguage(i18n, language);
  await i18n.changeLanguage(language);
  try {
    return make();
  } finally {
    await i18n.changeLanguage('en');
  }
}
