import { setImmediate as nextTurn } from "node:timers/promises";

import {
  type IsoDate,
  dateIn,
  monthAt,
  monthIndexOf,
  needsYearEndCheck,
  occurrencesBetween,
  plusDays,
  todayIn,
  unknownDaysBetween,
} from "@garbage/recurrence";

import manifest from "../../../package.json" with { type: "json" };
import { requireMember } from "./access";
import type { CalendarType } from "./calendar-events";
import { type Context, inReadTransaction, inTransaction, toIso } from "./context";
import { readSchedules } from "./garbage-types";
import { HOLIDAY_DATES } from "./holidays";
import { readHousehold } from "./households";
import { type AlarmTimes, writeCalendar } from "./icalendar";
import { fingerprint, newSecret } from "./secrets";
import { ServiceError } from "./service-error";

const MONTHS_BACK = 3;
const MONTHS_AHEAD = 13;
/** Other requests get a turn whenever this many characters have been written. */
const CHUNK_LENGTH = 8 * 1024;

export type CalendarFile = {
  /** Changes whenever the bytes do. */
  version: string;
  /** Generated only as they are read, so a caller that needs just `version` pays nothing. */
  chunks: AsyncIterable<Uint8Array>;
};

type Snapshot = {
  householdId: string;
  today: IsoDate;
  /** When a type or a break was last saved or deleted. */
  changedAt: string;
  types: Awaited<ReturnType<typeof readSchedules>>;
};

/** Undefined until the user has asked for a feed. */
export async function findFeedSecret({ db }: Context, userId: string): Promise<string | undefined> {
  const feed = await db
    .selectFrom("calendar_feeds")
    .select("secret")
    .where("user_id", "=", userId)
    .executeTakeFirst();
  return feed?.secret;
}

/**
 * Replaces the user's feed, if they have one. A feed is deleted with the membership, by cascade.
 */
export function createFeed(ctx: Context, userId: string): Promise<string> {
  return inTransaction(ctx, async (tx) => {
    await requireMember(tx, userId);
    const secret = newSecret();
    await tx.db
      .insertInto("calendar_feeds")
      .values({ user_id: userId, secret })
      .onConflict((conflict) => conflict.column("user_id").doUpdateSet({ secret }))
      .execute();
    return secret;
  });
}

export function endFeed(ctx: Context, userId: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await tx.db.deleteFrom("calendar_feeds").where("user_id", "=", userId).execute();
  });
}

/** Whose feed has this secret. */
export async function userOfFeed({ db }: Context, secret: string): Promise<string> {
  const feed = await db
    .selectFrom("calendar_feeds")
    .select("user_id")
    .where("secret", "=", secret)
    .executeTakeFirst();
  if (!feed) throw new ServiceError("not_found");
  return feed.user_id;
}

async function readSnapshot(tx: Context, userId: string): Promise<Snapshot> {
  const { householdId } = await requireMember(tx, userId);
  const { timezone, breakSetting } = await readHousehold(tx, householdId);
  const { latest } = await tx.db
    .selectFrom("garbage_types")
    .select(({ fn }) => fn.max<number | null>("updated_at").as("latest"))
    .where("household_id", "=", householdId)
    .executeTakeFirstOrThrow();
  return {
    householdId,
    today: todayIn(timezone, new Date(tx.now())),
    changedAt: toIso(Math.max(latest ?? 0, Date.parse(breakSetting.updatedAt))),
    types: await readSchedules(tx, householdId),
  };
}

async function* chunksOf(snapshot: Snapshot, alarms: AlarmTimes): AsyncGenerator<Uint8Array> {
  const { householdId, today, changedAt } = snapshot;
  const month = monthIndexOf(today);
  const from = dateIn(monthAt(month - MONTHS_BACK), 1);
  const to = plusDays(dateIn(monthAt(month + MONTHS_AHEAD + 1), 1), -1);

  const types: CalendarType[] = [];
  for (const type of snapshot.types) {
    await nextTurn();
    types.push({
      ...type,
      dates: occurrencesBetween(type, from, to, HOLIDAY_DATES),
      unknownDates: unknownDaysBetween(type, from, to),
    });
  }
  let chunk = "";
  for (const piece of writeCalendar({ householdId, today, types }, changedAt, alarms)) {
    chunk += piece;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield Buffer.from(chunk);
    chunk = "";
    await nextTurn();
  }
  yield Buffer.from(chunk);
}

function fileOf(snapshot: Snapshot, alarms: AlarmTimes): CalendarFile {
  const types = snapshot.types.map(({ id, updatedAt }) => [id, updatedAt]);
  // The calendar is the same all month, except that a year-end day loses its warning once it is past.
  const isYearEnd = needsYearEndCheck({ rules: [], skipHolidays: false }, snapshot.today);
  const today = isYearEnd ? snapshot.today : monthIndexOf(snapshot.today);
  // A new release may bring other holidays or other wording.
  const sources = [manifest.version, { ...snapshot, types, today }, alarms.morning, alarms.evening];
  return { version: fingerprint(JSON.stringify(sources)), chunks: chunksOf(snapshot, alarms) };
}

export async function calendarOfUser(
  ctx: Context,
  userId: string,
  alarms: AlarmTimes,
): Promise<CalendarFile> {
  return fileOf(await inReadTransaction(ctx, (tx) => readSnapshot(tx, userId)), alarms);
}

/** The secret is checked in the same transaction, so a feed that has ended shows nothing newer. */
export async function calendarOfFeed(
  ctx: Context,
  secret: string,
  alarms: AlarmTimes,
): Promise<CalendarFile> {
  const snapshot = await inReadTransaction(ctx, async (tx) =>
    readSnapshot(tx, await userOfFeed(tx, secret)),
  );
  return fileOf(snapshot, alarms);
}
