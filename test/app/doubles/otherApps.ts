import { Linking, Platform } from 'react-native';

/** Gives the phone apps for these schemes, after RCTLinkingManager and IntentModule. Returns what they are handed. */
export function installApps(...schemes) {
  const opened = [];
  jest.spyOn(Linking, 'openURL').mockImplementation(async (url) => {
    const [, scheme, recipient] = /^(\w+):([!-~]+)$/.exec(url) ?? [];
    if (!schemes.includes(scheme))
      throw new Error(Platform.OS === 'ios' ? `Unable to open URL: ${url}` : `Could not open URL '${url}'`);
    opened.push([scheme, decodeURIComponent(recipient)]);
    return true;
  });
  return opened;
}
