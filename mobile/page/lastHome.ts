// A script of its own, for a return visit. It shows Home as it was left until the app has drawn its own.
import { DEVICE_FORMAT } from '@/constants/deviceFormat';
import { type LastHome, presentLook, thisHour } from '@/lib/lastHome';
import { standInForApp } from './handOver';
import { storedSession } from './stored';

const OWN_CSS = '#last-home * { touch-action: none }';
const WITHOUT_TIMES = '#last-home [data-by-the-clock] { visibility: hidden }';

/** Each picture serves once, since whatever this visit does may outdate it. */
function takePicture() {
  const session = storedSession();
  if (!session) return undefined;
  const key = `${DEVICE_FORMAT}/${session.user.id}/pictures/home`;
  const picture = JSON.parse(localStorage.getItem(key) ?? 'null') as LastHome | null;
  localStorage.removeItem(key);
  return picture?.look === presentLook() ? picture : undefined;
}

function show({ markup, css, hour }: LastHome) {
  const early = Object.assign(document.createElement('div'), { id: 'last-home', innerHTML: markup });
  const textContent = css + OWN_CSS + (hour === thisHour() ? '' : WITHOUT_TIMES);
  // It gives way to Home, or to whatever else the app has to show, such as Sign-in or an error.
  standInForApp(early, Object.assign(document.createElement('style'), { textContent }), (app) =>
    Boolean(app.querySelector('button')),
  );
}

/** This page only fetches the app's scripts. Once they run, a slow phone draws nothing for a second. */
function startApp() {
  for (const { href } of document.querySelectorAll<HTMLLinkElement>('link[as=script]'))
    document.head.append(Object.assign(document.createElement('script'), { src: href, async: false }));
}

try {
  const picture = takePicture();
  if (picture && location.pathname === '/' && !document.hidden) show(picture);
} finally {
  if (document.getElementById('last-home')) requestAnimationFrame(() => setTimeout(startApp));
  else startApp();
}
