// A browser cannot schedule a notification, so the backend sends each one while the app is open.
import type { Reminder } from "@garbage/recurrence";
import { EventSource } from "eventsource";

import { API_PATH } from "../api/request";
import { currentMessages } from "../messages";
import { device } from "../store/store";
import { keepDayCache } from "./day-cache";
import { deviceId } from "./device-id";
import type { PushGateway, ReceivedReminder } from "./push-gateway.types";
import { wordReminder } from "./wording";

const openHandlers = new Set<() => void>();

const deviceToken = async (): Promise<string> => `web:${await deviceId()}`;

function showNotification({ title, body }: ReceivedReminder): void {
  new Notification(title, { body }).addEventListener("click", () => {
    window.focus();
    for (const handler of openHandlers) handler();
  });
}

/** The built-in EventSource cannot send a bearer token. */
async function openStream(): Promise<EventSource> {
  const query = new URLSearchParams({ deviceToken: await deviceToken() });
  return new EventSource(`${device.connection.serverUrl}${API_PATH}/me/reminder/stream?${query}`, {
    async fetch(url, init) {
      const authorization = `Bearer ${device.state.session?.token}`;
      const response = await fetch(url, { ...init, headers: { ...init.headers, authorization } });
      // An error status would end the stream for good, such as a proxy's during a restart.
      if (!response.ok) throw new Error(`The stream was refused with ${response.status}`);
      return response;
    },
  });
}

export const pushGateway: PushGateway = {
  async register() {
    return (await Notification.requestPermission()) === "granted" ? deviceToken() : null;
  },

  onReceive(handler) {
    const opening = openStream().then((stream) => {
      stream.addEventListener("reminder", ({ data }) => {
        const sent = JSON.parse(data) as Reminder;
        void keepDayCache(device, { userId: device.userId, remindedOn: sent.date, days: [] });
        const reminder = wordReminder(sent, currentMessages());
        handler(reminder);
        showNotification(reminder);
      });
      return stream;
    });
    return () => void opening.then((stream) => stream.close());
  },

  onOpen(handler) {
    openHandlers.add(handler);
    return () => void openHandlers.delete(handler);
  },

  async permission() {
    return Notification.permission === "default" ? "askable" : Notification.permission;
  },
};
