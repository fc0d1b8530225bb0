import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { disk } from './doubles/fileSystem';
import { phone } from './doubles/localization';
import { setNetwork } from './doubles/netinfo';
import { notifications } from './doubles/notifications';
import 'react-native-gesture-handler/jestSetup';
import './doubles/androidCalendar';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () => require('./doubles/asyncStorage'));
jest.mock('@react-native-community/netinfo', () => require('./doubles/netinfo'));
jest.mock('expo-file-system', () => require('./doubles/fileSystem'));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: require('./doubles/localization').getLocales,
}));
jest.mock('expo-notifications', () => require('./doubles/notifications'));
jest.mock('expo-video', () => require('./doubles/video'));
jest.mock('react-native-webview', () => require('./doubles/webView'));
jest.mock('expo/dom/internal', () => ({ WebView: require('./doubles/webView').DomComponent }));
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
  useFlashListContext: () => undefined,
}));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  setNetwork('wifi');
  disk.reset();
  phone.reset();
  notifications.reset();
  await AsyncStorage.clear();
});
