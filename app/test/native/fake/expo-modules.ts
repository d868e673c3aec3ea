import { randomFillSync, randomUUID } from 'node:crypto';
import type { Notification } from './device';
import type { Host } from './host';

class EventEmitter {
  #listeners = new Set<{ event: string; listener: (payload) => void }>();

  addListener(event: string, listener: (payload) => void) {
    const entry = { event, listener };
    this.#listeners.add(entry);
    return { remove: () => this.#listeners.delete(entry) };
  }

  emit(event: string, payload?: unknown) {
    for (const entry of this.#listeners) if (entry.event === event) entry.listener(payload);
  }
}

const emitting = <Members extends object>(members: Members) => Object.assign(new EventEmitter(), members);

const tapOn = ({ request }: Notification) => ({
  actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  notification: { request },
});

function notifications({ device, timers }: Host, launchedBy: Notification | undefined) {
  let lastTap = launchedBy ? tapOn(launchedBy) : null;
  const channels = new Set<string>();
  const scheduled = new Map<string, Notification['request']>();
  const permission = async () => ({ granted: device.allowsNotifications });

  // While the app is open, the phone asks it how each notification is to be shown.
  const handler = emitting({
    async handleNotificationAsync(id: string, { shouldShowBanner, shouldPlaySound }) {
      const request = scheduled.get(id)!;
      // Android needs a channel for a banner, and ExpoNotificationBuilder.kt silences one without sound.
      const heard =
        device.platform === 'ios' || (shouldPlaySound && channels.has((request.trigger as any)?.channelId));
      device.tray.push({ request, banner: shouldShowBanner && heard });
    },
  });

  return {
    ExpoNotificationsHandlerModule: handler,
    ExpoNotificationScheduler: {
      async scheduleNotificationAsync(identifier: string, content, trigger) {
        const request = JSON.parse(JSON.stringify({ identifier, content, trigger }));
        scheduled.set(identifier, request);
        timers.after(() =>
          handler.emit('onHandleNotification', { id: identifier, notification: { request } }),
        );
        return identifier;
      },
    },
    ExpoNotificationsEmitter: emitting({
      getLastNotificationResponse: () => lastTap,
      clearLastNotificationResponse: () => (lastTap = null),
    }),
    ExpoNotificationChannelManager: { setNotificationChannelAsync: async (id: string) => channels.add(id) },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: permission,
      requestPermissionsAsync: permission,
    },
    ExpoNotificationPresenter: {
      dismissAllNotificationsAsync: async () => (device.tray = []),
      dismissNotificationAsync: async (id: string) =>
        (device.tray = device.tray.filter(({ request }) => request.identifier !== id)),
    },
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },

    // The package loads these, and the app must not use them.
    ExpoApplication: {},
    ExpoBackgroundNotificationTasksModule: {},
    ExpoBadgeModule: {},
    ExpoNotificationCategoriesModule: {},
    ExpoNotificationChannelGroupManager: {},
    ExpoPushTokenManager: emitting({}),
    ExpoTopicSubscriptionModule: {},
  };
}

const printing = ({ device }: Host) => ({
  async print({ html }) {
    device.printed.push(html);
    // Android resolves as soon as its dialog opens, whatever the person then does.
    if (device.closesPrintDialog && device.platform === 'ios') {
      throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
    }
  },
});

/** The `expo` global, through which Expo's packages reach their native halves. */
export function expoGlobal(host: Host, launchedBy?: Notification) {
  const { device } = host;
  const modules = {
    ...notifications(host, launchedBy),
    ExpoAsset: { downloadAsync: async (uri: string) => uri },
    ExpoCrypto: { getRandomValues: randomFillSync },
    ExpoCryptoAES: { EncryptionKey: Object, SealedData: Object },
    ExpoFetchModule: { NativeRequest: EventEmitter, NativeResponse: EventEmitter },
    ExpoFontLoader: { getLoadedFonts: () => [], loadAsync: async () => undefined },
    ExpoFontUtils: {},
    ExpoLinearGradient: {},
    ExpoLocalization: emitting({
      getLocales: () =>
        device.languages.map((languageTag) => ({ languageTag, languageCode: languageTag.split('-')[0] })),
    }),
    ExponentConstants: {
      executionEnvironment: 'bare',
      manifest: JSON.stringify({ extra: { apiUrl: device.apiUrl } }),
    },
    ExpoPrint: printing(host),
    ExpoSecureStore: {
      getValueWithKeyAsync: async (name: string) => device.keychain.get(name) ?? null,
      setValueWithKeyAsync: async (value: string, name: string) => device.keychain.set(name, value),
      deleteValueWithKeyAsync: async (name: string) => device.keychain.delete(name),
    },
  };
  // By this Expo tells a module that sends its own events.
  for (const [name, module] of Object.entries(modules)) Object.assign(module, { __expo_module_name__: name });
  return {
    modules,
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
}
