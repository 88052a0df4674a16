import {
  Kysely,
  type Migration,
  Migrator,
  SqliteAdapter,
  SqliteDialect,
  type SqliteDatabase,
  type SqliteStatement,
  sql,
} from "kysely";
import Sqlite from "libsql";

import { MIGRATIONS } from "./migrations";
import type { Db, Tables } from "./schema";

export class NewerDatabaseError extends Error {}

/** SQLite can roll back a schema change, but Kysely uses a transaction only when told so. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class TransactionalDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new TransactionalAdapter();
  }
}

/** Kysely prepares each query anew. Its SQL texts are a fixed set, so they can all be kept. */
function withStatementCache(sqlite: Sqlite.Database): SqliteDatabase {
  const prepared = new Map<string, SqliteStatement>();
  return {
    close: () => sqlite.close(),
    prepare(text) {
      const statement = prepared.get(text) ?? (sqlite.prepare(text) as unknown as SqliteStatement);
      prepared.set(text, statement);
      return statement;
    },
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
}

function connect(file: string): Db {
  const sqlite = new Sqlite(file);
  // "synchronous = full": a write is on the disk before its request is answered.
  sqlite.exec(`
    pragma busy_timeout = 5000;
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma cache_size = -16000;
  `);
  return new Kysely<Tables>({
    dialect: new TransactionalDialect({ database: withStatementCache(sqlite) }),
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

/** Writes a consistent copy of `file`, also while a server is writing to it. */
export async function copyDatabase(file: string, destination: string): Promise<void> {
  const db = connect(file);
  try {
    await sql`vacuum into ${destination}`.execute(db);
  } finally {
    await db.destroy();
  }
}
