// A browser cannot schedule a notification, so the backend sends each one while the app is open.
import { REMINDER_EVENTS, type SentReminder } from "@garbage/protocol";
import { EventSource } from "eventsource";

import { API_PATH } from "../api/request";
import { currentMessages } from "../messages";
import { device } from "../store/store";
import { announcedHere, keepDayCache } from "./day-cache";
import { deviceId } from "./device-id";
import { inLeadingTab } from "./leading-tab";
import type { Obstacle, PushGateway, ReceivedReminder } from "./push-gateway.types";
import { wordReminder } from "./wording";

const SHARED_BY_TABS = "reminders";

const openHandlers = new Set<() => void>();

const deviceToken = async (): Promise<string> => `web:${await deviceId()}`;

function findObstacle(): Obstacle | null {
  if (!window.isSecureContext) return "plainHttp";
  if ("Notification" in window) return null;
  // Only iOS has this flag. It is false in a tab, and true in an app on the home screen.
  return "standalone" in navigator && !navigator.standalone ? "notOnHomeScreen" : "noNotifications";
}

/**
 * Phone browsers notify only through a service worker. Without one, the page notifies by itself.
 */
async function showNotification({ title, body }: ReceivedReminder): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  const options = { body, icon: "/icon-192.png" };
  if (registration?.active) return registration.showNotification(title, options);
  new Notification(title, options).addEventListener("click", () => {
    window.focus();
    tellOpened();
  });
}

function tellOpened(): void {
  for (const handler of openHandlers) handler();
}

// The service worker's one message says that a notification was tapped.
navigator.serviceWorker?.addEventListener("message", tellOpened);

/** Uses the eventsource package, since the built-in EventSource cannot send a bearer token. */
async function openStream(): Promise<EventSource> {
  const query = new URLSearchParams({ deviceToken: await deviceToken() });
  return new EventSource(`${device.connection.serverUrl}${API_PATH}/me/reminder/stream?${query}`, {
    async fetch(url, init) {
      const authorization = `Bearer ${device.state.session?.token}`;
      const response = await fetch(url, { ...init, headers: { ...init.headers, authorization } });
      // Throw, so that it reconnects. An error status, such as a proxy's 502, would end it for
      // good.
      if (!response.ok) throw new Error(`The stream was refused with ${response.status}`);
      return response;
    },
  });
}

export const pushGateway: PushGateway = {
  async register() {
    return (await Notification.requestPermission()) === "granted" ? deviceToken() : null;
  },

  // All tabs share six connections to a server, so one tab listens and tells the others.
  onReceive(handler) {
    function hear(sent: SentReminder): ReceivedReminder {
      const announced = { ...announcedHere(device.state, Date.now()), [sent.kind]: sent.date };
      void keepDayCache(device, device.userId, announced, []);
      const reminder = wordReminder(sent, currentMessages());
      handler(reminder);
      return reminder;
    }

    const otherTabs = new BroadcastChannel(SHARED_BY_TABS);
    otherTabs.addEventListener("message", ({ data }) => hear(data));
    const stopLeading = inLeadingTab(SHARED_BY_TABS, async (signal) => {
      const stream = await openStream();
      if (signal.aborted) return stream.close();
      signal.addEventListener("abort", () => stream.close());
      for (const event of Object.values(REMINDER_EVENTS)) {
        stream.addEventListener(event, ({ data }) => {
          const sent = JSON.parse(data) as SentReminder;
          otherTabs.postMessage(sent);
          void showNotification(hear(sent));
        });
      }
    });
    return () => {
      stopLeading();
      otherTabs.close();
    };
  },

  onOpen(handler) {
    openHandlers.add(handler);
    return () => void openHandlers.delete(handler);
  },

  async permission() {
    if (pushGateway.obstacle) return "denied";
    return Notification.permission === "default" ? "askable" : Notification.permission;
  },

  sentByServer: true,
  obstacle: findObstacle(),
};
