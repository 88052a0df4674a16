import { weekdayOf } from "@garbage/recurrence";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { MON, SEED, THU, codesOf, datesByName, weekly } from "../../../test/helpers";
import { LAYOUTS, drawCalendar } from "../../../test/pdf/draw-calendar";
import { districtsOf } from "../../../test/pdf/read";
import { sampleYear } from "../../../test/pdf/sample-year";

const YEAR = sampleYear();
const { 燃やすごみ: BURNABLE, ...RECYCLABLES } = YEAR;

const read = async (options, year = YEAR) => (await districtsOf(drawCalendar(year, options)))[0];

/** Other words for some days. */
const except = (wordsByDate) => (date, names) => wordsByDate[date] ?? names;
const renamed = (names) => (_date, own) => own.flatMap((name) => names[name] ?? name);

function expectExact(district, year = YEAR, notices = []) {
  expect(datesByName(district)).toEqual(year);
  expect(district.problems).toEqual(notices.map((text) => ({ line: 1, code: "notice", text })));
}

const anyLayout = fc.record(
  Object.fromEntries(
    Object.entries(LAYOUTS).map(([part, choices]) => [part, fc.constantFrom(...choices)]),
  ),
);
const layouts = fc.sample(fc.tuple(fc.nat(5), anyLayout), {
  seed: SEED,
  numRuns: 10,
  unbiased: true,
});

test.each(layouts)("route %i is read exactly from %j", async (route, layout) => {
  expectExact(await read(layout, sampleYear(route)), sampleYear(route));
});

describe("the words in the days", () => {
  test("holidays, events and other openings are no types", async () => {
    const extras = {
      "2027-07-19": ["海の日"],
      "2027-10-11": ["スポーツの日"],
      "2027-05-06": ["振替休日"],
      "2027-06-06": ["市民運動会"],
    };
    const bringIn = (date) =>
      weekdayOf(date) === 0 && date.slice(8) < "08" ? ["粗大ごみ", "持込"] : [];
    expectExact(
      await read({ wordsOn: (date, names) => [...(extras[date] ?? bringIn(date)), ...names] }),
      YEAR,
      ["2027-04-04 粗大ごみ 持込"],
    );
  });

  test("a day may be called off or added in words", async () => {
    const wordsOn = except({
      "2027-05-03": ["燃やすごみ", "休み"],
      "2027-12-29": ["燃やす", "特別収集"],
    });
    const changed = [...BURNABLE.filter((date) => date !== "2027-05-03"), "2027-12-29"].sort();
    expectExact(await read({ wordsOn }), { ...YEAR, 燃やすごみ: changed }, [
      "2027-05-03 燃やすごみ 休み",
    ]);
  });

  test("the key spells out short names and signs", async () => {
    const key = ["燃やすごみ", "金物・ガラス類", "★…ペットボトル"];
    const wordsOn = renamed({ 燃やすごみ: "燃やす", 古紙: "金・ガ", ペットボトル: "★" });
    const { 古紙: dates, ...others } = YEAR;
    expectExact(await read({ key, wordsOn }), { ...others, "金物・ガラス類": dates });
  });

  test("types that are listed together on some days only stay apart", async () => {
    const wordsOn = renamed({ ペットボトル: "缶・ペット" });
    const { ペットボトル: pet, "缶・びん": glass, ...others } = YEAR;
    expectExact(await read({ wordsOn }), {
      ...others,
      ペット: pet,
      びん: glass,
      缶: [...pet, ...glass].sort(),
    });
  });

  test("a word that always comes with a type is its note, and a translation is no second type", async () => {
    const district = await read({
      wordsOn: renamed({ 古紙: ["古紙", "小物"], プラ: ["プラ", "Plastic"] }),
    });
    expectExact(district);
    expect(district.types.find(({ name }) => name === "古紙").note).toBe("小物");
  });

  test("a word that only heads other types is none itself", async () => {
    expectExact(
      await read({
        wordsOn: renamed({
          ペットボトル: ["資源", "ペットボトル"],
          "缶・びん": ["資源", "缶・びん"],
        }),
      }),
    );
  });

  test("text that is painted over does not count", async () => {
    const drawOn = (date, paper, { x, top, width, height }) =>
      date === "2027-08-12" && paper.fill(x + 1, top + 11.5, width - 2, height - 13, "1 1 1");
    expectExact(await read({ drawOn }), {
      ...YEAR,
      燃やすごみ: BURNABLE.filter((date) => date !== "2027-08-12"),
    });
  });
});

