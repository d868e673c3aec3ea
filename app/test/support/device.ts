// Stand-ins for the phone's native parts. Everything above them is the app's own code.
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });
process.env.no_proxy = '*';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens: () => undefined,
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (name) => keychain.get(name) ?? null,
    setItemAsync: async (name, value) => void keychain.set(name, value),
    deleteItemAsync: async (name) => void keychain.delete(name),
  };
});

jest.mock('expo-notifications', () => {
  const tray = { answer: true, granted: false, asked: 0, shown: [], onTap: undefined };
  return {
    tray,
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: () => undefined,
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: async () => ({ granted: tray.granted }),
    requestPermissionsAsync: async () => Object.assign(tray, { granted: tray.answer, asked: tray.asked + 1 }),
    scheduleNotificationAsync: async ({ identifier, content }) => tray.shown.push({ identifier, ...content }),
    dismissNotificationAsync: async (id) =>
      void (tray.shown = tray.shown.filter(({ identifier }) => identifier !== id)),
    dismissAllNotificationsAsync: async () => void (tray.shown = []),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: () => undefined,
    addNotificationResponseReceivedListener(listener) {
      tray.onTap = (content) => listener({ notification: { request: { content } } });
      return { remove: () => (tray.onTap = undefined) };
    },
  };
});

beforeEach(async () => {
  // Replies come from a real server whenever they come, so tests wait for results instead of wrapping updates.
  (globalThis as any).IS_REACT_ACT_ENVIRONMENT = false;
  await require('@react-native-async-storage/async-storage').clear();
  require('expo-secure-store').keychain.clear();
  Object.assign(require('expo-notifications').tray, { answer: true, granted: false, asked: 0, shown: [] });
});

// Lets the last calls and animations of an unmounted app end before the environment does.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 1500)));
