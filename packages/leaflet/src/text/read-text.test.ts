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

const TWO_TYPES = { 可燃ごみ: [weekly(MON, THU)], 金属類: [nth([2], WED)] };

describe("names and rules", () => {
  it.each([
    "■可燃ごみ：月・木\n■金属類：第2水",
    "1. 可燃ごみ（月・木）\n2. 金属類……第2水",
    "①可燃ごみ月・木\n②金属類第2水曜",
    "🔥【可燃ごみ】月・木\r♻️「金属類」→ 第2水",
    "可燃ごみは毎週月曜日と木曜日です。\n金属類の収集日は、第2水曜日です。",
    "可燃ごみ：月・木／金属類：第2水",
    "月・木 可燃ごみ\n第2水曜 金属類",
    "月曜日：可燃ごみ\n第2水曜日は金属類の日です\n木曜日：可燃ごみ",
    "みどり市\nごみ収集日\n可燃ごみ（週2回）\n月曜日\n木曜日\n\n金属類\n収集日\n第2\n水曜日",
    "ごみの日\n月・木\n可燃ごみ\n第2水曜\n金属類",
    "可燃ごみ 月・\n木\n-----\n金属類 第2\n水曜",
    "可燃ごみ,月,木\n金属類,第2水",
    "可燃\nごみ\n月・木\n金属\n類 第2水",
    "可 燃 ご み　月・木\n金　属　類　第2水",
    "月曜日 可燃ごみ\n火曜日 収集なし\n第2水曜 金属類\n木曜日 可燃ごみ\n金曜日：なし",
    "曜日,種類\n月,可燃ごみ\n火,収集なし\n第2水,金属類\n木,可燃ごみ",
  ])("%j", (text) => {
    const district = read(text);
    expect(rulesByName(district)).toEqual(TWO_TYPES);
    expect(district.problems).toEqual([]);
  });

  it.each(
    "日用品・金属類|剪定枝・草木|木・枝|水銀製品|土砂|家電4品目|資源1|一般ごみ|燃やすもの|はがき|資源回収|びん・缶など|夏物衣料|プラ（汚れたものを除く）|びん 缶|Non-burnable|Second-hand clothes|Extra large items|Cans and bottles".split(
      "|",
    ),
  )("keeps the name %s whole", (name) => {
    expect(rulesByName(read(`${name} 火曜`))).toEqual({ [name]: [weekly(TUE)] });
    expect(rulesByName(read(`火曜 ${name}`))).toEqual({ [name]: [weekly(TUE)] });
  });

  it("parts the names that a day lists, and not a name that stands before its days", () => {
    const both = { 可燃: [weekly(MON, THU)], びん: [weekly(MON)] };
    expect(rulesByName(read("月曜：可燃、びん\n木曜：可燃"))).toEqual(both);
    expect(rulesByName(read("曜日\t種類\n月\t可燃、びん\n木\t可燃"))).toEqual(both);
    expect(Object.keys(rulesByName(read("■びん、缶 6/9\n■紙、布 火")))).toEqual([
      "びん、缶",
      "紙、布",
    ]);
  });

  it("joins a name that a narrow column has wrapped", () => {
    expect(Object.keys(rulesByName(read("びん・\n缶\n火曜\nプラスチック製\n容器\n水曜")))).toEqual([
      "びん・缶",
      "プラスチック製容器",
    ]);
  });

  it("widens half-width kana", () => {
    expect(read("ﾍﾟｯﾄﾎﾞﾄﾙ 水").types[0].name).toBe("ペットボトル");
  });

  it("joins a name's composed and decomposed spellings", () => {
    expect(rulesByName(read("ごみ 月\nこ\u3099み 木"))).toEqual({ ごみ: [weekly(MON, THU)] });
  });

  it("shortens a long name, and keeps it whole in the note", () => {
    const name = "容器包装プラスチック・ペットボトル・白色トレイ";
    expect(read(`${name} 水`).types[0]).toMatchObject({
      name: `${name.slice(0, 19)}…`,
      note: name,
    });
  });

  it("keeps times and advice as the note", () => {
    expect(read("可燃ごみ\n（生ごみ、紙くず）\n月・木曜日の朝8時まで（指定袋）").types).toEqual([
      {
        name: "可燃ごみ",
        putOutBy: "08:00",
        note: "生ごみ、紙くず\n朝8時まで\n指定袋",
        skipHolidays: false,
        rules: [weekly(MON, THU)],
      },
    ]);
  });

  it("reads a list of days under month headings", () => {
    const district = read(
      "令和9年 4月\n6日 火曜日 びん 缶\n7日 水曜日 収集なし\n令和9年 5月\n11日 火曜日 缶\n12日 火曜日 びん",
    );
    expect(datesByName(district)).toEqual({
      びん: ["2027-04-06"],
      缶: ["2027-04-06", "2027-05-11"],
    });
    expect(district.problems).toMatchObject([{ line: 6, code: "wrong_weekday" }]);
  });

  it("gives weekdays the weeks of their heading", () => {
    const district = read("毎週\n可燃ごみ 月・木\n第2\n金属類 水曜");
    expect([rulesByName(district), district.problems]).toEqual([TWO_TYPES, []]);
  });

  it("does not let a stray week end a heading's months", () => {
    const district = read("【4月〜5月】\n草 水曜\n第2\n枝 金曜");
    expect(district.types.at(-1).rules).toEqual([{ ...weekly(FRI), months: [4, 5] }]);
    expect(codesOf(district)).toEqual(["needs_weekday"]);
  });

  it("limits rules to their heading's months, but not to the month of issue", () => {
    expect(read("【4月〜5月】\n草 水曜\n【6月】\n草 金曜").types[0].rules).toEqual([
      { ...weekly(WED), months: [4, 5] },
      { ...weekly(FRI), months: [6] },
    ]);
    expect(read("令和9年3月\n草 水曜").types[0].rules).toEqual([weekly(WED)]);
  });
});

