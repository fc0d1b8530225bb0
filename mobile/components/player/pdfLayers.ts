import { isLessonLink } from '@pathlamp/domain/lessons/links';
import type { PageViewport, PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { TextLayer } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The unseen text lies exactly over the drawn one. pdf.js sets the variables, all but the scale. */
export const LAYER_CSS = `
  .pdf-page { position: relative; box-shadow: 0 1px 6px rgba(0, 0, 0, 0.2); --scale-round-x: 1px; --scale-round-y: 1px; }
  .pdf-page canvas { display: block; width: 100%; }
  .pdf-page a { position: absolute; }
  .pdf-page a:hover { background: rgba(212, 175, 55, 0.25); }
  .pdf-text { position: absolute; inset: 0; overflow: hidden; line-height: 1; text-align: initial; transform-origin: 0 0; forced-color-adjust: none; -webkit-text-size-adjust: none; --min-font-size: 1; }
  .pdf-text span, .pdf-text br {
    position: absolute; color: transparent; white-space: pre; cursor: text; -webkit-user-select: text; user-select: text;
    font-size: calc(var(--total-scale-factor) * var(--min-font-size) * var(--font-height, 0px));
    transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size))); transform-origin: 0 0;
  }
  .pdf-text ::selection { color: transparent; background: rgba(29, 78, 216, 0.3); }
  .pdf-text[data-main-rotation='90'] { transform: rotate(90deg) translateY(-100%); }
  .pdf-text[data-main-rotation='180'] { transform: rotate(180deg) translate(-100%, -100%); }
  .pdf-text[data-main-rotation='270'] { transform: rotate(270deg) translateX(-100%); }`;

/** A page's words, to be selected and read aloud. */
export async function textLayerOf(page: PDFPageProxy, viewport: PageViewport) {
  const container = Object.assign(document.createElement('div'), { className: 'pdf-text' });
  await new TextLayer({ textContentSource: page.streamTextContent(), container, viewport }).render();
  return container;
}

interface Annotation {
  subtype: string;
  rect: [number, number, number, number];
  url?: string;
  dest?: string | unknown[];
  overlaidText?: string;
}

/** A web address, or the number of a page. */
export type LinkTarget = string | number;

async function targetOf(pdf: PDFDocumentProxy, { url, dest }: Annotation) {
  if (url) return isLessonLink(url) ? url : undefined;
  const place: unknown = (typeof dest === 'string' ? await pdf.getDestination(dest) : dest)?.[0];
  if (typeof place === 'number') return place + 1;
  return place ? (await pdf.getPageIndex(place as { num: number; gen: number })) + 1 : undefined;
}

export async function linksOf(
  pdf: PDFDocumentProxy,
  page: PDFPageProxy,
  follow: (target: LinkTarget) => void,
) {
  const viewport = page.getViewport({ scale: 1 });
  const links: HTMLElement[] = [];
  for (const annotation of (await page.getAnnotations()) as Annotation[]) {
    // A link to a page that has since been taken out is no reason to refuse this one.
    const target = annotation.subtype === 'Link' && (await targetOf(pdf, annotation).catch(() => undefined));
    if (!target) continue;
    const [x1, y1, x2, y2] = annotation.rect;
    const corners = [viewport.convertToViewportPoint(x1, y1), viewport.convertToViewportPoint(x2, y2)] as [
      number,
      number,
    ][];
    const across = corners.map(([x]) => (100 * x) / viewport.width);
    const down = corners.map(([, y]) => (100 * y) / viewport.height);
    const link = Object.assign(document.createElement('a'), {
      href: typeof target === 'string' ? target : `#${target}`,
    });
    link.setAttribute('aria-label', annotation.overlaidText || String(target));
    link.style.inset = `${Math.min(...down)}% ${100 - Math.max(...across)}% ${100 - Math.max(...down)}% ${Math.min(...across)}%`;
    link.onclick = (event) => {
      event.preventDefault();
      follow(target);
    };
    links.push(link);
  }
  return links;
}
