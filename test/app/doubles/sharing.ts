import { Platform } from 'react-native';
import { File } from './fileSystem';

/** The system's share sheet, after expo-sharing's SharingModule in Swift and Kotlin. It is open until `close`. */
export const shareSheet = {
  showing: undefined,
  close() {
    shareSheet.showing?.resolve();
    shareSheet.showing = undefined;
  },
};

export const shareAsync = jest.fn(async (url, { mimeType } = {}) => {
  if (!url.startsWith('file://')) throw new Error('Only local file URLs are supported');
  const file = new File(url);
  if (!file.exists) throw new Error("You don't have access to the provided file");
  if (shareSheet.showing && Platform.OS === 'android')
    throw new Error('Another share request is being processed now.');
  // iOS goes by the name's extension alone.
  const type = Platform.OS === 'android' ? mimeType : file.name.split('.').at(-1);
  return new Promise((resolve) => (shareSheet.showing = { file, type, resolve }));
});
