// Phones schedule their own reminders, so nothing here asks Apple, Google or Expo for a token.
import { LOCAL_TOKEN_PREFIX } from "@garbage/protocol";
import * as Notifications from "expo-notifications";

import { currentMessages } from "../messages";
import { deviceId } from "./device-id";
import type { Permission, PushGateway } from "./push-gateway.types";

export const CHANNEL_ID = "daily-reminder";

// Without a handler, a reminder that goes off while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Null on iOS, before the app has ever asked for permission, and where Expo Go rejects the call. */
const readChannel = (): Promise<Notifications.NotificationChannel | null> =>
  Notifications.getNotificationChannelAsync(CHANNEL_ID).catch(() => null);

/**
 * Android says "denied, but ask again" both before the app has asked and after the user has
 * switched notifications off in its settings. Only the channel tells the two apart. The user can
 * also switch off the channel alone.
 */
async function readPermission(): Promise<Permission> {
  const [{ granted, canAskAgain }, channel] = await Promise.all([
    Notifications.getPermissionsAsync(),
    readChannel(),
  ]);
  if (channel?.importance === Notifications.AndroidImportance.NONE) return "denied";
  if (granted) return "granted";
  return canAskAgain && !channel ? "askable" : "denied";
}

export const pushGateway: PushGateway = {
  async register() {
    // Android shows its permission prompt only once a channel exists. On iOS this does nothing.
    // Expo Go can reject it, and expo-notifications then shows reminders on a channel of its own.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: currentMessages().settings.reminder,
      importance: Notifications.AndroidImportance.HIGH,
    }).catch(() => null);
    if ((await readPermission()) !== "granted") await Notifications.requestPermissionsAsync();
    return (await readPermission()) === "granted" ? LOCAL_TOKEN_PREFIX + (await deviceId()) : null;
  },

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(({ request: { content } }) =>
      handler({ title: content.title ?? "", body: content.body ?? "" }),
    );
    return () => subscription.remove();
  },

  // A tap that launches the app needs no handler: the app starts on Today.
  onOpen(handler) {
    const subscription = Notifications.addNotificationResponseReceivedListener(() => handler());
    return () => subscription.remove();
  },

  permission: readPermission,
  sentByServer: false,
  obstacle: null,
};
