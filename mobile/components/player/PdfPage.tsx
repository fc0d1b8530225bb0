'use dom';

import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { DomProps } from '@/components/ui/DomView';
import { WIDTHS } from '@/constants/theme';
import { isAtEnd } from '@/lib/scroll';
import { openPdf, type ReadRange } from './openPdf';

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
}

async function drawPage(pdf: PDFDocumentProxy, pageNumber: number, width: number) {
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
  canvas.style.cssText = 'display: block; width: 100%; box-shadow: 0 1px 6px rgba(0, 0, 0, 0.2)';
  await page.render({ canvas, viewport }).promise;
  // A canvas's content is what a screen reader reads.
  canvas.textContent = (await page.getTextContent()).items
    .map((item) => ('str' in item ? item.str : ''))
    .join(' ');
  page.cleanup();
  return canvas;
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

  const read = useEffectEvent(actions.readRange);
  const fail = useEffectEvent(() => actions.onFailure());
  const resized = useEffectEvent(checkFoot);
  const opened = useEffectEvent((document: PDFDocumentProxy) => {
    setPdf(document);
    actions.onOpened(document.numPages);
  });
  const show = useEffectEvent((canvas: HTMLCanvasElement) => {
    sheet.current?.replaceChildren(canvas);
    if (shownPage.current !== page) pane.current?.scrollTo(0, 0);
    shownPage.current = page;
    checkFoot();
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
    const onResize = () => resized();
    addEventListener('resize', onResize);
    return () => {
      wanted = false;
      removeEventListener('resize', onResize);
      void task.destroy();
    };
  }, [bytes]);

  useEffect(() => {
    if (!pdf || page > pdf.numPages) return;
    let wanted = true;
    drawPage(pdf, page, WIDTHS.reading * zoom).then(
      (canvas) => wanted && show(canvas),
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
