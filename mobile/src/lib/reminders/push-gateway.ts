// Phones schedule their own reminders, so nothing here asks Apple, Google or Expo for a token.
import { LOCAL_TOKEN_PREFIX } from "@garbage/recurrence";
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

/** Android reports "denied" before it has asked, so only `canAskAgain` tells a refusal. */
function permissionFrom({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "denied";
}

export const pushGateway: PushGateway = {
  async register() {
    // Android shows its permission prompt only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: currentMessages().settings.dailyReminder,
      importance: Notifications.AndroidImportance.HIGH,
    });
    const granted =
      (await pushGateway.permission()) === "granted" ||
      (await Notifications.requestPermissionsAsync()).granted;
    return granted ? LOCAL_TOKEN_PREFIX + (await deviceId()) : null;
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

  permission: async () => permissionFrom(await Notifications.getPermissionsAsync()),
};
