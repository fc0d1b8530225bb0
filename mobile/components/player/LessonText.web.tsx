import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { FONT_FACES } from '@/constants/fonts.web';
import { useRelocations } from '@/hooks/lessonTracker';
import { useReading } from '@/hooks/reading';
import { usePaletteName } from '@/hooks/theme';
import { t } from '@/locales';
import { usePreferences } from '@/stores/preferences';
import { lessonDocument, type LessonTextProps } from './lessonDocument';

// Safari delivers no events from a frame that may not run scripts, so its scrolling is polled.
const LOOK_EVERY_MS = 150;

export function LessonText({ tracker, onEnd, ...words }: LessonTextProps) {
  const page = useRef<Element>(undefined);
  const { goToPlace, onScroll } = useReading(tracker, onEnd, (ratio) =>
    page.current?.scrollTo(0, ratio * page.current.scrollHeight),
  );
  const scale = usePreferences((preferences) => preferences.readingScale);
  const html = lessonDocument(words, { palette: usePaletteName(), scale, fontFaces: FONT_FACES });

  function report() {
    if (page.current?.clientHeight) onScroll(page.current);
  }

  async function onLoad({ contentDocument }: HTMLIFrameElement) {
    await contentDocument?.fonts.ready;
    page.current = contentDocument?.documentElement;
    goToPlace();
    report();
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
  useRelocations(tracker, goToPlace);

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
