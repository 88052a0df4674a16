import { describe, expect, it } from "vitest";

import {
  FRI,
  MON,
  SAT,
  THU,
  TUE,
  WED,
  codesOf,
  datesByName,
  nth,
  read,
  readAll,
  rulesByName,
  toCheck,
  weekly,
} from "../../test/helpers";

const BURNABLE = { 可燃ごみ: [weekly(MON, THU)] };
const below = (lines, today?) => read(`可燃ごみ 月・木\n${lines}`, today);

describe("a name", () => {
  it.each([
    "青葉台 火・金",
    "草加 水曜",
    "雨天は第3土曜日",
    "予備日：第3土曜日",
    "Rain date 3rd Saturday",
    "海の日 7月19日",
    "ごみ減量講座 6月9日",
    "古紙回収業者 水曜",
    "（例）缶 第1水曜",
    "種類,収集日\n可燃ごみ,月・木\n雨天時,金",
  ])("that is no garbage gives no type: %s", (line) => {
    const district = below(line);
    expect([rulesByName(district), codesOf(district)]).toEqual([BURNABLE, ["unknown_name"]]);
  });

  it.each([
    ["粗大ごみ（持ち込み不可） 第3水曜日", "粗大ごみ（持ち込み不可）"],
    ["粗大ごみ（電話申込） 第3水曜日", "粗大ごみ（電話申込）"],
    ["蛍光管の回収予定日：第3水曜", "蛍光管"],
    ["Battery collection schedule: 3rd Wed", "Battery"],
    ["資源\nびん、缶、古紙\n第3水曜", "資源"],
    ["■不燃ごみ\n鍋は水を切ってから出しましょう。\n第3水曜", "不燃ごみ"],
    ["Metal (once a month)\nPans, spray cans, wire\n3rd Wednesday", "Metal"],
  ])("is found in %j", (text, name) => {
    expect(rulesByName(read(text))).toEqual({ [name]: [nth([3], WED)] });
  });

  it("is one type however it is spelt", () => {
    expect(rulesByName(read("可燃ごみ 月\n可燃ゴミ 木"))).toEqual(BURNABLE);
  });

  it("is two types if its lines say what each is for", () => {
    expect(rulesByName(read("資源 火曜（びん）\n資源 金曜（缶）"))).toEqual({
      "資源（びん）": [weekly(TUE)],
      "資源（缶）": [weekly(FRI)],
    });
  });

  it.each([
    ["可燃ごみ 月・木（北部）\n可燃ごみ 火・金（南部）", {}, ["ambiguous", "ambiguous"]],
    ["可燃ごみ 月・木\n可燃ごみ 火・金", BURNABLE, ["repeated_name"]],
    ["可燃ごみ 月・木 火・金", {}, ["ambiguous"]],
  ])("never has the days of two districts: %j", (text, rules, codes) => {
    const district = read(text);
    expect([rulesByName(district), codesOf(district)]).toEqual([rules, codes]);
  });

  it("is shortened to what tells it from the others", () => {
    const start = "容器包装プラスチック・ペットボトル・白色トレイ";
    const { types } = read(`${start}（硬いもの） 月\n${start}（軟らかいもの） 火`);
    expect(types.map(({ name }) => name)).toEqual([
      "容器包装プラスチック・ペッ…（硬いもの）",
      "容器包装プラスチック・…（軟らかいもの）",
    ]);
  });
});

