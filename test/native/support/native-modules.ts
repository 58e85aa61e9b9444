// Stand-ins for the parts of libraries that are written in Swift and Kotlin. All of the app's own files run.
import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./phone-files'));
jest.mock('expo-linking', () => ({ createURL: () => 'stayswept://' }));
jest.mock('expo-video', () => ({ VideoView: 'VideoView', useVideoPlayer: () => ({}) }));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'PT' }],
  getCalendars: () => [{ timeZone: 'Europe/Lisbon' }],
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  const checked = (key: string) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore refuses the key ${key}`);
    return key;
  };
  return {
    getItemAsync: async (key: string) => keychain.get(checked(key)) ?? null,
    setItemAsync: async (key: string, value: string) => void keychain.set(checked(key), value),
    deleteItemAsync: async (key: string) => void keychain.delete(checked(key)),
  };
});

jest.mock('expo-location', () => {
  const permission = async () => ({ status: 'granted', granted: true });
  return {
    ...jest.requireActual<object>('expo-location'),
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    getCurrentPositionAsync: async () => ({ coords: { latitude: 38.7079, longitude: -9.1436 } }),
  };
});

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual<object>('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  getPendingResultAsync: async () => null,
}));

// Jest has no XMLHttpRequest that reaches a server, so axios goes through Node's HTTP.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
