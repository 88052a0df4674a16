// Writes the app's API types from the backend's OpenAPI document. With --check, only compares.
import { readFileSync, writeFileSync } from "node:fs";

import openapiTS, { astToString } from "openapi-typescript";
import { pino } from "pino";

import { openDatabase } from "../backend/src/database/open";
import { startServer } from "../backend/src/server";

const FILE = "mobile/src/lib/api/schema.d.ts";
const HEADER = "// Generated from the backend's OpenAPI document by `npm run generate:api`.\n\n";

const server = await startServer({
  db: await openDatabase(":memory:"),
  log: pino({ level: "silent" }),
  host: "127.0.0.1",
  port: 0,
  voiceSkillSecret: "unused",
});
const document = await (await fetch(`${server.url}/api/v1/openapi.json`)).text();
await server.stop();
const types = HEADER + astToString(await openapiTS(document));

if (!process.argv.includes("--check")) {
  writeFileSync(FILE, types);
} else if (readFileSync(FILE, "utf8") !== types) {
  console.error(`${FILE} is out of date. Run: npm run generate:api`);
  process.exitCode = 1;
}
