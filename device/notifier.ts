import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NoticePermission, NoticeTarget, Notifier } from '@/lib/services/notifier';

const CHANNEL_ID = 'reminders';

/** Creates Android's channel if it is missing. False when the keeper has switched it off. */
async function openChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'Turning, candling, lockdown, hatch and brooder checks',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

/** Android shows its prompt only once a channel exists, and its answer ignores that channel. */
async function permissionBy(
  check: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<NoticePermission> {
  const channelIsOn = await openChannel();
  const { status } = await check();
  return channelIsOn ? status : 'denied';
}

function textOrNothing(value: unknown): string | undefined {
  return typeof value === 'string' ? value : undefined;
}

function onTap(listener: (target: NoticeTarget) => void): () => void {
  let lastTap = '';

  // The tap that launched the app can arrive both as the last response and as an event.
  function report({ notification }: Notifications.NotificationResponse): void {
    const tap = `${notification.request.identifier}@${notification.date}`;
    Notifications.clearLastNotificationResponse();
    if (tap === lastTap) return;
    lastTap = tap;
    const { data } = notification.request.content;
    listener({ batchId: textOrNothing(data?.batchId), brooderId: textOrNothing(data?.brooderId) });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  const launchingTap = Notifications.getLastNotificationResponse();
  if (launchingTap) report(launchingTap);
  return () => subscription.remove();
}

export function createNotifier(): Notifier {
  // Without a handler, nothing shows while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permission: () => permissionBy(Notifications.getPermissionsAsync),
    askPermission: () => permissionBy(Notifications.requestPermissionsAsync),
    openSystemSettings: () => Linking.openSettings(),
    async schedule({ id, fireAt, title, body, target }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { ...target }, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async pendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    onTap,
  };
}
