import { setTimeout as sleep } from "node:timers/promises";

import {
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
  RawNode,
  SelectQueryNode,
  type SqliteDatabase,
  SqliteDriver,
  type SqliteStatement,
  type TransactionSettings,
} from "kysely";
import type Sqlite from "libsql";

import { storageFaultOf } from "./storage-fault";

const LOCK_WAIT_MS = 5000;
const LOCK_POLL_MS = 20;

/** libsql frees a statement only when it is garbage collected, so each text is prepared once. */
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

/**
 * Takes the write lock through `exec` before any prepared write runs. libsql does not reset a
 * prepared statement that failed as busy, and such a statement blocks every later commit.
 */
export class LibsqlDriver extends SqliteDriver {
  private readonly statements: SqliteDatabase;

  constructor(private readonly sqlite: Sqlite.Database) {
    const database = withStatementCache(sqlite);
    super({ database });
    this.statements = database;
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    return {
      executeQuery: (query) => this.execute(connection, query),
      streamQuery: (query, chunkSize) => connection.streamQuery(query, chunkSize),
    };
  }

  override async beginTransaction(
    _: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === "read only" ? "begin" : "begin immediate";
    await this.whenUnlocked(() => this.sqlite.exec(begin));
  }

  override async commitTransaction(): Promise<void> {
    this.sqlite.exec("commit");
  }

  /** After some errors, a full disk among them, SQLite has rolled back already. */
  override async rollbackTransaction(): Promise<void> {
    if (this.sqlite.inTransaction) this.sqlite.exec("rollback");
  }

  override async destroy(): Promise<void> {
    try {
      // Closing would do this, but libsql delays the close while any statement is still in memory.
      this.sqlite.exec("pragma wal_checkpoint(truncate)");
    } catch {
      // The log stays, and the next start reads it.
    }
    await super.destroy();
  }

  private async execute<R>(
    connection: DatabaseConnection,
    query: CompiledQuery,
  ): Promise<QueryResult<R>> {
    const run = (): Promise<QueryResult<R>> => connection.executeQuery(query);
    if (this.sqlite.inTransaction) return run();
    if (query.sql === "vacuum") {
      await this.whenUnlocked(() => this.sqlite.exec(query.sql));
      return { rows: [] };
    }
    const isRead =
      SelectQueryNode.is(query.query) ||
      (RawNode.is(query.query) && this.statements.prepare(query.sql).reader);
    if (isRead) return this.whenUnlocked(run);

    await this.beginTransaction(connection);
    try {
      const result = await run();
      await this.commitTransaction();
      return result;
    } finally {
      await this.rollbackTransaction();
    }
  }

  /**
   * Waits for another process's lock. SQLite's own busy timeout would block the event loop, so
   * this sleeps instead, and lends the connection to other requests meanwhile.
   */
  private async whenUnlocked<T>(attempt: () => T | Promise<T>): Promise<T> {
    const deadline = performance.now() + LOCK_WAIT_MS;
    for (;;) {
      try {
        return await attempt();
      } catch (error) {
        if (storageFaultOf(error) !== "locked" || performance.now() >= deadline) throw error;
      }
      await super.releaseConnection();
      await sleep(LOCK_POLL_MS);
      await super.acquireConnection();
    }
  }
}
