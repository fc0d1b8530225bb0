import { readFile } from 'node:fs/promises';

const PDFJS = new URL('../../node_modules/pdfjs-dist/legacy/build/', import.meta.url);

/** Parses a PDF with pdf.js, which runs only in a browser. A page's text has a space between any two runs. */
export async function readPdf(context, bytes) {
  const modules = await Promise.all(
    ['pdf.worker.min.mjs', 'pdf.min.mjs'].map((name) => readFile(new URL(name, PDFJS), 'utf8')),
  );
  const reader = await context.newPage();
  const parsed = await reader.evaluate(
    async ([[worker, library], base64]) => {
      const load = (code) => import(URL.createObjectURL(new Blob([code], { type: 'text/javascript' })));
      await load(worker);
      const pdf = await (await load(library)).getDocument({ data: atob(base64) }).promise;
      const pages = [];
      for (let number = 1; number <= pdf.numPages; number++) {
        const page = await pdf.getPage(number);
        const { items } = await page.getTextContent();
        const text = items
          .map(({ str }) => str)
          .join(' ')
          .replace(/\s+/g, ' ');
        pages.push({ size: page.view.slice(2).map(Math.round), text });
      }
      return { title: (await pdf.getMetadata()).info.Title, pages };
    },
    [modules, bytes.toString('base64')],
  );
  await reader.close();
  return parsed;
}
