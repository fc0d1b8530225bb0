import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { WIDE_FROM } from '@/constants/theme';
import { useT } from '@/lib/i18n';
import { TOOL_SIZE, TOOLS_MARGIN } from './styles';
import { Tool } from './Tool';

/** One row. A finger scrolls it sideways. A mouse can't, so on a wide screen what doesn't fit waits behind More. */
export function ToolRow({ tools }: { tools: ReactElement[] }) {
  const t = useT();
  const frame = useRef<HTMLDivElement>(null);
  const [places, setPlaces] = useState(Infinity);
  const [unfolded, setUnfolded] = useState(false);
  useLayoutEffect(() => {
    const element = frame.current;
    if (!element) return;
    const measure = () =>
      setPlaces(
        innerWidth < WIDE_FROM ? Infinity : Math.floor((element.clientWidth - 2 * TOOLS_MARGIN) / TOOL_SIZE),
      );
    measure();
    const observer = new ResizeObserver(measure);
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  const shown = tools.length > places ? places - 1 : tools.length;
  const others = tools.slice(shown);
  return (
    <div ref={frame} role="group" aria-label={t('editor.text.tools')}>
      <div className="writer-tools writer-formats">
        {tools.slice(0, shown)}
        {others.length > 0 && (
          <Tool
            icon={Ellipsis}
            label={t('editor.text.moreTools')}
            aria-expanded={unfolded}
            onClick={() => setUnfolded(!unfolded)}
          />
        )}
      </div>
      {unfolded && others.length > 0 && <div className="writer-tools writer-more">{others}</div>}
    </div>
  );
}
