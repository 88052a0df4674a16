// Made-up schedules of the kinds that towns print.
import { TYPE_COLORS } from "@garbage/recurrence";

import { weekly } from "../../backend/test/client";

export { weekly };

export const nth = (weekday: number, ...weeks: number[]) => [
  { kind: "nthWeekday", nthPairs: weeks.map((n) => ({ n, weekday })) },
];
export const monthly = (...monthDays: number[]) => [{ kind: "monthlyDate", monthDays }];
export const biweekly = (weekday: number, anchorDate: string) => [
  { kind: "biweekly", weekdays: [weekday], anchorDate },
];

export async function addTypes(person, types) {
  for (const [index, type] of types.entries()) {
    const { status } = await person.put({ color: TYPE_COLORS[index % 8], ...type });
    if (status !== 200) throw new Error(`Could not add ${type.name}: ${status}`);
  }
}

/** `count` types that all go out on the same days. */
export const sameDayTypes = (count: number, rules) =>
  Array.from({ length: count }, (_, index) => ({ name: `Type ${index + 1}`, rules }));

export function sampleTown(language: "en" | "ja") {
  const say = (en: string, ja: string) => (language === "en" ? en : ja);
  return [
    {
      name: say("Burnable", "燃やすごみ"),
      rules: weekly(1, 4),
      note: say("Drain food waste. Tie the bag.", "生ごみは水を切って、指定の袋に"),
    },
    {
      name: say("Plastic", "プラスチック"),
      rules: weekly(3),
      note: say("Rinse trays and wrappers", "容器や包装は軽くすすぐ"),
    },
    {
      name: say("Cans & bottles", "びん・缶"),
      rules: nth(3, 1, 3),
      note: say("Caps off, in the blue crate", "ふたを外して青いコンテナへ"),
    },
    { name: say("Paper", "古紙・段ボール"), rules: biweekly(4, "2026-12-24"), skipHolidays: true },
    { name: say("PET bottles", "ペットボトル"), rules: weekly(5), skipHolidays: true },
    { name: say("Non-burnable", "燃やさないごみ"), rules: nth(2, 2, 4), skipHolidays: true },
  ];
}
