'use dom';

import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { DomProps } from '@/components/ui/DomView';
import { WIDTHS } from '@/constants/theme';
import { isAtEnd } from '@/lib/scroll';
import { openPdf, type ReadRange } from './openPdf';
import { LAYER_CSS, linksOf, type LinkTarget, textLayerOf } from './pdfLayers';

/** About 32 MB of canvas, which a cheap phone can spare. */
const MAX_PIXELS = 8_000_000;

export interface PdfPageProps {
  bytes: number;
  page: number;
  zoom: number;
  label: string;
  readRange: ReadRange;
  onOpened: (pageCount: number) => void;
  /** Called whenever the foot of a page is on screen. */
  onFootSeen: (page: number) => void;
  onFailure: () => void;
  /** Called for a link, and for a key that turns the page. */
  onGoTo: (target: LinkTarget) => void;
}

/** The page that a key leads to. A key that can still scroll this page doesn't turn it. */
function pageAfterKey(key: string, pane: HTMLElement, page: number, total: number) {
  const spareWidth = pane.scrollWidth - pane.clientWidth;
  if (key === 'Home') return 1;
  if (key === 'End') return total;
  if ((key === 'ArrowRight' && pane.scrollLeft >= spareWidth - 1) || (key === 'PageDown' && isAtEnd(pane)))
    return Math.min(total, page + 1);
  if ((key === 'ArrowLeft' && pane.scrollLeft < 1) || (key === 'PageUp' && pane.scrollTop < 1))
    return Math.max(1, page - 1);
  return page;
}

/** A key isn't meant for the document while a field, or a sheet over it, has the focus. */
function isMeantFor(pane: HTMLElement, { target, altKey, ctrlKey, metaKey, shiftKey }: KeyboardEvent) {
  if (altKey || ctrlKey || metaKey || shiftKey || !pane.clientHeight || !(target instanceof Element))
    return false;
  return (
    !target.closest('input, textarea') && target.closest('[aria-modal]') === pane.closest('[aria-modal]')
  );
}

async function drawPage(
  pdf: PDFDocumentProxy,
  pageNumber: number,
  width: number,
  follow: PdfPageProps['onGoTo'],
) {
  const page = await pdf.getPage(pageNumber);
  const natural = page.getViewport({ scale: 1 });
  const scale = Math.min(
    (width * devicePixelRatio) / natural.width,
    Math.sqrt(MAX_PIXELS / (natural.width * natural.height)),
  );
  const viewport = page.getViewport({ scale });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  canvas.setAttribute('aria-hidden', 'true');
  await page.render({ canvas, viewport }).promise;
  const drawn = Object.assign(document.createElement('div'), { className: 'pdf-page' });
  drawn.dataset.units = String(natural.width / page.userUnit);
  drawn.append(canvas, await textLayerOf(page, natural), ...(await linksOf(pdf, page, follow)));
  page.cleanup();
  return drawn;
}

/** One page of a PDF at a time, so that a long one takes no more memory than a short one. */
function Page({ bytes, page, zoom, label, ...actions }: PdfPageProps) {
  const pane = useRef<HTMLDivElement>(null);
  const sheet = useRef<HTMLDivElement>(null);
  const shownPage = useRef<number>(undefined);
  const [pdf, setPdf] = useState<PDFDocumentProxy>();

  function checkFoot() {
    if (!pane.current?.clientHeight || !shownPage.current) return;
    if (isAtEnd(pane.current)) actions.onFootSeen(shownPage.current);
  }

  function fit() {
    const drawn = sheet.current?.querySelector<HTMLElement>('.pdf-page');
    drawn?.style.setProperty('--total-scale-factor', String(drawn.clientWidth / Number(drawn.dataset.units)));
    checkFoot();
  }

  const goTo = useEffectEvent(actions.onGoTo);
  const pressed = useEffectEvent((event: KeyboardEvent) => {
    if (!pdf || !pane.current || !isMeantFor(pane.current, event)) return;
    const next = pageAfterKey(event.key, pane.current, page, pdf.numPages);
    if (next === page) return;
    event.preventDefault();
    actions.onGoTo(next);
  });
  const read = useEffectEvent(actions.readRange);
  const fail = useEffectEvent(() => actions.onFailure());
  const resized = useEffectEvent(fit);
  const opened = useEffectEvent((document: PDFDocumentProxy) => {
    setPdf(document);
    actions.onOpened(document.numPages);
  });
  const show = useEffectEvent((drawn: HTMLElement) => {
    if (sheet.current?.contains(document.activeElement)) pane.current?.focus();
    sheet.current?.replaceChildren(drawn);
    if (shownPage.current !== page) pane.current?.scrollTo(0, 0);
    shownPage.current = page;
    fit();
  });

  useEffect(() => {
    let wanted = true;
    const task = openPdf(
      bytes,
      (begin, end) => read(begin, end),
      () => fail(),
    );
    task.promise.then(
      (document) => wanted && opened(document),
      () => wanted && fail(),
    );
    const sizes = new ResizeObserver(() => resized());
    for (const box of [pane.current, sheet.current]) if (box) sizes.observe(box);
    const onKey = (event: KeyboardEvent) => pressed(event);
    addEventListener('keydown', onKey);
    return () => {
      wanted = false;
      sizes.disconnect();
      removeEventListener('keydown', onKey);
      void task.destroy();
    };
  }, [bytes]);

  useEffect(() => {
    if (!pdf || page > pdf.numPages) return;
    let wanted = true;
    drawPage(pdf, page, WIDTHS.reading * zoom, (target) => goTo(target)).then(
      (drawn) => wanted && show(drawn),
      () => wanted && fail(),
    );
    return () => {
      wanted = false;
    };
  }, [pdf, page, zoom]);

  return (
    <div
      ref={pane}
      role="document"
      aria-label={label}
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
      onScroll={checkFoot}
    >
      <style>{LAYER_CSS}</style>
      <div
        ref={sheet}
        style={{
          boxSizing: 'border-box',
          width: `${zoom * 100}%`,
          maxWidth: WIDTHS.reading * zoom,
          margin: '0 auto',
          padding: 10,
        }}
      />
    </div>
  );
}

export default function PdfPage(props: DomProps<PdfPageProps>) {
  return props.ready && <Page {...props} />;
}
