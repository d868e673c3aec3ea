import { createContext, runInContext, type Script } from 'node:vm';
import type { Device, Notification } from './device';
import { expoGlobal } from './expo-modules';
import { type Host, registry } from './host';
import { reactNativeModules } from './react-native-modules';
import { Timers } from './timers';
import { KNOWN_VIEWS, Views } from './views';

const NOT_IN_HERMES = [
  'PluralRules',
  'Segmenter',
  'Locale',
  'ListFormat',
  'RelativeTimeFormat',
  'DisplayNames',
];

/** Expo looks for these among its own modules and then among React Native's. A release has none. */
const ABSENT = {
  ExpoGo: null,
  ExpoUpdates: null,
  NativeModulesProxy: null,
  NativeUnimoduleProxy: null,
  EXDevLauncher: null,
};

const ERROR_LEVEL = 3;
const FRAME_MS = 16;

/** One run of the app, from launch to kill: the bundle, with only the globals that a phone would give it. */
export class AppProcess implements Host {
  readonly timers = new Timers();
  readonly requests = new Map<number, AbortController>();
  readonly views = new Views(this);
  readonly expo: ReturnType<typeof expoGlobal>;
  /** Android's back button was not taken by any screen. */
  wasLeft = false;
  private globals: Record<string, any> | undefined;

  constructor(
    readonly device: Device,
    readonly fault: Host['fault'],
    launchedBy?: Notification,
  ) {
    this.expo = expoGlobal(this, launchedBy);
  }

  emit = (event: string, payload?: unknown) => this.globals?.__rctDeviceEventEmitter.emit(event, payload);

  run(bundle: Script) {
    const { after, every, clear } = this.timers;
    const modules = reactNativeModules(this, () => (this.wasLeft = true));
    const globals = (this.globals = createContext({
      ...{ TextEncoder, atob, btoa, HermesInternal: { hasPromise: () => true } },
      ...{ setTimeout: after, setInterval: every, clearTimeout: clear, clearInterval: clear },
      requestAnimationFrame: (draw) => after(() => draw(performance.now()), FRAME_MS),
      cancelAnimationFrame: clear,
      nativePerformanceNow: () => performance.now(),
      nativeLoggingHook: (message: string, level: number) => level >= ERROR_LEVEL && this.fault(message),
      nativeModuleProxy: registry(this, { ...modules, ...ABSENT }),
      nativeFabricUIManager: this.views.manager,
      __nativeComponentRegistry__hasComponent: (name: string) => KNOWN_VIEWS.has(name),
      RN$Bridgeless: true,
      RN$LegacyInterop_UIManager_getConstants: () => ({ RNSScreen: {} }),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
      RN$registerCallableModule: () => undefined,
      expo: { ...this.expo, modules: registry(this, { ...this.expo.modules, ...ABSENT }) },
    }));
    for (const name of NOT_IN_HERMES) runInContext(`delete Intl.${name}`, globals);
    bundle.runInContext(globals, { displayErrors: false });
    globals.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  }

  /** At once, with no chance to save. */
  kill() {
    this.timers.stop();
    this.globals = undefined;
  }
}
