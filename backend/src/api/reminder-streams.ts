import { REMINDER_EVENTS, type SentReminder } from "@garbage/protocol";
import type { SSEStreamingApi } from "hono/streaming";

import type { Caller } from "../services/callers";
import type { Device, ReminderTransport } from "../services/reminder-dispatch";

const MAX_STREAMS_PER_USER = 20;
/** Shorter than the 60 seconds after which proxies commonly drop a silent connection. */
const HEARTBEAT_MS = 25_000;

type Listener = { token: string; sessionHash: string; stream: SSEStreamingApi };

/** The transport to browsers that have the app open: one server-sent event stream per browser. */
export class ReminderStreams implements ReminderTransport {
  private readonly byUser = new Map<string, Listener[]>();

  /** Resolves when the stream ends. */
  hold({ userId, sessionHash }: Caller, token: string, stream: SSEStreamingApi): Promise<void> {
    const listener = { token, sessionHash, stream };
    const listeners = [...(this.byUser.get(userId) ?? []), listener];
    this.byUser.set(userId, listeners);
    if (listeners.length > MAX_STREAMS_PER_USER) listeners[0]?.stream.abort();

    const beat = (): void => void stream.write(": open\n\n");
    const heartbeat = setInterval(beat, HEARTBEAT_MS);
    beat();
    return new Promise((resolve) => {
      stream.onAbort(() => {
        clearInterval(heartbeat);
        const others = this.byUser.get(userId)?.filter((other) => other !== listener) ?? [];
        if (others.length > 0) this.byUser.set(userId, others);
        else this.byUser.delete(userId);
        resolve();
      });
    });
  }

  /** Two tabs can both have a stream open for a moment. Only the newest gets the reminder. */
  private streamOf({ userId, token }: Device): SSEStreamingApi | undefined {
    return this.byUser.get(userId)?.findLast((listener) => listener.token === token)?.stream;
  }

  reaches(device: Device): boolean {
    return this.streamOf(device) !== undefined;
  }

  async send(device: Device, reminder: SentReminder): Promise<void> {
    const stream = this.streamOf(device);
    if (!stream) throw new Error("The browser closed its stream");
    // Not awaited: a browser that has stopped reading must not hold up other users.
    void stream.writeSSE({ event: REMINDER_EVENTS[reminder.kind], data: JSON.stringify(reminder) });
  }

  closeSession({ userId, sessionHash }: Caller): void {
    for (const listener of this.byUser.get(userId) ?? []) {
      if (listener.sessionHash === sessionHash) listener.stream.abort();
    }
  }

  closeUser(userId: string): void {
    for (const { stream } of this.byUser.get(userId) ?? []) stream.abort();
  }

  closeAll(): void {
    for (const userId of this.byUser.keys()) this.closeUser(userId);
  }
}
