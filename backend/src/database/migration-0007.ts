import { NEW_YEAR_KEY, keyOfBreak, withBreakIds } from "@garbage/protocol";
import type { Break } from "@garbage/recurrence";
import { type Migration, sql } from "kysely";

type BreaksRow = { household_id: string; document: string; stamps: string };

/**
 * The key under which 0.2.0 stamped a break: the month in which it ends, with December as January.
 */
const oldKeyOf = ({ to }: Break): string => `breaks.${to.slice(-5, -3).replace("12", "01")}`;

function withIds(row: BreaksRow): Omit<BreaksRow, "household_id"> {
  const setting = withBreakIds(JSON.parse(row.document));
  const old: Record<string, number | undefined> = JSON.parse(row.stamps);
  const stamps = {
    "*": old["*"],
    ...Object.fromEntries(
      setting.breaks.map((period) => [keyOfBreak(period), old[oldKeyOf(period)]]),
    ),
  } as Record<string, number | undefined>;
  stamps[NEW_YEAR_KEY] ??= old.collectsAtNewYear;
  return { document: JSON.stringify(setting), stamps: JSON.stringify(stamps) };
}

/** Breaks get ids, a year of listed dates gets `knownUntil`, and an edit can be written in part. */
export const BREAK_IDS: Migration = {
  async up(db) {
    await sql`alter table edit_receipts add column conflicts text not null default '{}'`.execute(
      db,
    );
    await sql`
      update garbage_types
      set document = json_set(document, '$.knownUntil', document ->> '$.addedDates[#-1]')
      where json_array_length(document, '$.rules') = 0
        and json_array_length(document, '$.addedDates') >= 6
    `.execute(db);

    const { rows } = await sql<BreaksRow>`select * from household_breaks`.execute(db);
    for (const row of rows) {
      const { document, stamps } = withIds(row);
      await sql`
        update household_breaks set document = ${document}, stamps = ${stamps}
        where household_id = ${row.household_id}
      `.execute(db);
    }
  },
};