describe("a line about holidays", () => {
  it.each([
    "窓口 8:30～17:15\n（土日・祝日を除く）",
    "環境課\n平日 8時30分から17時15分まで\n土日祝日・年末年始（12/29～1/3）を除く",
    "クリーンセンター\n祝日は休み",
    "月曜～金曜 9時～16時（祝日を除く）",
    "City office\nClosed on weekends and holidays",
    "祝日は持込の受付をお休みします。",
    "祝日も収集しますが、持ち込みは休みです。",
  ])("changes nothing if it is an office's: %j", (lines) => {
    const district = below(lines);
    expect(district).toMatchObject({ types: [{ skipHolidays: false }], breaks: [] });
    expect(toCheck(district)).toEqual([]);
  });

  it.each([
    "祝日は、収集と持込の受付をお休みします。",
    "祝日は、収集も搬入も行いません。",
    "祝日のごみ収集はお休みしますので、ご注意ください。",
    "収集日が祝日の場合は収集しません。",
    "祝日は、ごみ収集及びクリーンセンターは休業します。",
    "On public holidays, collection and drop-off are closed.",
    "【注意事項】\n祝日は休み",
    "環境課 03-1234-5678\n※祝日は収集しません",
  ])("skips them if it is about collection: %j", (lines) => {
    expect(below(lines)).toMatchObject({ types: [{ skipHolidays: true }], silentOnHolidays: [] });
  });

  it.each([
    "収集日が祝日のときは、回収日が変わります。",
    "回収日が祝日と重なる場合は変更になりますので、カレンダーでご確認ください。",
    "If the day falls on a holiday, collection moves to another day.",
    "みどり温泉\n祝日は休み",
    "祝日も収集します\n祝日は収集しません",
  ])("is reported if it is unclear: %j", (lines) => {
    const district = below(lines);
    expect([district.types[0].skipHolidays, toCheck(district).length]).toEqual([false, 1]);
  });

  it.each([
    "祝日も収集しますが、年末年始（12月31日～1月3日）は収集しません。",
    "Garbage is collected on holidays, but not from Dec 31 to Jan 3.",
  ])("may go on to the break: %s", (line) => {
    expect(below(line)).toMatchObject({ breaks: [{ from: "12-31", to: "01-03" }], problems: [] });
  });

  it("is known to be missing", () => {
    expect(below("缶 水（祝日も収集）").silentOnHolidays).toEqual([0]);
  });
});

it.each([
  "缶 第1・3木 5月20日（木） 10月21日（木）",
  "缶 毎週水曜日 4月7日、4月14日",
  "缶 月・木 5月3日",
  "5日 缶",
  "缶 月～金 9:00～16:00",
  "ごみの持ち込み\n缶 月～金",
  "缶 水・土 ※1日は除く",
])("%j gives no type, and says so", (text) => {
  const district = read(text);
  expect([district.types, toCheck(district)]).toEqual([[], ["ambiguous"]]);
});

it("does not take a forbidden day for a rule", () => {
  expect(codesOf(read("缶は日曜に出さないでください"))).toEqual(["unreadable"]);
});

it("takes a day off out of the month that it stands under", () => {
  const text = "令和9年度\n12月\n可燃 火・金（31日を除く）\n1月\n可燃 水・土\n※1日は除く";
  expect(read(text)).toMatchObject({
    types: [{ skippedDates: ["2027-12-31", "2028-01-01"] }],
    problems: [],
  });
});

describe("a draft", () => {
  const draftOf = (text) => read(text).problems[0].draft;

  it("keeps the whole line, and what is said for all types", () => {
    expect(draftOf("古紙 隔週火曜 2月22日を除く").skippedDates).toEqual(["2028-02-22"]);
    expect(draftOf("古紙 隔週火曜（8/9～8/20を除く）").skippedDates).toEqual([
      "2027-08-10",
      "2027-08-17",
    ]);
    expect(draftOf("びん 隔週土（朝8時まで） 臨時収集 12/29\n祝日は休み")).toMatchObject({
      unfinishedRule: { weekdays: [SAT] },
      note: "朝8時まで",
      addedDates: ["2027-12-29"],
      skipHolidays: true,
    });
  });

  it("never makes a rule of a day off", () => {
    expect(draftOf("可燃 水・土 ※1日は除く").rules).toEqual([weekly(WED, SAT)]);
    expect(draftOf("可燃 水・土\n※1日は除く")).toBeUndefined();
  });
});