describe("lines that would give wrong dates", () => {
  it.each([
    ["columns read one after the other", "可燃\n不燃\n月・木\n第2水", {}, ["no_rule", "ambiguous"]],
    ["rows without their lines", "可燃 不燃\n月・木 第2水", {}, ["ambiguous"]],
    ["a row of weekdays without its lines", "月 火 水\n可燃 不燃 資源", {}, ["ambiguous"]],
    ["a rule that has lost its name", "可燃 月\n第2水曜", { 可燃: [weekly(MON)] }, ["no_name"]],
    ["a district for a name", "本町 月・木", {}, ["no_name"]],
    ["a name that ends in a weekday", "草木火曜", {}, ["ambiguous"]],
    ["a name that lists a weekday", "枝、木 水曜", {}, ["ambiguous"]],
    ["a misread weekday after a short name", "缶 目 木", {}, ["unreadable"]],
    ["the days of a drop-off", "粗大ごみの持ち込み 月～金", {}, ["other_text"]],
    ["a heading that is half a rule", "隔週\n古紙 水曜", {}, ["needs_start_date"]],
    ["a heading that is a count", "月1回の収集\n古紙 水曜", {}, ["needs_weeks"]],
    ["nothing but words", "こんにちは", {}, ["other_text"]],
    [
      "an unknown heading",
      "北\n可燃 月\n南\n可燃 火",
      { 可燃: [weekly(MON)] },
      ["other_text", "repeated_name"],
    ],
    [
      "a season for one type or all",
      "可燃 月\n草 水\n※12月〜3月は休み",
      { 可燃: [weekly(MON)], 草: [weekly(WED)] },
      ["ambiguous"],
    ],
    [
      "office hours",
      "可燃 月\nお問い合わせ 月〜金 8:30〜17:00\n更新日：2027年3月1日",
      { 可燃: [weekly(MON)] },
      ["other_text", "other_text"],
    ],
  ])("%s", (_, text, rules, codes) => {
    const district = read(text);
    expect([rulesByName(district), codesOf(district)]).toEqual([rules, codes]);
  });
});

