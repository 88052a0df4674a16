// Stands in for expo-notifications, after its native source: a request replaces the pending one
// with its identifier, and iOS throws for a date that has passed.
const { Platform } = require("react-native");

const { SchedulableTriggerInputTypes } = jest.requireActual(
  "expo-notifications/build/Notifications.types",
);
const { AndroidImportance } = jest.requireActual(
  "expo-notifications/build/NotificationChannelManager.types",
);

const system = {
  pending: new Map(),
  permission: {},
  channel: null,
  grantsWhenAsked: true,
  /** As Expo Go can on Android. */
  rejectsChannels: false,
  tapListeners: new Set(),
  receivedListeners: new Set(),
  /** A pending request goes off while the app is open. */
  deliver(identifier) {
    const request = system.pending.get(identifier);
    system.pending.delete(identifier);
    for (const listener of system.receivedListeners) listener({ date: Date.now(), request });
  },
};

module.exports = {
  __esModule: true,
  system,
  SchedulableTriggerInputTypes,
  AndroidImportance,
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async (_id, channel) => {
    if (system.rejectsChannels) throw new Error("The call has been rejected");
    // Android keeps an existing channel as the user left it. iOS has no channels.
    if (Platform.OS === "android") system.channel ??= channel;
  }),
  async getNotificationChannelAsync() {
    if (system.rejectsChannels) throw new Error("The call has been rejected");
    return system.channel;
  },
  getPermissionsAsync: async () => system.permission,
  requestPermissionsAsync: jest.fn(async () => {
    system.permission = { granted: system.grantsWhenAsked, canAskAgain: false };
    return system.permission;
  }),
  async scheduleNotificationAsync(request) {
    if (request.trigger.date <= Date.now()) throw new Error("time interval must be greater than 0");
    system.pending.set(request.identifier, request);
    return request.identifier;
  },
  getAllScheduledNotificationsAsync: jest.fn(async () => [...system.pending.values()]),
  cancelScheduledNotificationAsync: async (identifier) => void system.pending.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => system.pending.clear(),
  addNotificationReceivedListener(listener) {
    system.receivedListeners.add(listener);
    return { remove: () => system.receivedListeners.delete(listener) };
  },
  addNotificationResponseReceivedListener(listener) {
    system.tapListeners.add(listener);
    return { remove: () => system.tapListeners.delete(listener) };
  },
};
