import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useReducer, useRef } from 'react';
import { flushSync } from 'react-dom';
import { useClient } from '@/hooks/client/useServices';
import { LOADED_HOME, presentLook, thisHour } from '@/lib/lastHome';

/** By then the cards have risen into place. */
const SETTLED_MS = 600;

const copyOf = (element: Element) => element.cloneNode(true) as Element;

/** The page around Home. Other screens stay in it while hidden, and may hold other people's details. */
function copyFrame() {
  const frame = copyOf(document.getElementById('root') as Element);
  for (const screen of frame.querySelectorAll('[data-screen]'))
    if (!screen.querySelector(LOADED_HOME)) screen.remove();
  return { frame, look: presentLook() };
}

function ownCss() {
  const sheets = [...document.styleSheets].filter(({ href }) => !href);
  return sheets.flatMap(({ cssRules }) => [...cssRules].map(({ cssText }) => cssText)).join('');
}

function pictureIn({ frame, look }: ReturnType<typeof copyFrame>, home: Element) {
  frame.querySelector(LOADED_HOME)?.replaceWith(copyOf(home));
  // Neither a message of the moment nor an address in this page's memory will hold next time.
  const passing = frame.querySelectorAll(
    '[role=alert], [data-of-the-moment], [src^="blob:"], [style*="blob:"]',
  );
  for (const element of passing) element.remove();
  return { markup: frame.innerHTML, css: ownCss(), look, hour: thisHour() };
}

/** Keeps a picture of Home, with all that was learned up to leaving, for `page/lastHome.ts` to show next time. */
export function useKeepLastHome(shown: object | undefined) {
  const { pictures } = useClient();
  const inView = useIsFocused() && Boolean(shown);
  const around = useRef<ReturnType<typeof copyFrame>>(undefined);
  const [, drawAgain] = useReducer((count: number) => count + 1, 0);

  const forget = () => void pictures.remove(['home']);
  const keep = useEffectEvent(() => {
    const home = document.querySelector(LOADED_HOME);
    if (inView) around.current = copyFrame();
    if (!home || around.current?.look !== presentLook()) return forget();
    pictures.write('home', pictureIn(around.current, home)).catch(forget);
  });

  useEffect(() => {
    if (!inView) return;
    around.current ??= copyFrame();
    const timer = setTimeout(keep, SETTLED_MS);
    return () => clearTimeout(timer);
  }, [inView, shown]);

  useEffect(() => {
    // A crash must not leave one that is behind what was done on other screens.
    if (!inView) void pictures.remove(['home']);
  }, [inView, pictures]);

  useEffect(() => {
    function onLeaving() {
      if (!document.hidden) return;
      // Out of view, Home doesn't follow its data.
      flushSync(drawAgain);
      keep();
    }
    document.addEventListener('visibilitychange', onLeaving);
    return () => document.removeEventListener('visibilitychange', onLeaving);
  }, []);
}