describe("lines about all types", () => {
  const YEARLY = { from: "12-31", to: "01-03" };
  const ONCE = { from: "2027-12-31", to: "2028-01-03" };
  it.each([
    ["年末年始は12月31日から1月3日まで休みです", YEARLY],
    ["※年末年始（12/31～1/3）の収集はありません", YEARLY],
    ["年末年始 12/31-1/3", YEARLY],
    ["※土曜・日曜・年末年始（12/31～1/3）は収集がありません", YEARLY],
    ["日曜日と年末年始（12月31日～1月3日）は収集しません。", YEARLY],
    ["収集休止日\n12月31日～1月3日", YEARLY],
    ["【年末年始】\n12月31日～1月3日は収集しません", YEARLY],
    ["Garbage is not collected between Dec. 31 and Jan. 3.", YEARLY],
    ["ごみの収集は12/31〜1/3までお休みします。", YEARLY],
    ["祝日も収集します。ただし、12月31日から1月3日までは収集しません。", YEARLY],
    ["No collection from December 31 to January 3.", YEARLY],
    ["There is no collection between Dec 31 and Jan 3", YEARLY],
    ["New Year holidays (Dec 31–Jan 3): no collection", YEARLY],
    ["年末年始の休み：12月31日(金)～1月3日(月)", ONCE],
    ["年末は12月30日まで、年始は1月4日から収集します", ONCE],
    ["1月1日～3日は休み", { from: "01-01", to: "01-03" }],
    ["8月13日〜15日は休み", { from: "2027-08-13", to: "2027-08-15" }],
  ])("%s is a break", (line, period) => {
    expect(read(`可燃 月\n資源 水\n${line}`)).toMatchObject({ breaks: [period], problems: [] });
  });

  it.each([
    ["年末年始は休みます", "break_without_dates"],
    ["年末年始の収集 12/29〜1/3", "ambiguous"],
    ["祝日の場合は翌日に収集します", "unsupported"],
  ])("%s is reported", (line, code) => {
    expect(read(`可燃 月\n${line}`)).toMatchObject({
      types: [{ name: "可燃" }],
      breaks: [],
      problems: [{ line: 2, code }],
    });
  });

  it("skips holidays for all below the last type, and for one between types", () => {
    const skips = (text) => read(text).types.map(({ skipHolidays }) => skipHolidays);
    expect(skips("可燃 月（祝日も収集）\n資源 水\n缶 金\n※祝日は収集しません")).toEqual([
      false,
      true,
      true,
    ]);
    expect(skips("可燃 月\n祝日は休み\n資源 水")).toEqual([true, false]);
    expect(skips("可燃\n月曜\n資源\n水曜\n祝日は休み")).toEqual([false, true]);
  });

  it.each([
    "土曜日、日曜日及び祝日は収集を行いません。",
    "No collection on Saturdays, Sundays and national holidays.",
    "祝日は休み\nWednesday: No collection",
  ])("%j skips holidays", (line) => {
    expect(read(`可燃 月\n${line}`)).toMatchObject({
      types: [{ skipHolidays: true }],
      problems: [],
    });
  });

  it("reports weekends off that a rule cannot keep to", () => {
    expect(codesOf(read("可燃 月\n土日祝は休み"))).toEqual([]);
    expect(codesOf(read("可燃 毎月1日\n土日祝は休み"))).toEqual(["unsupported"]);
    expect(codesOf(read("可燃 土\n土曜は休み\n日曜は休み"))).not.toEqual([]);
  });
});

it("parts districts at their headings", () => {
  const districts = readAll(
    "令和9年度\nA地区\n可燃 月・木\nB地区\n可燃 火・金\n年末年始 12/31〜1/3",
  );
  expect(
    districts.map((district) => [
      district.name,
      rulesByName(district),
      district.breaks.length,
      district.isWholeYear,
    ]),
  ).toEqual([
    ["A地区", { 可燃: [weekly(MON, THU)] }, 1, true],
    ["B地区", { 可燃: [weekly(TUE, FRI)] }, 1, true],
  ]);
});
