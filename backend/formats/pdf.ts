// pdf.js needs these, which Node lacks before 22.
import 'core-js/actual/array-buffer/transfer-to-fixed-length.js';
import 'core-js/actual/promise/with-resolvers.js';
import { readFile } from 'node:fs/promises';

/** Why learners couldn't read this PDF to its last page, if so. It is opened by the library that shows it to them. */
export async function faultOfPdf(file: string) {
  const bytes = await readFile(file);
  // pdf.js would open what there is of it, and show the rest as blank pages.
  const ending = Math.max(bytes.lastIndexOf('%%EOF'), bytes.lastIndexOf('trailer'));
  if (ending < bytes.lastIndexOf('endobj')) return 'damagedPdf';

  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const task = getDocument({ data: new Uint8Array(bytes), verbosity: 0 });
  try {
    const pdf = await task.promise;
    await pdf.getPage(pdf.numPages);
    return undefined;
  } catch (error) {
    return (error as Error).name === 'PasswordException' ? 'lockedPdf' : 'damagedPdf';
  } finally {
    await task.destroy();
  }
}
