import type { Db } from "../database/schema";

/** What every use case works with. */
export type Context = {
  db: Db;
  /** Milliseconds since 1970. */
  now: () => number;
};

/** Waits for the write lock, and runs `work` as one transaction: if it throws, nothing has changed. */
export function inTransaction<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  return ctx.db.transaction().execute((db) => work({ db, now: ctx.now }));
}

/** For reads that must agree with one another. It does not wait for the write lock. */
export function inReadTransaction<T>(ctx: Context, work: (ctx: Context) => Promise<T>): Promise<T> {
  return ctx.db
    .transaction()
    .setAccessMode("read only")
    .execute((db) => work({ db, now: ctx.now }));
}

export const toIso = (instant: number): string => new Date(instant).toISOString();
