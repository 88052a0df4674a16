import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo, Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

import { createAdaptorServer } from "@hono/node-server";
import type { Logger } from "pino";

import { createApp } from "./api/app";
import { RATES, type Rates } from "./api/limits";
import { ReminderStreams } from "./api/reminder-streams";
import { Eraser } from "./database/erasure";
import type { Db } from "./database/schema";
import type { PdfProcessLimits } from "./services/pdf-reader";
import { ReminderDispatcher } from "./services/reminder-dispatch";
import { type Identify, identifyByAccountKey } from "./services/sessions";

export type ServerOptions = {
  db: Db;
  log: Logger;
  host: string;
  port: number;
  voiceSkillSecret: string;
  trustedProxies?: number;
  /** Without it, there is no limit. */
  maxHouseholds?: number;
  /** The folder of the app's web export. Without it, only the API is served. */
  webRoot?: string;
  // This and the options below are for tests and benchmarks. No setting changes them.
  now?: () => number;
  identify?: Identify;
  rates?: Partial<Rates>;
  pdfLimits?: Partial<PdfProcessLimits>;
  tickMs?: number;
};

export type RunningServer = {
  url: string;
  /** Lets requests under way finish. The database stays open, for its owner to close. */
  stop: () => Promise<void>;
};

const TICK_MS = 1000;
/** How long a stop waits for a client that is slow to send its request or read the reply. */
const DRAIN_MS = 30_000;

export function httpUrl(host: string, port: number): string {
  return `http://${host.includes(":") ? `[${host}]` : host}:${port}`;
}

/** Returns a function that closes `server` once the requests under way are answered. */
function gracefulClose(server: Server, streams: ReminderStreams): () => Promise<void> {
  const sockets = new Set<Socket>();
  server.on("connection", (socket) => {
    sockets.add(socket.once("close", () => sockets.delete(socket)));
  });
  return async () => {
    server.prependListener("request", (_, reply) => reply.setHeader("Connection", "close"));
    const closed = once(server.close(), "close");
    const sweep = setInterval(() => {
      streams.closeAll();
      server.closeIdleConnections();
      // Browsers open spare connections, which Node does not count as idle.
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    }, 10);
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    await closed;
    clearInterval(sweep);
    clearTimeout(deadline);
  };
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { db, log, host, now = Date.now, tickMs = TICK_MS } = options;
  const ctx = { db, now };
  const streams = new ReminderStreams();
  const dispatcher = new ReminderDispatcher(ctx, streams, log);
  const app = createApp(ctx, {
    log,
    webRoot: options.webRoot,
    voiceSkillSecret: options.voiceSkillSecret,
    trustedProxies: options.trustedProxies ?? 0,
    maxHouseholds: options.maxHouseholds,
    identify: options.identify ?? identifyByAccountKey,
    rates: { ...RATES, ...options.rates },
    pdfLimits: options.pdfLimits,
    reminders: { streams, dispatcher },
  });

  const logFailure = (job: string) => (err: unknown) => log.error({ err }, `${job} failed`);
  const eraser = new Eraser(db, now);
  await eraser.beforeServing().catch(logFailure("erasure"));

  const server = createAdaptorServer({ fetch: app.fetch }) as Server;
  const close = gracefulClose(server, streams);
  await once(server.listen(options.port, host), "listening");

  const stopping = new AbortController();
  async function repeat(job: string, work: () => Promise<void>): Promise<void> {
    const { signal } = stopping;
    while (!signal.aborted) {
      await work().catch(logFailure(job));
      await sleep(tickMs, undefined, { signal }).catch(() => {});
    }
  }
  const jobs = [
    repeat("reminder tick", () => dispatcher.tick()),
    repeat("erasure", () => eraser.tick()),
  ];

  const { port } = server.address() as AddressInfo;
  return {
    url: httpUrl(host, port),
    async stop() {
      stopping.abort();
      await Promise.all([close(), ...jobs]);
    },
  };
}
