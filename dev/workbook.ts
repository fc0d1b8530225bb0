import { strToU8, zipSync } from 'fflate';

/** A bigint is a number whose cell pads it with zeros to eleven digits. */
type Value = string | number | bigint;
type Rows = Value[][];

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';

const relations = (targets: string[], type: string) =>
  `<Relationships xmlns="${PACKAGE}/relationships">${targets
    .map((target, index) => `<Relationship Id="r${index}" Type="${RELATIONS}/${type}" Target="${target}"/>`)
    .join('')}</Relationships>`;

function sheetXml(rows: Rows) {
  const cell = (value: Value, at: string) =>
    typeof value !== 'string'
      ? `<c r="${at}" s="${typeof value === 'bigint' ? 1 : 0}"><v>${value}</v></c>`
      : `<c r="${at}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</t></is></c>`;
  const row = (cells: Rows[number], number: number) =>
    `<row r="${number}">${cells.map((value, column) => cell(value, String.fromCharCode(65 + column) + number)).join('')}</row>`;
  return `<worksheet ${MAIN}><sheetData>${rows.map((cells, index) => row(cells, index + 1)).join('')}</sheetData></worksheet>`;
}

/** An .xlsx of these sheets, each a list of rows. */
export function workbookOf(...sheets: Rows[]) {
  const paths = sheets.map((_, index) => `worksheets/sheet${index + 1}.xml`);
  const listed = sheets.map(
    (_, index) => `<sheet name="S${index}" sheetId="${index + 1}" r:id="r${index}"/>`,
  );
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${PACKAGE}/content-types"><Override PartName="/xl/workbook.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>`,
    '_rels/.rels': relations(['xl/workbook.xml'], 'officeDocument'),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${listed.join('')}</sheets></workbook>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><numFmts><numFmt numFmtId="164" formatCode="00000\\ 000000"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    'xl/_rels/workbook.xml.rels': relations(paths, 'worksheet'),
    ...Object.fromEntries(sheets.map((rows, index) => [`xl/${paths[index]}`, sheetXml(rows)])),
  };
  const packed = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)] as const);
  return zipSync(Object.fromEntries(packed), { level: 1 });
}
