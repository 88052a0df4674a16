export type ReceivedReminder = { title: string; body: string };

/** "askable": not granted, but the system will still show its prompt. */
export type Permission = "granted" | "askable" | "denied";

/** Why a browser cannot show reminders, whatever its settings. */
export type Obstacle = "plainHttp" | "notOnHomeScreen" | "noNotifications";

/** How a device gets its reminders. Phones and browsers each have one. */
export type PushGateway = {
  /** Asks for permission if need be. Resolves to this device's token, or null when it is denied. */
  register(): Promise<string | null>;
  /** Calls `handler` for a reminder that arrives while the app is open. The result unsubscribes. */
  onReceive(handler: (reminder: ReceivedReminder) => void): () => void;
  /** Calls `handler` when the user taps a reminder. The result unsubscribes. */
  onOpen(handler: () => void): () => void;
  /** Never prompts. */
  permission(): Promise<Permission>;
  /** True in a browser: the server sends each reminder, and only while the app is open. */
  sentByServer: boolean;
  obstacle: Obstacle | null;
};
