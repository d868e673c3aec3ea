import { type Host, ignoring, listened } from './host';
import { networking } from './networking';

const window = { width: 360, height: 780, scale: 2, fontScale: 1 };

export const SAFE_AREA = {
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
  frame: { x: 0, y: 0, width: window.width, height: window.height },
};

const constants = (values: object) => ({ getConstants: () => values });

export const connection = ({ airplaneMode }: Host['device']) =>
  airplaneMode ? { type: 'none', isConnected: false } : { type: 'cellular', isConnected: true, details: {} };

function asyncStorage({ device, device: { storage }, timers }: Host) {
  return {
    getAllKeys: (done) => timers.after(done, 0, null, [...storage.keys()]),
    multiGet(names: string[], done) {
      if (names.some((name) => device.stuckEntries?.test(name))) return;
      timers.after(
        done,
        0,
        null,
        names.map((name) => [name, storage.get(name) ?? null]),
      );
    },
    multiSet(entries: [string, string][], done) {
      for (const [name, value] of entries) storage.set(name, value);
      timers.after(done);
    },
    multiRemove(names: string[], done) {
      for (const name of names) storage.delete(name);
      timers.after(done);
    },
  };
}

/** Every animation ends at once. */
const animation = ({ timers }: Host) => ({
  ...listened,
  ...ignoring(`
    startOperationBatch finishOperationBatch createAnimatedNode dropAnimatedNode getValue stopAnimation
    connectAnimatedNodes disconnectAnimatedNodes connectAnimatedNodeToView disconnectAnimatedNodeFromView
    setAnimatedNodeValue restoreDefaultValues addAnimatedEventToView removeAnimatedEventFromView
    startListeningToAnimatedNodeValue stopListeningToAnimatedNodeValue`),
  startAnimatingNode: (_id, _node, { toValue }, done) =>
    timers.after(done, 0, { finished: true, value: toValue }),
});

/** React Native's own modules, and those of libraries that are not Expo's. */
export const reactNativeModules = (host: Host, leaveApp: () => void) => ({
  AccessibilityInfo: ignoring('announceForAccessibility'),
  AccessibilityManager: ignoring('announceForAccessibility'),
  Appearance: { ...listened, getColorScheme: () => 'light' },
  AppState: { ...listened, ...constants({ initialAppState: 'active' }), ...ignoring('getCurrentAppState') },
  DeviceEventManager: { invokeDefaultBackPressHandler: leaveApp },
  DeviceInfo: constants({ Dimensions: { window, screen: window } }),
  ExceptionsManager: { reportException: ({ message }) => host.fault(message) },
  I18nManager: constants({ isRTL: false }),
  NativeAnimatedModule: animation(host),
  NativeAnimatedTurboModule: animation(host),
  NativeDOMCxx: {
    linkRootNode: () => ({}),
    ...ignoring('measure measureLayout setNativeProps getParentNode'),
  },
  NativeMicrotasksCxx: { queueMicrotask },
  // Each flag keeps the default that JavaScript has for it.
  NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => undefined }),
  Networking: networking(host),
  PlatformConstants: constants({
    Version: 35,
    osVersion: '18.0',
    interfaceIdiom: 'phone',
    reactNativeVersion: { major: 0, minor: 86, patch: 0 },
  }),
  SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
  StatusBarManager: {
    ...listened,
    ...constants({ HEIGHT: SAFE_AREA.insets.top }),
    ...ignoring('setStyle setHidden setColor setTranslucent setNetworkActivityIndicatorVisible'),
  },

  RNCAsyncStorage: asyncStorage(host),
  RNCNetInfo: { ...listened, ...ignoring('configure'), getCurrentState: async () => connection(host.device) },
  RNCSafeAreaContext: constants({ initialWindowMetrics: SAFE_AREA }),
  RNGestureHandlerModule: ignoring(
    'install createGestureHandler attachGestureHandler updateGestureHandler dropGestureHandler flushOperations',
  ),
  RNSModule: {},

  // Loaded, but with no part in any test.
  BlobModule: { ...constants({}), ...ignoring('addNetworkingHandler') },
  ImageLoader: {},
  IntentAndroid: {},
  KeyboardObserver: listened,
  LinkingManager: listened,
  ModalManager: listened,
  SoundManager: ignoring('playTouchSound'),
  WebSocketModule: listened,
  FileReaderModule: {},

  // Looked for, and done without.
  NativePerformanceCxx: null,
  PlatformLocalStorage: null,
  RNC_AsyncSQLiteDBStorage: null,
  FrameRateLogger: null,
});
