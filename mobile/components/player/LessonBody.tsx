import { useRef, useState } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { useReading } from '@/hooks/player/useReading';
import { useColors, useFontScale, usePaletteName } from '@/hooks/ui/useTheme';
import type { Scroll } from '@/lib/scroll';
import { TEXT_BLOCKS } from '@/lib/textPlace';
import { usePreferences } from '@/stores/preferences';
import { lessonDocument, type LessonTextProps } from './lessonDocument';

// As a number, since Android's web view takes no name for it. Without one, a flick stops short on iOS.
const NORMAL_DECELERATION = 0.998;

/** Runs in the page. After each layout it waits to be placed, and from then on reports its scrolling. */
const WATCH = `(function () {
  var page = document.documentElement;
  var height, placed;
  function send(message) { ReactNativeWebView.postMessage(JSON.stringify(message)); }
  function report() {
    if (!page.clientHeight) return;
    if (height !== page.scrollHeight) {
      height = page.scrollHeight;
      placed = false;
      send([0].concat(Array.from(page.querySelectorAll('${TEXT_BLOCKS}'), (block) => block.offsetTop), height));
    }
    if (placed) send({ scrollTop: scrollY, scrollHeight: height, clientHeight: page.clientHeight });
  }
  window.placeAt = function (offset) { scrollTo(0, offset); placed = true; report(); };
  onscroll = onresize = report;
  report();
})(); true;`;

function openOutside(url: string) {
  if (/^(https?|mailto|tel):/i.test(url)) Linking.openURL(url).catch(() => undefined);
}

export function LessonText({ tracker, onEnd, ...words }: LessonTextProps) {
  const view = useRef<WebView>(null);
  const { onLayout, onScroll } = useReading(tracker, onEnd, (offset) =>
    view.current?.injectJavaScript(`window.placeAt && placeAt(${offset}); true;`),
  );
  const [crashes, setCrashes] = useState(0);
  // iOS ignores the system's text size here, so the page applies it and Android's own zoom is off.
  const scale = usePreferences((preferences) => preferences.readingScale) * useFontScale();
  const revive = () => setCrashes(crashes + 1);

  function hear(report: number[] | Scroll) {
    if (Array.isArray(report)) onLayout(report);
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
      onLoadEnd={() => view.current?.injectJavaScript(WATCH)}
      onMessage={({ nativeEvent }) => hear(JSON.parse(nativeEvent.data) as number[] | Scroll)}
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
