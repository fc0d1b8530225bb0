import { BufferSource, BufferTarget, Conversion, Input, MP4, Mp4OutputFormat, Output } from 'mediabunny';

/** Silent MP3 frames of 26 ms each, with no header that counts them. */
export function mp3Frames(count, kbps = 128) {
  const [header, bytes] = { 32: ['fffb1000', 104], 128: ['fffb9000', 417], 320: ['fffbe000', 1044] }[kbps];
  return Buffer.alloc(count * bytes, Buffer.concat([Buffer.from(header, 'hex')], bytes));
}

/** The same recording, with its index in front ('in-memory') or in fragments. */
export async function repacked(mp4, fastStart) {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart }), target: new BufferTarget() });
  await (
    await Conversion.init({ input: new Input({ source: new BufferSource(mp4), formats: [MP4] }), output })
  ).execute();
  return Buffer.from(output.target.buffer);
}

const stream = (content) => `<</Length ${content.length}>>stream\n${content}\nendstream`;
const page = (content, rest = '') =>
  `<</Type/Page/Parent 2 0 R/MediaBox[0 0 400 300]/Contents ${content} 0 R/Resources<</Font<</K 7 0 R/L 8 0 R>>>>${rest}>>`;

/** Two pages. The first says 은혜 in a font that it only names, and links to a web page and to the second. */
export function koreanPdf({ link = 'https://example.org/', trailer = '' } = {}) {
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R 4 0 R]/Count 2>>',
    page(
      5,
      `/Annots[<</Subtype/Link/Rect[30 120 200 180]/A<</S/URI/URI(${link})>>>><</Subtype/Link/Rect[30 40 200 100]/Dest[4 0 R/Fit]>>]`,
    ),
    page(6),
    stream('BT /K 40 Tf 40 220 Td <C740D61C> Tj /L 24 Tf 0 -80 Td (Our site) Tj 0 -80 Td (Read on) Tj ET'),
    stream('BT /L 24 Tf 40 220 Td (The end) Tj ET'),
    '<</Type/Font/Subtype/Type0/BaseFont/HYSMyeongJo-Medium/Encoding/UniKS-UCS2-H/DescendantFonts[<</Type/Font/Subtype/CIDFontType0/BaseFont/HYSMyeongJo-Medium/CIDSystemInfo<</Registry(Adobe)/Ordering(Korea1)/Supplement 1>>/FontDescriptor<</Type/FontDescriptor/FontName/HYSMyeongJo-Medium/Flags 6>>>>]>>',
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<</Root 1 0 R${trailer}>>\n%%EOF\n`);
}
