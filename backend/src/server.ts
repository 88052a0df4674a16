import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import { createAdaptorServer } from "@hono/node-server";
import type { Logger } from "pino";

import { createApp } from "./api/app";
import { RATES, type Rates } from "./api/limits";
import { ReminderStreams } from "./api/reminder-streams";
import type { Db } from "./database/schema";
import { ReminderDispatcher } from "./services/reminder-dispatch";
import { type Identify, identifyByAccountKey } from "./services/sessions";

export type ServerOptions = {
  db: Db;
  log: Logger;
  host: string;
  port: number;
  voiceSkillSecret: string;
  trustedProxies?: number;
  /** The folder of the app's web export. Without it, only the API is served. */
  webRoot?: string;
  // Tests and benchmarks replace these. No setting does.
  now?: () => number;
  identify?: Identify;
  rates?: Partial<Rates>;
};

export type RunningServer = {
  url: string;
  /** Lets requests under way finish. The database stays open, for its owner to close. */
  stop: () => Promise<void>;
};

const TICK_MS = 1000;
const DRAIN_MS = 1000;

export function httpUrl(host: string, port: number): string {
  return `http://${host.includes(":") ? `[${host}]` : host}:${port}`;
}

async function keepDispatching(
  dispatcher: ReminderDispatcher,
  log: Logger,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await dispatcher
      .tick()
      .catch((error: unknown) => log.error({ err: error }, "reminder tick failed"));
    await sleep(TICK_MS, undefined, { signal }).catch(() => {});
  }
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { db, log, host, now = Date.now } = options;
  const ctx = { db, now };
  const streams = new ReminderStreams();
  const dispatcher = new ReminderDispatcher(ctx, streams, log);
  const app = createApp(ctx, {
    log,
    webRoot: options.webRoot,
    voiceSkillSecret: options.voiceSkillSecret,
    trustedProxies: options.trustedProxies ?? 0,
    identify: options.identify ?? identifyByAccountKey,
    rates: { ...RATES, ...options.rates },
    reminders: { streams, dispatcher },
  });

  const server = createAdaptorServer({ fetch: app.fetch }) as Server;
  await once(server.listen(options.port, host), "listening");
  const stopping = new AbortController();
  const dispatching = keepDispatching(dispatcher, log, stopping.signal);

  const { port } = server.address() as AddressInfo;
  return {
    url: httpUrl(host, port),
    async stop() {
      stopping.abort();
      const closed = once(server.close(), "close");
      streams.closeAll();
      const sweep = setInterval(() => server.closeIdleConnections(), 20);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await Promise.all([closed, dispatching]);
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
