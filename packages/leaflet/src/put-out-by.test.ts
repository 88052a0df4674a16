import { expect, test } from "vitest";

import { readLeaflet, writeLeaflet } from ".";
import { deadlinesIn } from "./grammar/deadline";

const read = (text) => readLeaflet(text, { today: "2027-01-06", holidays: new Set() }).districts[0];
const timesIn = (text) =>
  read(text)
    .types.map(({ putOutBy }) => putOutBy ?? "-")
    .join(" ");

test.each([
  ["朝8時まで", "08:00"],
  ["午前８時３０分までに", "08:30"],
  ["朝八時半迄", "08:30"],
  ["朝6時から8時15分まで", "08:15"],
  ["８：００まで", "08:00"],
  ["前日の夜には出さず、朝8時までに", "08:00"],
  ["午後9時まで", "21:00"],
  ["正午まで", "12:00"],
  ["日没から夜12時まで", "23:59"],
  ["by 8:30 am", "08:30"],
  ["Out before 8 A.M.", "08:00"],
  ["by 9pm", "21:00"],
  ["前日の午後5時まで", undefined],
  ["by 9 pm the night before", undefined],
  ["Do not put it out before 6 am", undefined],
  ["16時までに電話で申し込み", undefined],
  ["朝8時から", undefined],
  ["25時まで", undefined],
  ["8時75分まで", undefined],
  ["3袋まで", undefined],
])("%s is %s", (text, time) => expect(deadlinesIn(text)[0]).toBe(time));

const TWO = "燃やすごみ 月・木\nびん 水";

test.each([
  ["燃やすごみ 月・木 朝8時まで\nびん 水", "08:00 -"],
  ["燃やすごみ 月・木\n朝8時まで\nびん 水", "08:00 -"],
  ["燃やすごみ 月・木\n朝8時まで\nびん 水\n朝7時半まで", "08:00 07:30"],
  ["燃やすごみ 月・木\n朝8時までに出してください。\nびん 水", "08:00 -"],
  [`${TWO}\n朝8時まで`, "08:00 08:00"],
  [`●資源物・ごみは、朝8時までにお出しください。\n${TWO}`, "08:00 08:00"],
  [`ごみは8時30分までに出してください。\n${TWO}（朝7時まで）`, "08:30 07:00"],
  [`${TWO}\n※びんは朝7時までに出してください。`, "- 07:00"],
  [`${TWO}\nごみは8時までに出してください。\n資源は7時までに出してください。`, "- -"],
  [`${TWO}\n窓口は17時まで`, "- -"],
  ["Burnable: Mon, Thu\nCans: Wed\nPut out your garbage by 8:30 a.m.", "08:30 08:30"],
  ["種類,収集日,時間\n燃やすごみ,月・木,朝8時まで\nびん,水,7時30分まで", "08:00 07:30"],
])("the types of %j must be out by %s", (text, times) => expect(timesIn(text)).toBe(times));

test("a note that says only the time is left out", () => {
  const { types } = read("缶 月（朝8時まで）\nびん 水（朝8時までにかごへ）");
  expect(types.map(({ note }) => note)).toEqual([undefined, "朝8時までにかごへ"]);
});

test("hundreds of lines with a time give none", () => {
  const lines = "\nごみは朝8時までに出してください。".repeat(200);
  expect(timesIn(TWO + lines)).toBe("- -");
});

test("a line that gave the time is not reported as passed over", () => {
  expect(read(`${TWO}\nごみは朝8時までに出してください。`).problems).toEqual([]);
});

test.each(["en", "ja"])(
  "a shared text carries the time, and takes none from a note: %s",
  (language) => {
    const type = { skipHolidays: false, rules: [{ kind: "weekly", weekdays: [1] }] };
    const types = [
      { ...type, name: "Cans", putOutBy: "00:05", note: "朝8時まで" },
      { ...type, name: "Paper", note: "朝8時まで" },
    ];
    const district = read(writeLeaflet(types, [], language));
    expect(district.types).toEqual(types);
    expect(district.problems).toEqual([]);
  },
);
