import { create } from 'zustand';
import { type InstallWay, installWay, isInstalledWindow } from '@/lib/installation';

interface Installation {
  /** Absent where the app is installed already, or can't be. */
  way?: InstallWay;
  /** Chromium's own dialog, which can be opened once. */
  dialog?: { prompt: () => Promise<unknown> };
}

export const useInstallation = create<Installation>(() => ({}));

/** To be called as the app starts, since the browser offers its dialog only once. */
export function watchInstallation() {
  if (process.env.EXPO_OS !== 'web' || isInstalledWindow()) return;
  useInstallation.setState({ way: installWay(navigator) });
  addEventListener('beforeinstallprompt', (event) => {
    // Or the browser would ask in the middle of signing up.
    event.preventDefault();
    useInstallation.setState({ dialog: event as Event & Installation['dialog'] });
  });
  addEventListener('appinstalled', () => useInstallation.setState({}, true));
}