describe("the year", () => {
  const JANUARY = "2027-01-10";

  it.each([
    "令和9年度ごみカレンダー（PDF：1.2MB）\n缶 水",
    "令和9年度のカレンダーは3月に配布します。\n缶 水",
    "令和9年度 予算\n缶 水",
    "缶 水\n令和9年度 ごみ収集カレンダー",
    '<p><a href="next">令和9年度 ごみカレンダー</a><p>缶 水',
  ])("is not that of a link or of news: %j", (text) => {
    const { span, types } = read(text, JANUARY);
    expect([span, types]).toEqual([
      undefined,
      [{ name: "缶", rules: [weekly(WED)], skipHolidays: false }],
    ]);
  });

  it("is the one under way if two titles stand together, and the other is reported", () => {
    const district = read("令和8年度 ごみ収集日\n令和9年度 ごみ収集日\n缶 2/3", JANUARY);
    expect([datesByName(district, JANUARY), codesOf(district)]).toEqual([
      { 缶: ["2027-02-03"] },
      ["other_year"],
    ]);
  });

  it.each([
    ["令和9年度\n缶 水\n紙 6/9", ["2028-03-31", "2028-03-31"]],
    ["令和9年度上半期\n缶 水\n紙 6/9", ["2027-09-30", "2027-09-30"]],
    ["缶 水\n紙 6/9\n布 10/13", [undefined, "2027-10-13", "2027-10-13"]],
    ["日付,種類\n4/6,缶\n5/7,紙", ["2027-05-07", "2027-05-07"]],
  ])("or else the last date is how far %j is known", (text, ends) => {
    expect(read(text).types.map(({ knownUntil }) => knownUntil)).toEqual(ends);
  });

  it("does not carry half a year's list into the next", () => {
    const dates = "10/5 10/19 11/2 11/16 11/30 12/14 12/28 1/11 1/25 2/8 2/22 3/8 3/22";
    expect(datesByName(read(`令和8年度\n缶 ${dates}`, JANUARY))).toEqual({ 缶: [] });
  });
});

describe("how much was understood", () => {
  const lines = (count, line) => Array.from({ length: count }, (_, at) => line(at)).join("\n");
  const word = (at) => String.fromCodePoint(0x5000 + at, 0x5400 + at);

  it.each([
    "5月\n9\n10\n11\n可燃\n12\n13\n14\n可燃",
    "2027年6月\n日 月 火 水 木 金 土\n1 2 3 4 5\n可燃 缶\n6 7 8 9 10 11 12\n可燃 びん",
    `可燃 月・木\n${lines(24, (at) => `${((at * 5) % 28) + 1}`)}`,
  ])("is little beside a calendar that has lost its columns (%#)", (text) => {
    const district = read(text);
    expect([district.isLittleUnderstood, toCheck(district)]).toEqual([true, ["calendar_not_read"]]);
  });

  it("is little if most rules have no type, and they are not all listed", () => {
    const district = below(lines(300, (at) => `${word(at)} 火・金`));
    expect([district.isLittleUnderstood, district.problems.length]).toEqual([true, 61]);
    expect(district.problems.at(-1)).toMatchObject({ line: 62, code: "more_problems" });
  });

  it("is little in every district of such a text", () => {
    const districts = readAll(`A地区\n缶 水\nB地区\n${lines(9, (at) => `${word(at)} 火・金`)}`);
    expect(districts.map(({ isLittleUnderstood }) => isLittleUnderstood)).toEqual([true, true]);
  });

  it("is little in text that was copied a character to a line", () => {
    expect(below(lines(20, (at) => word(at)[0])).isLittleUnderstood).toBe(true);
  });

  it("is not lessened by a menu, of which only lines with garbage or a date are listed", () => {
    const district = read(`${lines(300, word)}\n粗大ごみの出し方\n更新日：2027年3月1日\n缶 水`);
    expect(district).toMatchObject({
      isLittleUnderstood: false,
      problems: [{ text: "粗大ごみの出し方" }, { text: "更新日：2027年3月1日" }],
    });
  });
});
