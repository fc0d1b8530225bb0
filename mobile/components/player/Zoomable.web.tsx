import { type ReactNode, useLayoutEffect, useRef } from 'react';
import type { Zoom } from './ZoomButtons';

/** The buttons enlarge the picture, and the browser scrolls and pinches it. */
export function Zoomable({ zoom, children }: Zoom & { children: ReactNode }) {
  const pane = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const { current } = pane;
    current?.scrollTo(
      (current.scrollWidth - current.clientWidth) / 2,
      (current.scrollHeight - current.clientHeight) / 2,
    );
  }, [zoom]);

  const side = `${zoom * 100}%`;
  return (
    <div ref={pane} tabIndex={0} style={{ position: 'absolute', inset: 0, overflow: 'auto' }}>
      <div style={{ display: 'flex', width: side, height: side }}>{children}</div>
    </div>
  );
}
