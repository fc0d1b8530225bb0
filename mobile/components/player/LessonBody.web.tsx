import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { FONT_FACES } from '@/constants/fonts.web';
import { useReading } from '@/hooks/player/useReading';
import { useTextPictures } from '@/hooks/player/useTextPictures';
import { usePaletteName } from '@/hooks/ui/useTheme';
import { useT } from '@/lib/i18n';
import { TEXT_BLOCKS } from '@/lib/textPlace';
import { usePreferences } from '@/stores/preferences';
import { type LessonBodyProps, lessonDocument } from './lessonDocument';
import type { TextTap } from './textTaps';

// Safari delivers no events from a frame that may not run scripts, so its scrolling and taps are polled.
const LOOK_EVERY_MS = 150;

function topOf(block: HTMLElement | null): number {
  return block ? block.offsetTop + topOf(block.offsetParent as HTMLElement | null) : 0;
}

/** A checkbox answers only to the space bar. */
function tapOnEnter({ key, target }: KeyboardEvent) {
  if (key === 'Enter') (target as Element).closest<HTMLElement>('.tap input')?.click();
}

export function LessonBody({ tracker, onEnd, onTap, ...words }: LessonBodyProps) {
  const t = useT();
  const page = useRef<Element>(undefined);
  const height = useRef(0);
  const { onLayout, onScroll } = useReading(tracker, onEnd, (offset) => page.current?.scrollTo(0, offset));
  const scale = usePreferences((preferences) => preferences.readingScale);
  const html = lessonDocument(words, { palette: usePaletteName(), scale, fontFaces: FONT_FACES });

  const fillPictures = useTextPictures(words, (key, data) => {
    for (const image of page.current?.querySelectorAll(`img[data-key="${key}"]`) ?? []) {
      image.setAttribute('data-state', data ? 'shown' : 'missing');
      if (data) image.setAttribute('src', data);
    }
  });

  function report() {
    if (!page.current?.clientHeight) return;
    const tapped = page.current.querySelector<HTMLElement>('.tap :checked');
    tapped?.click();
    if (tapped) onTap({ ...(tapped.dataset as DOMStringMap & TextTap) });
    if (height.current !== page.current.scrollHeight) {
      height.current = page.current.scrollHeight;
      const blocks = [...page.current.querySelectorAll<HTMLElement>(TEXT_BLOCKS)];
      onLayout([0, ...blocks.map(topOf), height.current]);
    }
    onScroll(page.current);
  }

  async function onLoad({ contentDocument }: HTMLIFrameElement) {
    await contentDocument?.fonts.ready;
    page.current = contentDocument?.documentElement;
    height.current = 0;
    contentDocument?.addEventListener('keydown', tapOnEnter);
    report();
    fillPictures();
  }

  const look = useEffectEvent(report);
  // A layout effect, so that the last look comes while the frame is still in the page.
  useLayoutEffect(() => {
    const timer = setInterval(() => look(), LOOK_EVERY_MS);
    return () => {
      clearInterval(timer);
      look();
    };
  }, []);

  return (
    <iframe
      // A new frame for each look, since loading another page into the old one would add to the browser's history.
      key={html}
      title={t('player.text')}
      srcDoc={html}
      sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
      onLoad={(event) => void onLoad(event.currentTarget)}
    />
  );
}
