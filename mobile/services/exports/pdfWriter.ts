import { toJpeg, toPng } from 'html-to-image';
import { PDFDocument } from 'pdf-lib/cjs';
import { t } from '@/lib/i18n';
import { paginate } from './paginate';
import { createTextLayer } from './pdfText';
import type { ExportJob, PrintDocument } from './types';
// Its ES build imports tslib 1 in a way that throws under Metro.

// 288 dots an inch, which is sharp on paper.
const PIXEL_RATIO = 3;
// Running text can fill a hundred pages, and a JPEG goes into the PDF as it is.
const FOR_MANY_PAGES = { pixelRatio: 2, quality: 0.8 };

/** Lays the document out off screen, with the app's fonts but none of its styles. */
function layOut(html: string) {
  const host = document.createElement('div');
  host.style.cssText = 'all: initial; position: fixed; top: 0; right: 200vw';
  host.setAttribute('aria-hidden', 'true');
  const root = host.attachShadow({ mode: 'closed' });
  root.innerHTML = html;
  document.body.append(host);
  return { host, root };
}

/** A browser can't print to a file, so each page is its picture, with the same words laid invisibly over it. */
export async function writePdf(
  { title, size, html, margin }: PrintDocument,
  { signal, onProgress }: ExportJob,
) {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setCreator(t('common.appName'));
  const textLayer = createTextLayer(pdf);
  const { host, root } = layOut(html);
  try {
    if (margin) await paginate(root, size, margin, signal);
    const sheets = Array.from(root.querySelectorAll<HTMLElement>('.page'));
    for (const [index, sheet] of sheets.entries()) {
      onProgress({ page: index + 1, pages: sheets.length });
      const options = { waitForFonts: true, signal };
      const picture = margin
        ? await pdf.embedJpg(await toJpeg(sheet, { ...options, ...FOR_MANY_PAGES }))
        : await pdf.embedPng(await toPng(sheet, { ...options, pixelRatio: PIXEL_RATIO }));
      // Compressed now, or every page would wait in memory as raw pixels.
      await picture.embed();
      const page = pdf.addPage([size.width, size.height]);
      page.drawImage(picture, size);
      textLayer.copy(sheet, page);
    }
  } finally {
    host.remove();
  }
  textLayer.embedFonts();
  return new Uint8Array(await pdf.save());
}
