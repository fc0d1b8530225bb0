import { useRef, useState } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { useRelocations } from '@/hooks/lessonTracker';
import { type Scroll, useReading } from '@/hooks/reading';
import { useColors, useFontScale, usePaletteName } from '@/hooks/theme';
import { usePreferences } from '@/stores/preferences';
import { lessonDocument, type LessonTextProps } from './lessonDocument';

// As a number, since Android's web view takes no name for it. Without one, a flick stops short on iOS.
const NORMAL_DECELERATION = 0.998;

/** Scrolls to the place, then reports from inside the page: a page that fits never scrolls for the app to see. */
function watchFrom(ratio: number) {
  return `(function () {
    var page = document.documentElement;
    var placed = false;
    function report() {
      if (!page.clientHeight) return;
      if (!placed) scrollTo(0, ${ratio} * page.scrollHeight);
      placed = true;
      var scroll = { scrollTop: scrollY, scrollHeight: page.scrollHeight, clientHeight: page.clientHeight };
      ReactNativeWebView.postMessage(JSON.stringify(scroll));
    }
    onscroll = onresize = report;
    report();
  })(); true;`;
}

function openOutside(url: string) {
  if (/^(https?|mailto|tel):/i.test(url)) Linking.openURL(url).catch(() => undefined);
}

export function LessonText({ tracker, onEnd, ...words }: LessonTextProps) {
  const view = useRef<WebView>(null);
  const { goToPlace, onScroll } = useReading(tracker, onEnd, (ratio) =>
    view.current?.injectJavaScript(watchFrom(ratio)),
  );
  const [crashes, setCrashes] = useState(0);
  // iOS ignores the system's text size here, so the page applies it and Android's own zoom is off.
  const scale = usePreferences((preferences) => preferences.readingScale) * useFontScale();
  const revive = () => setCrashes(crashes + 1);
  useRelocations(tracker, goToPlace);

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
      onLoadEnd={goToPlace}
      onMessage={({ nativeEvent }) => onScroll(JSON.parse(nativeEvent.data) as Scroll)}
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