describe("months", () => {
  test("with no year in the title, the grids' shapes find it", async () => {
    expectExact(await read({ title: "ごみ収集カレンダー", heading: "none" }));
  });

  test("half a year is known up to its end", async () => {
    const district = await read({ months: [0, 1, 2, 3, 4, 5] });
    expect(district.problems).toEqual([]);
    expect(district.types.map(({ knownUntil }) => knownUntil)).toEqual(Array(6).fill("2027-09-30"));
  });

  test("each month may have a page, and its year only beside its number", async () => {
    const pages = [0, 1].flatMap((month) =>
      drawCalendar(YEAR, { title: "", heading: "4", months: [month] }),
    );
    pages.forEach((paper, month) => paper.text("2027", 36 + 270 * month, 132, 7));
    const [district] = await districtsOf(pages);
    expect(datesByName(district, "2027-04-01", "2027-05-31").燃やすごみ).toEqual(
      BURNABLE.filter((date) => date < "2027-06"),
    );
    expect(district.problems).toEqual([]);
  });

  test.each([[["2か月に1回の地区"]], [["毎月収集地区"]], [["全地区"]], [["東地区", "西地区"]]])(
    "a calendar takes no name from %j",
    async (key) => expect((await read({ key })).name).toBe(""),
  );

  test("each district's pages give a district", async () => {
    const pages = ["東地区", "西地区"].flatMap((name, route) =>
      drawCalendar(sampleYear(route), { key: [name] }),
    );
    const districts = await districtsOf(pages);
    expect(districts.map(({ name }) => name)).toEqual(["東地区", "西地区"]);
    districts.forEach((district, route) => expectExact(district, sampleYear(route)));
  });
});

describe("the text beside the grids", () => {
  test("a type that only a sentence gives is offered as a draft", async () => {
    const district = await read(
      { key: ["燃やすごみ 毎週月・木曜日", "プラ 毎週火曜日"] },
      RECYCLABLES,
    );
    expect(datesByName(district)).toEqual(RECYCLABLES);
    expect(district.problems).toMatchObject([
      { code: "not_in_calendar", draft: { name: "燃やすごみ", rules: [weekly(MON, THU)] } },
    ]);
  });

  test("so is one on another type's weekday, and one whose rule is not whole is shown", async () => {
    const district = await read({ key: ["電池 毎週月曜日", "せん定枝 4月～11月の隔週金曜日"] });
    expect(district.problems).toMatchObject([
      { code: "not_in_calendar", draft: { name: "電池", rules: [weekly(MON)] } },
      { code: "not_in_calendar", text: expect.stringContaining("せん定枝") },
    ]);
  });

  test("where a rule disagrees, the grid wins and the rule is shown, as is a dated notice", async () => {
    const district = await read({
      key: ["燃やすごみ 毎週火・金曜日", "8月16日の収集は遅れます。"],
    });
    expect(datesByName(district)).toEqual(YEAR);
    expect(codesOf(district)).toEqual(["not_in_calendar", "notice"]);
  });
});

const icon =
  (dates) =>
  (date, paper, { x, top, width, height }) =>
    dates.includes(date) && paper.fill(x + width - 14, top + height - 14, 8, 8, "0 0 0");

test.each([
  ["one type is only a drawing", { wordsOn: renamed({ 古紙: [] }), drawOn: icon(YEAR.古紙) }],
  ["one type is only a colour", { wordsOn: renamed({ ペットボトル: [] }), hasColours: true }],
  [
    "one day's name is a drawing",
    { wordsOn: except({ "2027-06-08": [] }), drawOn: icon(["2027-06-08"]) },
  ],
  ["a sign has no key", { wordsOn: renamed({ ペットボトル: "★" }) }],
  [
    "a sign has two meanings",
    { wordsOn: renamed({ ペットボトル: "●", プラ: "●" }), key: ["●ペットボトル", "●プラ"] },
  ],
  [
    "it is unclear which type is off",
    { wordsOn: except({ "2027-04-26": ["燃やすごみ", "古紙", "休み"] }) },
  ],
  ["something else may be off", { wordsOn: except({ "2027-07-22": ["燃やすごみ", "夏休み"] }) }],
  ["a month in the middle is missing", { months: [0, 1, 2, 3, 4, 6, 7, 8, 9, 10, 11] }],
  ["the last month is missing", { months: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10] }],
  ["burnable garbage is nowhere", { wordsOn: renamed({ 燃やすごみ: [] }) }],
])("the types are only a draft if %s", async (_case, options) => {
  const district = await read(options);
  expect(codesOf(district)).toEqual(["calendar_not_read"]);
  expect(district.types.length).toBeGreaterThan(3);
});

test("rules beside a calendar of drawings are only a draft", async () => {
  const district = await read({
    key: ["燃やすごみ 毎週月・木曜日"],
    wordsOn: () => [],
    drawOn: icon(BURNABLE),
  });
  expect(district.types).toMatchObject([{ name: "燃やすごみ", rules: [weekly(MON, THU)] }]);
  expect(codesOf(district)).toEqual(["calendar_not_read"]);
});

test.each([
  ["the title names another year", { title: "令和8年度 ごみ収集カレンダー" }],
  [
    "a letter tells the districts apart",
    { wordsOn: renamed({ 燃やすごみ: "可燃A", プラ: "可燃B" }) },
  ],
  [
    "the page has areas with those letters",
    { wordsOn: renamed({ 古紙: "資源A", プラ: "資源B" }), key: ["A地区 本町", "B地区 川原"] },
  ],
  [
    "places stand under the names",
    {
      wordsOn: (date, names) =>
        BURNABLE.includes(date) ? [...names, weekdayOf(date) === MON ? "本町" : "川原"] : names,
    },
  ],
])("nothing is read if %s", async (_case, options) => {
  expect(await read(options)).toMatchObject({
    types: [],
    problems: [{ code: "calendar_not_read" }],
  });
});
