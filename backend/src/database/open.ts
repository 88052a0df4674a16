import {
  Kysely,
  type Migration,
  Migrator,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  sql,
} from "kysely";
import Sqlite from "libsql";

import { LibsqlDriver } from "./driver";
import { MIGRATIONS } from "./migrations";
import type { Db, Tables } from "./schema";

export class NewerDatabaseError extends Error {}

/** SQLite can roll back a schema change, but Kysely uses a transaction only when told so. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function connect(file: string): Db {
  const sqlite = new Sqlite(file);
  // "synchronous = full": a write is on the disk before its request is answered.
  // The busy timeout serves these pragmas only. From then on the driver waits for locks.
  sqlite.exec(`
    pragma busy_timeout = 5000;
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = on;
    pragma temp_store = file;
    pragma cache_size = -16000;
    pragma busy_timeout = 0;
  `);
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new TransactionalAdapter(),
      createDriver: () => new LibsqlDriver(sqlite),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}

async function appliedMigrations(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from kysely_migration order by name`.execute(db);
  return rows.map(({ name }) => name);
}

/** Opens a file that a server may be using, and so changes no schema: it must be this release's. */
export async function openWithoutMigrating(file: string): Promise<Db> {
  const db = connect(file);
  try {
    if ((await appliedMigrations(db)).join() === Object.keys(MIGRATIONS).join()) return db;
    throw new Error("another release wrote it");
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Opens a file, or ":memory:", and brings its schema up to date in one transaction. */
export async function openDatabase(
  file: string,
  migrations: Record<string, Migration> = MIGRATIONS,
): Promise<Db> {
  const db = connect(file);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return db;
  try {
    const applied = await appliedMigrations(db);
    throw applied.every((name) => name in migrations) ? error : new NewerDatabaseError();
  } finally {
    await db.destroy();
  }
}
