import { useRef, useState } from 'react';
import { WebView } from 'react-native-webview';
import { useReading } from '@/hooks/player/useReading';
import { useTextPictures } from '@/hooks/player/useTextPictures';
import { useColors, useFontScale, usePaletteName } from '@/hooks/ui/useTheme';
import { openOutside } from '@/lib/openOutside';
import type { Scroll } from '@/lib/scroll';
import { TEXT_BLOCKS } from '@/lib/textPlace';
import { usePreferences } from '@/stores/preferences';
import { type LessonBodyProps, lessonDocument } from './lessonDocument';
import type { TextTap } from './textTaps';

// As a number, since Android's web view takes no name for it. Without one, a flick stops short on iOS.
const NORMAL_DECELERATION = 0.998;

/** Runs in the page. After each layout it waits to be placed, and from then on reports its scrolling. */
const WATCH = `(function () {
  var page = document.documentElement;
  var height, placed;
  function send(message) { ReactNativeWebView.postMessage(JSON.stringify(message)); }
  function topOf(block) { return block ? block.offsetTop + topOf(block.offsetParent) : 0; }
  function report() {
    if (!page.clientHeight) return;
    if (height !== page.scrollHeight) {
      height = page.scrollHeight;
      placed = false;
      send([0].concat(Array.from(page.querySelectorAll('${TEXT_BLOCKS}'), topOf), height));
    }
    if (placed) send({ scrollTop: scrollY, scrollHeight: height, clientHeight: page.clientHeight });
  }
  window.placeAt = function (offset) { scrollTo(0, offset); placed = true; report(); };
  window.showPicture = function (key, data) {
    page.querySelectorAll('img[data-key="' + key + '"]').forEach(function (image) {
      image.dataset.state = data ? 'shown' : 'missing';
      image.onload = report;
      if (data) image.src = data;
    });
  };
  page.onchange = function (event) { event.target.checked = false; send(Object.assign({}, event.target.dataset)); };
  onscroll = onresize = report;
  report();
})(); true;`;

export function LessonBody({ tracker, onEnd, onTap, ...words }: LessonBodyProps) {
  const view = useRef<WebView>(null);
  const { onLayout, onScroll } = useReading(tracker, onEnd, (offset) =>
    view.current?.injectJavaScript(`window.placeAt && placeAt(${offset}); true;`),
  );
  const [crashes, setCrashes] = useState(0);
  // iOS ignores the system's text size here, so the page applies it and Android's own zoom is off.
  const scale = usePreferences((preferences) => preferences.readingScale) * useFontScale();
  const revive = () => setCrashes(crashes + 1);

  const fillPictures = useTextPictures(words, (key, data) =>
    view.current?.injectJavaScript(`window.showPicture && showPicture("${key}", "${data ?? ''}"); true;`),
  );

  function watch() {
    view.current?.injectJavaScript(WATCH);
    fillPictures();
  }

  function hear(report: number[] | Scroll | TextTap) {
    if (Array.isArray(report)) onLayout(report);
    else if ('kind' in report) onTap(report);
    else onScroll(report);
  }

  return (
    <WebView
      key={crashes}
      ref={view}
      source={{ html: lessonDocument(words, { palette: usePaletteName(), scale }) }}
      style={{ backgroundColor: useColors().card }}
      textZoom={100}
      originWhitelist={['*']}
      allowsLinkPreview={false}
      decelerationRate={NORMAL_DECELERATION}
      onLoadEnd={watch}
      onMessage={({ nativeEvent }) => hear(JSON.parse(nativeEvent.data) as Parameters<typeof hear>[0])}
      onOpenWindow={({ nativeEvent }) => openOutside(nativeEvent.targetUrl)}
      onShouldStartLoadWithRequest={({ url }) => {
        openOutside(url);
        return url === 'about:blank';
      }}
      // The system ends a web view's process when memory runs short.
      onContentProcessDidTerminate={revive}
      onRenderProcessGone={revive}
    />
  );
}
