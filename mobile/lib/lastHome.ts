import { DEVICE_FORMAT } from '@/constants/deviceFormat';

// What the app and the page's early script agree on. That script must stay tiny, so this imports nothing large.

/** Home as a browser last drew it, which the page shows while the app starts. */
export interface LastHome {
  markup: string;
  css: string;
  look: string;
  hour: string;
}

/** Marks Home's own part of the page, once it has its courses. */
export const homeMark = (loaded: boolean) => loaded && { dataSet: { home: true } };
export const LOADED_HOME = '[data-home]';

/** Marks words that go by the clock. An older picture leaves them blank. */
export const BY_THE_CLOCK = { dataSet: { byTheClock: true } };

/** Marks what may no longer hold at the next visit, such as being offline. A picture leaves it out. */
export const OF_THE_MOMENT = { dataSet: { ofTheMoment: true } };

export const thisHour = () => `${new Date().toDateString()} ${new Date().getHours()}`;

/** All that a picture depends on beside its data: the release, the window, and the person's settings. */
export function presentLook() {
  return JSON.stringify([
    document.querySelector('meta[name=release]')?.getAttribute('content'),
    innerWidth,
    matchMedia('(prefers-color-scheme: dark)').matches,
    getComputedStyle(document.documentElement).fontSize,
    navigator.languages,
    localStorage.getItem(`${DEVICE_FORMAT}/preferences`),
  ]);
}
