/** Whether this is the web app in a window of its own, with no browser around it. */
export function isInstalledWindow() {
  return process.env.EXPO_OS === 'web' && matchMedia('(display-mode: standalone)').matches;
}

/** Which steps install the web app in this browser, if any do. Nothing but its name tells where its menus are. */
export function installWay({ userAgent, maxTouchPoints }: Pick<Navigator, 'userAgent' | 'maxTouchPoints'>) {
  const is = (pattern: RegExp) => pattern.test(userAgent);
  // An iPad calls itself a Mac.
  if (is(/iPhone|iPad|iPod/) || (is(/Macintosh/) && maxTouchPoints > 1)) {
    if (is(/CriOS|FxiOS|EdgiOS/)) return 'iosOther';
    return is(/Version\/.*Safari\/[\d.]+$/) ? 'iosSafari' : 'iosInApp';
  }
  if (is(/SamsungBrowser/)) return 'samsung';
  if (is(/Android/)) return is(/; wv\)/) ? 'androidInApp' : 'android';
  if (is(/Chrome\//)) return 'computer';
  return is(/Macintosh.*Version\/(1[7-9]|[2-9]\d)/) ? 'macSafari' : undefined;
}

export type InstallWay = NonNullable<ReturnType<typeof installWay>>;

export const isOnComputer = (way: InstallWay) => way === 'computer' || way === 'macSafari';
