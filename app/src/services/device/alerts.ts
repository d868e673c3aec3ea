import type { Kind } from '@employee-records/core';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { deviceStorage } from './storage';

/** Where tapping an alert leads. Without an id, to the list; without a kind, to Home. */
export type AlertTarget = { mine: boolean; kind?: Kind; id?: string };

/** Put into words as it is shown, so that one inside a page follows a change of language. */
export interface Alert {
  title(): string;
  body(): string;
  target: AlertTarget;
}

const CHANNEL = 'applications';
const ASKED = 'notification-permission-asked';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Asks for permission, once on a device. */
export async function prepareAlerts(): Promise<void> {
  // Android asks nothing until a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('alerts.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  if (await deviceStorage.get(ASKED)) return;
  await deviceStorage.set(ASKED, 'yes');
  await Notifications.requestPermissionsAsync();
}

export async function raiseAlert({ title, body, target }: Alert): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: target.id,
    content: { title: title(), body: body(), data: target },
    trigger: { channelId: CHANNEL },
  });
}

/** Takes away the alert about one application, if it is still there. */
export const withdrawAlert = (id: string): Promise<void> => Notifications.dismissNotificationAsync(id);

export async function clearAlerts(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.dismissAllNotificationsAsync();
}

/** Also reports the tap that started the app, if one did. */
export function watchAlertTaps(open: (target: AlertTarget) => void): () => void {
  function handle(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data as AlertTarget);
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
