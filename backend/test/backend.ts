// The real backend on an in-memory database, with a clock that the test sets.
import { setTimeout as sleep } from "node:timers/promises";

import { sql } from "kysely";
import { pino } from "pino";

import { openDatabase } from "../src/database/open";
import { type ServerOptions, startServer } from "../src/server";
import { clientOf } from "./client";

export const SKILL_SECRET = "secret-of-the-test-skill";
/** Wednesday 6 January 2027, 06:00 in Japan. */
export const START = Date.parse("2027-01-06T06:00:00+09:00");
/** The stamp of a write made `seconds` after START. */
export const at = (seconds: number) => new Date(START + seconds * 1000).toISOString();

export async function startBackend(options: Partial<ServerOptions> = {}) {
  const db = options.db ?? (await openDatabase(":memory:"));
  const clock = { now: START };
  const logs: string[] = [];
  const now = options.now ?? (() => clock.now);
  const start = (port: number) =>
    startServer({
      db,
      now,
      port,
      host: "127.0.0.1",
      voiceSkillSecret: SKILL_SECRET,
      log: pino({ level: "debug" }, { write: (line) => logs.push(line) }),
      ...options,
    });
  let server = await start(0);
  async function startAgain() {
    server = await start(Number(new URL(server.url).port));
  }

  const client = clientOf(() => server.url, now);
  return {
    ...client,
    url: server.url,
    db,
    clock,
    logs,
    stop: () => server.stop(),
    /** After `stop`, at the same address. */
    start: startAgain,
    async restart(whileDown = () => {}) {
      await server.stop();
      whileDown();
      // Lets fetch notice that its pooled connections have closed.
      await sleep(50);
      await startAgain();
    },
    /** Links a speaker to the owner's household. Resolves to the code that it used. */
    async linkSpeaker(owner, assistantUserId = "kitchen") {
      const { linkCode } = (await owner.call("POST", "/voice-links")).body;
      await client.call("POST", "/voice/link", SKILL_SECRET, { assistantUserId, linkCode });
      return linkCode;
    },
    /** Every row of every table. */
    async dump() {
      const { rows: tables } = await sql<{ name: string }>`
        select name from sqlite_schema
        where type = 'table' and name not like 'sqlite%' and name not like 'kysely%'
        order by name`.execute(db);
      const rowsOf = async (name: string) => [
        name,
        (await sql`select * from ${sql.table(name)}`.execute(db)).rows,
      ];
      return Object.fromEntries(await Promise.all(tables.map(({ name }) => rowsOf(name))));
    },
  };
}
