import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { workbookOf } from '../../dev/workbook';
import { rosterOf } from '../support/roster';
import { startWorld } from '../support/server';
import { sampleFile } from '../support/world';

const world = await startWorld();
const { preview } = rosterOf(await world.church());

const read = async (file) =>
  (await preview(file)).people.map(({ name, email, phone, groups, outcome, reason }) =>
    outcome === 'add' ? [name, email ?? '', phone ?? '', groups.join('+')] : reason,
  );

const HEADINGS = ['Name', 'Email', 'Phone', 'Group'];
const PEOPLE = [
  ['María Núñez', 'maria@example.org', '07700 900123', 'Jóvenes'],
  ['Seán O’Brien', '', '', ''],
];
const lines = (rows, separator = ',', end = '\n') => rows.map((cells) => cells.join(separator)).join(end);
const CLEAN = lines([HEADINGS, ...PEOPLE]);

test.each(
  Object.entries({
    'a clean file': CLEAN,
    'semicolons and CRLF': lines([HEADINGS, ...PEOPLE], ';', '\r\n'),
    'tabs and CR': lines([HEADINGS, ...PEOPLE], '\t', '\r'),
    'bars and spaces': lines([HEADINGS, ...PEOPLE], ' | '),
    'a byte-order mark': `\uFEFF${CLEAN}`,
    'Windows-1252': iconv.encode(CLEAN, 'windows-1252'),
    'UTF-16': iconv.encode(CLEAN, 'utf16'),
    'a title, empty rows and repeated headings': lines(
      [['Members, all, 2027'], [], HEADINGS, PEOPLE[0], ['', '', '', ''], HEADINGS, PEOPLE[1]],
      ';',
    ),
    'Spanish headings': `Nombre;Apellidos;Correo electrónico;Teléfono móvil;Grupo;Grupo sanguíneo
      María;Núñez;MARIA@example.org;07700 900123 / 07700 900124;Jóvenes;AB\nSeán;O’Brien;no tiene;-;;O`,
    'a church database’s columns': `ID,Name Prefix,First Name,Nickname,Last Name,Home Email,Work Email,Home Phone,Mobile Phone,Emergency Phone,Groups,Group Leader
      1,Mrs.,María,Mari,Núñez,,maria@example.org,0113 496 0000,07700 900123,,Jóvenes,Joel\n2,,Seán,,O’Brien,,,,,0113 496 0001,,`,
    'a workbook whose format supplies the leading zero': workbookOf([
      HEADINGS,
      ['María Núñez', 'maria@example.org', 7700900123n, 'Jóvenes'],
      PEOPLE[1],
    ]),
    'cells padded with NUL': CLEAN.replace('Núñez', 'Núñez\0\0'),
    'a workbook with a sheet of notes first': workbookOf(
      [['Read me']],
      [['Members'], [], HEADINGS, ...PEOPLE],
    ),
  }),
)('%s gives the same people', async (_kind, file) => expect(await read(file)).toEqual(PEOPLE));

test('pasted rows need no headings, and then no column is taken for groups', async () => {
  expect(
    await read(
      'Edna Pruitt\t1938-06-12\t202 555 0103\tDiabetes\nTom Ashby\t1971-03-04\t202 555 0101\tAsthma',
    ),
  ).toEqual([
    ['Edna Pruitt', '', '202 555 0103', ''],
    ['Tom Ashby', '', '202 555 0101', ''],
  ]);
  expect(await read('Edna Pruitt\nTom Ashby')).toHaveLength(2);
  expect(await read('Name\nPruitt, Edna')).toEqual([['Pruitt, Edna', '', '', '']]);
});

test.each([
  [',a@example.org,,', 'name is missing'],
  ['?ukasz,,,', 'garbled'],
  ['JosÃ©,,,', 'garbled'],
  ['Total: 350,,,', 'person’s name'],
  [`${'n'.repeat(41)},,,`, 'at most 40'],
  ['Edna,,4.47701E+11,', 'rounded'],
  ['Edna,,ask Tom,', 'isn’t a phone number'],
  ['Pruitt, Edna,,,Choir', 'more cells'],
])('the row “%s” is a problem that stops no other', async (row, reason) => {
  expect(await read(`${CLEAN}\n${row}`)).toEqual([...PEOPLE, expect.stringContaining(reason)]);
});

