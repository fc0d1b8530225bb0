import dingbats from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import symbols from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import jbig2 from 'pdfjs-dist/wasm/jbig2.wasm';
import openjpeg from 'pdfjs-dist/wasm/openjpeg.wasm';

/** Without these, a PDF that names a Korean, Japanese or Chinese font shows none of its text. */
const characterMaps = require.context('../../../node_modules/pdfjs-dist/cmaps', false, /\.bcmap$/);

/** The address of each file that pdf.js may ask for, by its name. */
export const PDF_RESOURCES = new Map([
  ['jbig2.wasm', jbig2],
  ['openjpeg.wasm', openjpeg],
  ['FoxitDingbats.pfb', dingbats],
  ['FoxitSymbol.pfb', symbols],
  ...Array.from(
    characterMaps.keys(),
    (path) => [path.replace('./', ''), characterMaps<string>(path)] as const,
  ),
]);
