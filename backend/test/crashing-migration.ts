// Run as a process: dies by SIGKILL halfway through a migration of the database named.
import { sql } from "kysely";

import { MIGRATIONS } from "../src/database/migrations";
import { openDatabase } from "../src/database/open";

await openDatabase(process.argv[2], {
  ...MIGRATIONS,
  "9999_crash": {
    async up(db) {
      await sql`alter table users add column half_done text`.execute(db);
      await sql`delete from garbage_types`.execute(db);
      process.kill(process.pid, "SIGKILL");
    },
  },
});
