import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ServicesContext } from '@/hooks/client/useServices';
import { usePreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

beforeEach(() => usePreferences.setState(usePreferences.getInitialState()));

/** Starts the whole app on the given services, with their user signed in unless told otherwise. */
export async function launch(services, { at = '/', signedIn = true } = {}) {
  useSessionStore.setState({ session: signedIn ? await services.signIn.logIn() : null, destination: null });
  return relaunch(services, at);
}

/** Starts it from what the device holds. */
export function relaunch(services, at = '/') {
  return renderRouter('./mobile/app', {
    initialUrl: at,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}

/** Strings outside a `Text`, which a browser shows and a phone doesn't. */
export function strayText(nodes = screen.toJSON()) {
  return [nodes ?? []].flat().flatMap((node) => {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : strayText(node.children);
  });
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
  expect(strayText()).toEqual([]);
}
