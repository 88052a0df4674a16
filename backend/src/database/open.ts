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
    const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
    throw rows.every(({ name }) => name in migrations) ? error : new NewerDatabaseError();
  } finally {
    await db.destroy();
  }
}
