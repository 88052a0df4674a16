// A calendar's times, and the days in Japan that they fall on.
import { type IsoDate, instantIn, isIsoDate, plusDays, todayIn } from "@garbage/recurrence";

/** A time as the event writes it. With no `offset` and no `zonedDay` it is in Japan. */
export type Moment = {
  date: IsoDate;
  time: string;
  isWholeDay: boolean;
  /** Minutes ahead of UTC. */
  offset?: number;
  /** The day in Japan, for a zone that has no single offset. */
  zonedDay?: IsoDate;
};

/** The offsets that each of a calendar's own zones has in the course of a year. */
export type Zones = Map<string, number[]>;

const JAPAN = /tokyo|japan|^jst|(?<!etc\/gmt)\+0?9(?::?00)?(?![:\d])/i;
const JAPAN_OFFSET = 9 * 60;
const DAY = 24 * 60;
/** A limit on the offsets of one zone, which no real zone reaches. */
const MOST_OFFSETS = 12;

export function zonesIn(text: string): Zones {
  const zones: Zones = new Map();
  for (const rest of text.split(/^BEGIN:VTIMEZONE/im).slice(1)) {
    const block = (rest.split(/^END:VTIMEZONE/im, 1)[0] ?? "").replace(/\n[ \t]/g, "");
    const name = /^TZID:(.*)/im.exec(block)?.[1]?.replaceAll("\\", "").trim();
    const offsets = new Set(
      Array.from(
        block.matchAll(/^TZOFFSETTO:([+-])(\d\d)(\d\d)/gim),
        ([, sign, hours, minutes]) => Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)),
      ),
    );
    if (name && offsets.size <= MOST_OFFSETS) zones.set(name, [...offsets]);
  }
  return zones;
}

/** Counted from midnight in Japan on the date that is written. */
const minutesInJapan = ({ time, offset = JAPAN_OFFSET }: Moment): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) + JAPAN_OFFSET - offset;

export const clockInJapan = (moment: Moment): number => (minutesInJapan(moment) + DAY) % DAY;

export function dayInJapan(moment: Moment): IsoDate {
  const { date, zonedDay } = moment;
  if (zonedDay) return zonedDay;
  const days = Math.floor(minutesInJapan(moment) / DAY);
  return days === 0 ? date : plusDays(date, days);
}

/** Throws for an unknown zone. */
export function momentOf(value: unknown, zone?: string, zones?: Zones): Moment {
  const [, date = "", time, utc] =
    /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d)(?::\d\d)?(Z)?)?/.exec(String(value)) ?? [];
  if (!isIsoDate(date)) throw new RangeError(`Not a date: ${String(value)}`);
  const local = { date, time: time ?? "00:00", isWholeDay: !time };
  if (utc) return { ...local, offset: 0 };
  if (!time || !zone || JAPAN.test(zone)) return local;
  // Summer time matters only where it changes the day.
  const possible = (zones?.get(zone) ?? []).map((offset) => ({ ...local, offset }));
  const isOneDay = new Set(possible.map(dayInJapan)).size === 1;
  if (isOneDay && possible[0]) return possible[0];
  return { ...local, zonedDay: todayIn("Asia/Tokyo", instantIn(zone, date, time)) };
}
