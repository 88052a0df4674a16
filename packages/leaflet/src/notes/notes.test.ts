import { describe, expect, it } from "vitest";

import {
  FRI,
  MON,
  THU,
  TUE,
  WED,
  codesOf,
  datesByName,
  nth,
  read,
  readAll,
  rulesByName,
  weekly,
} from "../../test/helpers";

const TYPES = "缶 水\n古紙 第1金\n可燃ごみ 月・木\n";
const PLAIN = { 缶: [weekly(WED)], 古紙: [nth([1], FRI)], 可燃ごみ: [weekly(MON, THU)] };
const TABLE = "地区\t可燃ごみ\t缶\n北野\t月・木\t水\n南原\t水・土\t金\n";
const CHANGED = [
  { ...weekly(MON, THU), until: "2027-09-30" },
  { ...weekly(TUE, FRI), from: "2027-10-01" },
];

const finished = ({ types }) => types.map(({ name }) => name);
const drafts = ({ problems }) => problems.flatMap(({ draft }) => draft?.name ?? []);
const skipping = ({ types }) => types.filter((type) => type.skipHolidays).map(({ name }) => name);

describe("new days from a date", () => {
  it.each([
    `${TYPES}※10月から火・金に変わります`,
    "可燃ごみ 月・木\n※10月から火・金に変わります\nプラ 水・土",
    `${TYPES}※可燃ごみは10月1日（金）から火・金曜日に変更します。`,
    `令和9年度\n${TYPES}※可燃ごみは10月から火・金曜日になります。`,
    `${TYPES}令和9年10月から、燃えるごみの収集日が火・金に変わります。ご注意ください。`,
    "地区,可燃ごみ,缶,備考\n北野,月・木,水,可燃ごみは10月から火・金に変更\n南原,水・土,金,",
    "地区\t可燃ごみ\t缶\n北野\t月・木※1\t水\n南原\t水・土\t金\n※1 10月から火・金に変わります",
    `${TABLE}※北野の可燃ごみは10月から火・金に変わります`,
  ])("end the old ones: %j", (text) => {
    const district = read(text);
    expect(rulesByName(district).可燃ごみ).toEqual(CHANGED);
    expect(codesOf(district)).toEqual([]);
  });

  it("leave another district's days alone", () => {
    const [, other] = readAll(`${TABLE}※北野の可燃ごみは10月から火・金に変わります`);
    expect(rulesByName(other)).toEqual(rulesByName(readAll(TABLE)[1]));
  });

  it("are not read when their month may be past or to come", () => {
    expect(drafts(read(`${TYPES}※10月から火・金に変わります`, "2027-01-10"))).toEqual(["可燃ごみ"]);
  });
});

describe("a note on holidays that names types", () => {
  it.each([
    "祝日は可燃ごみのみ収集します",
    "祝日の収集は可燃ごみだけです。",
    "可燃ごみ以外は祝日の収集はありません。",
    "祝日は、可燃ごみを除き収集しません。",
    "祝日は収集しません（可燃ごみを除く）。",
    "祝日は休みですが、可燃ごみは収集します。",
    "祝日は収集しません。\nただし、可燃ごみは収集します。",
    "祝日は収集しません。ただし可燃ごみは収集します。",
    "祝日は収集しませんが、可燃ごみは収集します。",
    "祝日は収集しません。\n※可燃ごみは通常どおり収集します。",
    "可燃ごみは祝日も収集します。その他のごみは収集しません。",
    "祝日は缶・古紙の収集はお休みです。",
  ])("stops the right ones: %j", (note) => {
    const district = read(TYPES + note);
    expect(rulesByName(district)).toEqual(PLAIN);
    expect(skipping(district)).toEqual(["缶", "古紙"]);
    expect(skipping(read(TABLE + note))).toEqual(["缶"]);
    expect(codesOf(district)).toEqual([]);
  });
});

it("moves one day of the type that a note names", () => {
  const district = read(`${TABLE}5月5日の缶の収集は5月6日に変更します。`);
  expect(datesByName(district, "2027-05-01", "2027-05-12").缶).toEqual([
    "2027-05-06",
    "2027-05-12",
  ]);
});

it.each([
  [`${TYPES}缶の収集日が祝日の場合は翌日に収集します。`, ["缶"]],
  [`${TYPES}古紙の回収は当面の間休止しています。`, ["古紙"]],
  [`${TYPES}古紙の収集は9月末で終了します。`, ["古紙"]],
  [`${TYPES}※古紙は1月は第2金曜日`, ["古紙"]],
  [`${TYPES}※缶は第1・3水曜のみ`, ["缶"]],
  [`${TYPES}※古紙の収集は9月までです。`, ["古紙"]],
  [`${TYPES}※祝日の場合、缶は翌週になります。`, ["缶"]],
  [`${TYPES}※資源物は祝日は収集しません。`, ["缶", "古紙"]],
  [`${TYPES}※10月から缶は火曜日、古紙は月曜日に変わります`, ["缶", "古紙"]],
  [`令和9年度\n${TYPES}※古紙は10月以降、隔週になります。`, ["古紙"]],
  [`${TYPES}※夏季は可燃ごみを土曜日も収集します。`, ["可燃ごみ"]],
  [`${TYPES}祝日は可燃ごみと資源のみ収集します`, ["缶", "古紙"]],
  [`${TYPES}※10月から第2金曜日に変わります`, ["古紙", "可燃ごみ"]],
  [`${TABLE}※10月から火・金に変わります`, ["可燃ごみ"]],
  [`${TABLE}※可燃ごみは10月から火・金に変わります`, ["可燃ごみ"]],
  ["Burnable: Mon\nCans: Wed\nFrom October 1, cans will be collected on Fridays.", ["Cans"]],
])("leaves unfinished the types of an unclear note: %j", (text, names) => {
  const district = read(text);
  expect(drafts(district)).toEqual(names);
  expect(finished(district).filter((name) => names.includes(name))).toEqual([]);
});

it.each([
  "※10月から可燃ごみの指定袋が変わります。",
  "令和9年10月から指定袋で出してください。",
  "※10月以降も可燃ごみの収集曜日は変わりません。",
  "※10月から缶の収集場所が変わります。",
  "※台風の場合は古紙の回収を中止します。",
  "※可燃ごみは月曜日の朝だけ出してください。",
  "汚れた缶は収集しません。",
  "祝日は可燃ごみのみ受け入れます。",
])("keeps the types beside a note that changes no day: %j", (note) => {
  const district = read(TYPES + note);
  expect(rulesByName(district)).toEqual(PLAIN);
  expect(skipping(district)).toEqual([]);
});

describe("a line on holidays below the last type's heading", () => {
  const HEADED = "<h2>可燃ごみ</h2><p>月・木<h2>缶</h2><p>水曜日";

  it("is that type's, and is shown since it may be for all", () => {
    const district = read(`${HEADED}<p>祝日は収集しません`);
    expect(skipping(district)).toEqual(["缶"]);
    expect(district.problems).toMatchObject([
      { code: "holidays_of_last_type", text: "祝日は収集しません" },
    ]);
  });

  it("is for all under a heading of its own", () => {
    const district = read(`${HEADED}<h2>祝日の収集</h2><p>祝日は収集しません`);
    expect(skipping(district)).toEqual(["可燃ごみ", "缶"]);
  });
});