test('a status of “Member” is taken neither for the headings nor for a name', async () => {
  const both = [
    ['Edna Pruitt', '', '', ''],
    ['Tom Ashby', '', '', ''],
  ];
  expect(await read('Edna Pruitt\tMember\nTom Ashby\tVisitor')).toEqual(both);
  expect(await read('Member,Name\nYes,Edna Pruitt\nYes,Tom Ashby')).toEqual(both);
  expect(await read('No,Member\n1,Edna Pruitt\n2,Tom Ashby')).toEqual(both);
});

const savedAs = (encoding, name) =>
  iconv.encode(`Name,Email\n${name},\nEdna Pruitt,edna@example.org`, encoding);

test.each([
  ['Jiří Dvořák', 'windows-1250'],
  ['Věra Černá', 'windows-1250'],
  ['Ivan Petrović', 'windows-1250'],
  ['Szőke Gergő', 'windows-1250'],
  ['Anna Zielińska', 'windows-1250'],
  ['Ayşe Yılmaz', 'windows-1254'],
])('%s in %s is refused, though every byte is a Western letter', async (name, encoding) => {
  await expect(preview(savedAs(encoding, name))).rejects.toThrow('CSV UTF-8');
});

test.each(['Hélène Lefèvre', 'Søren Kjær', 'João Simões', 'Niccolò Cantù'])(
  '%s is read in Windows-1252, with a word on letters that could be others',
  async (name) => {
    expect(await preview(savedAs('windows-1252', name))).toMatchObject({
      people: [{ name, outcome: 'add' }, {}],
      warnings: [expect.stringContaining(name)],
    });
    expect((await preview(savedAs('utf8', name))).warnings).toEqual([]);
  },
);

test('a Spanish list in Windows-1252 raises no doubt', async () => {
  expect((await preview(iconv.encode(CLEAN, 'windows-1252'))).warnings).toEqual([]);
});

test('a workbook’s other sheet of people isn’t passed over in silence', async () => {
  const { warnings } = await preview(workbookOf([HEADINGS, PEOPLE[0]], [HEADINGS, PEOPLE[1]], [['Read me']]));
  expect(warnings).toEqual([expect.stringContaining('“S1”')]);
});

test('a workbook that holds phone numbers as numbers says what they may have lost', async () => {
  expect(await preview(workbookOf([HEADINGS, ['Edna', '', 2025550103]]))).toMatchObject({
    people: [{ phone: '2025550103' }],
    warnings: [expect.stringContaining('leading 0')],
  });
});

test.each(
  Object.entries({
    nothing: [() => '', 'no people'],
    'headings alone': [() => 'Name,Email', 'no people'],
    'an open quote': [() => 'Name,Email\n"Edna,\nTom,', 'row 2'],
    'Mac Roman': [() => iconv.encode('Name\nJosé Peña', 'macroman'), 'CSV UTF-8'],
    'Windows-1251': [() => iconv.encode('Name\nАлександр Петров', 'windows-1251'), 'CSV UTF-8'],
    'Windows-1250': [() => iconv.encode('Name\nMałgorzata Zielińska', 'windows-1250'), 'CSV UTF-8'],
    'a PDF': [() => sampleFile('one-page.pdf'), 'isn’t a spreadsheet'],
    'a cut workbook': [() => workbookOf([HEADINGS, ...PEOPLE]).subarray(0, 900), 'can’t be read'],
    'a workbook that unpacks past the limit': [
      () => zipSync({ 'xl/a.xml': new Uint8Array(53e6) }, { level: 1 }),
      '413',
    ],
    'a workbook with a cell in its far corner': [
      () => workbookOf(Object.assign([HEADINGS], { 999_999: Array(26).fill('x') })),
      'far beyond',
    ],
    'over 10 MB': [() => 'x'.repeat(11e6), '413'],
    'too many people': [
      () => `Name\n${Array.from({ length: 20_001 }, (_, n) => `Guest ${n}`).join('\n')}`,
      '20,000',
    ],
  }),
)('%s is refused with its cause', async (_kind, [make, cause]) => {
  await expect(preview(await make())).rejects.toThrow(cause);
});
