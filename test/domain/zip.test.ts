import { Zip, ZipPassThrough, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { openPackage } from '../../backend/formats/word/package';
import { unpackWithin } from '../../backend/formats/zip';

const unpack = (zip, maxBytes = 1000) => unpackWithin(zip, maxBytes, () => true);
const textsIn = (files) =>
  Object.fromEntries([...files].map(([name, bytes]) => [name, Buffer.from(bytes).toString()]));

test('an archive is unpacked up to the limit, and not beyond it', () => {
  const zip = zipSync({ guía: { 'a.txt': Buffer.from('a'.repeat(900)), empty: Buffer.alloc(0) } });
  expect(textsIn(unpack(zip))).toEqual({ 'guía/': '', 'guía/a.txt': 'a'.repeat(900), 'guía/empty': '' });
  expect(unpack(zip, 899)).toBeUndefined();
});

test('a file that outgrows its declared size is damaged, and isn’t cut short in silence', () => {
  const zip = Buffer.from(zipSync({ 'word/document.xml': Buffer.alloc(1e6, ' ') }));
  zip.writeUInt32LE(100, zip.lastIndexOf('PK\x01\x02') + 24);
  expect(() => unpack(zip, 1e5)).toThrow('larger than 100 bytes');
  expect(() => openPackage(zip)).toThrow('damaged');
});

test('an archive that states its sizes last, as Google Docs does, may hold another', () => {
  const [inner, pieces] = [zipSync({ 'sheet.xml': Buffer.from('<a/>') }), []];
  const outer = new Zip((_error, piece) => pieces.push(piece));
  for (const name of ['chart.xlsx', 'other.xlsx']) {
    const file = new ZipPassThrough(name);
    outer.add(file);
    file.push(inner, true);
  }
  outer.end();
  expect(Object.fromEntries(unpack(Buffer.concat(pieces)))).toEqual({
    'chart.xlsx': inner,
    'other.xlsx': inner,
  });
});
