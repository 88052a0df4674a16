import { describe, expect, it } from "vitest";

import {
  FRI,
  MON,
  SAT,
  SUN,
  THU,
  TUE,
  WED,
  codesOf,
  cycle,
  datesOf,
  monthly,
  nth,
  read,
  weekly,
} from "../../test/helpers";

const APRIL_TO_NOVEMBER = [4, 5, 6, 7, 8, 9, 10, 11];
const WINTER = [1, 2, 3, 12];
const EVEN = [2, 4, 6, 8, 10, 12];
const only = (rule, months) => ({ ...rule, months });

/** A schedule or its rules, then the wordings that mean it, parted by "|". */
// prettier-ignore
const MEANINGS = [
  [[weekly(MON, THU)], "毎週月・木曜日|月曜と木曜|(月)(木)|㈪㈭|月木|月/木|毎週月曜日・毎週木曜日|毎週 月 曜 日、木 曜 日|⽉･⽊|週2回 月・木|月・木（祝日も収集）|月・木（祝日は収集します）|月・木（祝日も収集を行っています）|月 木|Mon & Thu|every Monday and Thursday.|Mondays, Thursdays|twice a week (Mon./Thurs.)|Mon and Thu including holidays"],
  [[weekly(MON, TUE, WED, THU, FRI)], "月～金|月曜日から金曜日まで|月-金|毎日（土・日を除く）|Mon-Fri|Monday through Friday|weekdays"],
  [[weekly(MON, TUE, THU, FRI)], "月〜金（水を除く）|Mon-Fri except Wed"],
  [[nth([1, 3], WED)], "第1・3水曜|第１，第３　水|第一・第三水曜日|①③水曜|水曜日（第1・3）|1・3回目の水曜|毎月1回目と3回目の水曜日|第1水曜日、第3水曜日|第1.3(水)|1・3水|月2回（第1・3水曜日）|隔週 第1・3水曜|水1 水3|水1・3|1st & 3rd Wed|first and third Wednesday of each month|Wednesday (1st, 3rd)|twice a month, every 1st and 3rd Wednesday"],
  [[nth([1, 3], MON)], "第1・3月|第1月・第3月|1・3月曜|月1 月3"],
  [[nth([2], MON, THU)], "第2 月・木|2nd Mon & Thu"],
  [[nth([2], SUN)], "第2日曜日|第2日|日2"],
  [[nth([2, -1], FRI)], "第2・最終金曜|第2金曜と最後の金曜日|2nd and last Friday"],
  [[nth([1, 2, 3, 4], WED)], "第1～4水曜|毎週水曜（第5週を除く）|第5水曜を除く毎週水曜|every Wed except the 5th Wed"],
  [[weekly(FRI), nth([2], WED)], "第2水曜と毎週金曜|金曜、第2水曜|水2 金|Every Fri; 2nd Wed"],
  [[monthly(10, 25)], "毎月10日と25日|毎月10・25日|毎月十日、二十五日|on the 10th and 25th|10th & 25th of every month"],
  [[cycle(WED, "2027-04-21")], "隔週水曜 4/21から|4月21日から隔週水曜|水曜（隔週） 初回4/21|2週間に1回 水曜 令和9年4月21日～|隔週（4/21起点）|隔週水曜（4/21、5/5…）|隔水20270421|every other Wednesday starting April 21|alternate Wednesdays from 21 April 2027"],
  [[cycle(MON, "2027-04-05"), cycle(THU, "2027-04-15")], "隔月20270405 隔木20270415"],
  [[cycle(WED, "2027-04-14", 3)], "3週ごと 水曜 4/14より|every three weeks on Wed from Apr 14"],
  [[only(weekly(WED), APRIL_TO_NOVEMBER)], "4月～11月のみ 毎週水曜|水曜（4月から11月まで）|毎週水曜（冬期12月〜3月は休み）|水曜 ※12月～翌年3月は収集しません|水:4 5 6 7 8 9 10 11|Wednesdays, Apr–Nov only|Wed between April and November|Wed except December to March"],
  [[only(nth([3], FRI), EVEN)], "偶数月の第3金曜|第3金曜（2・4・6・8・10・12月）|隔月 第3金曜（奇数月を除く）|3rd Friday of even months"],
  [[only(weekly(WED), APRIL_TO_NOVEMBER), only(nth([2], WED), WINTER)], "毎週水曜（4〜11月）、第2水曜（12〜3月）|4〜11月は毎週水曜、12〜3月は第2水曜|毎週水曜（12〜3月は第2水曜）|毎週水曜（12〜3月のみ第2水曜）|水:4 5 6 7 8 9 10 11 水2:12 1 2 3"],
  [[only(nth([2], TUE), [4, 6]), only(nth([4], FRI), [4, 6]), nth([1], SAT)], "火2 金4:4 6; 土1|第2火・第4金（4・6月）、第1土"],
  [[{ ...weekly(WED), until: "2027-09-30" }, { ...weekly(THU), from: "2027-10-01" }], "水曜（9月30日まで）、木曜（10月1日から）|2027年9月まで水曜、2027年10月から木曜|Wed until Sep 30; Thu from Oct 1"],
  [[{ ...weekly(WED), from: "2027-04-15", until: "2027-11-20" }], "水曜（4/15〜11/20）|Wed from April 15 to November 20"],
  [{ rules: [weekly(MON, THU)], skipHolidays: true }, "月・木 祝日を除く|祝日を除く月・木|月・木（祝祭日は収集しません）|月・木（祝日の場合は休み）|月・木（土日祝休み）|月・木、土日祝休み|月・木（祝日は収集しておりません）|Mon & Thu (except public holidays)|Mon & Thu, no collection on holidays"],
  [{ rules: [weekly(MON, THU)], skippedDates: ["2027-12-30", "2028-01-03"] }, "月・木（12/29〜1/3を除く）|月・木（12月30日、1月3日は休み）|Mon & Thu except Dec 29 - Jan 3"],
  [{ rules: [nth([1], WED)], skippedDates: ["2028-01-05"], addedDates: ["2028-01-12"] }, "第1水曜（1月5日は1月12日に振替）|1st Wed (Jan 5 moved to Jan 12)"],
  [{ rules: [weekly(MON)], addedDates: ["2027-12-29"] }, "月曜、臨時収集 12月29日|月曜（12月29日は臨時収集します）|月 20271229|Mon, also Dec 29"],
  [{ addedDates: ["2027-05-12", "2027-05-26", "2028-02-09"] }, "5/12、5/26、2/9|5月12日(水)・26日(水)、2月9日(水)|5月：12、26 2月：9|令和9年 5/12、5/26、2/9|R9.5.12 R9.5.26 R10.2.9|令和九年五月十二日、二十六日、二月九日|2027/5/12, 2027-05-26, 20280209|水曜日 5/12、5/26、2/9|May 12, May 26 and February 9|12/05/2027 26/05/2027 09/02/2028|5/12/2027 5/26/2027 2/9/2028"],
];

describe("a rule's wording", () => {
  for (const [meaning, wordings] of MEANINGS) {
    const expected = datesOf(Array.isArray(meaning) ? { rules: meaning } : meaning);
    it.each(wordings.split("|"))("%s", (wording) => {
      const district = read(`資源 ${wording}`);
      expect(district.problems).toEqual([]);
      expect(district.types.map((type) => [type.name, datesOf(type)])).toEqual([
        ["資源", expected],
      ]);
    });
  }
});

// prettier-ignore
const PROBLEMS = {
  unreadable: "月・本|第l・3水曜|弟2 水曜|最縦金曜|(目)(木)|目・木曜日|月 木躍日|月・|第6水曜|第13水曜|水6|水1:13|2027041|水曜または木曜|水曜（雨天中止）|水曜（北部）、木曜（南部）|5週に1回 水曜 4/7から|Mon and Thrusday|Thursday if dry|second to last Friday",
  ambiguous: "水 日曜、祝日を除く|第1水・日曜、祝日を除く|4週 水曜 4/14から|every third week on Wed|水・日曜、祝日を除く|水、日、祝日を除く|月・土・日、年末年始を除く|第2水曜、金曜|月-木|2 水曜|毎週月曜、第2水曜（4〜11月）|水曜（冬期休み）|奇数週 水曜|水曜（4月中旬〜11月）|水曜（10月から）|水曜（12/29〜1/3、祝日を除く）|水曜（1月、祝日を除く）|月 木 日5:12|every second Wednesday",
  unsupported: "月・木（祝日の場合は翌日）|第2水曜の翌日|毎月末日|毎月1日（日曜を除く）|last day of the month",
  contradiction: "週2回 月|月1回 第1・3水曜|毎月31日（6月）",
  wrong_weekday: "6月10日(水)|隔週水曜（4/8から）|隔火20270407|水曜 4/7、4/22",
  invalid_date: "2/30|13/1|毎月32日|20270631|1999年4月1日",
  ambiguous_date: "01/02/2028",
  needs_start_date: "隔週土|隔週月・木 4/5から|every other Saturday",
  needs_weekday: "第2|毎月1回目|twice a month|2nd and 4th",
  needs_weeks: "月2回 水曜|毎月 水曜",
  no_rule: "申込制|祝日を除く",
};

describe.each(Object.entries(PROBLEMS))("%s", (code, wordings) => {
  it.each(wordings.split("|"))("%s", (wording) => {
    const district = read(`可燃ごみ 月・木\n資源 ${wording}`);
    expect(district.types.map(({ name }) => name)).toEqual(["可燃ごみ"]);
    expect(district.problems).toMatchObject([{ line: 2, text: `資源 ${wording}`, code }]);
  });
});

it.each(["第1・3週の水曜", "第1週・第3週 水曜日", "毎月1・3週目の水曜", "水曜（第1・3週）"])(
  "%s is the Nth weekday, and says so once",
  (wording) => {
    const district = read(`資源 ${wording}\n缶 ${wording}`);
    expect(district.types).toMatchObject(Array(2).fill({ rules: [nth([1, 3], WED)] }));
    expect(codesOf(district)).toEqual(["weeks_of_month"]);
  },
);

describe("an unfinished rule", () => {
  it.each([
    [
      "隔週土（祝日を除く）",
      { rules: [], skipHolidays: true, unfinishedRule: { kind: "biweekly", weekdays: [SAT] } },
    ],
    [
      "4週に1回 水曜（4〜11月）",
      {
        unfinishedRule: {
          kind: "biweekly",
          weekdays: [WED],
          everyWeeks: 4,
          months: APRIL_TO_NOVEMBER,
        },
      },
    ],
    [
      "毎週月曜、第2・4",
      { rules: [weekly(MON)], unfinishedRule: { kind: "nthWeekday", weeks: [2, 4], weekdays: [] } },
    ],
    [
      "月2回 水曜",
      { rules: [], unfinishedRule: { kind: "nthWeekday", weeks: [], weekdays: [WED] } },
    ],
    ["第2水曜、金曜", { rules: [nth([2], WED, FRI)] }],
  ])("%s comes with what was read", (wording, draft) => {
    expect(read(`資源 ${wording}`).problems[0].draft).toMatchObject({ name: "資源", ...draft });
  });
});

describe("a date without a year", () => {
  it("is the next one from today", () => {
    expect(read("資源 6/9、10/13", "2027-10-13").types[0].addedDates).toEqual([
      "2027-10-13",
      "2028-06-09",
    ]);
  });

  it.each(["令和8年度", "2026年度（令和8年度）", "R8年度版", "FY2026", "令和8年4月～令和9年3月"])(
    "lies in %s",
    (title) => {
      const district = read(`${title}\n資源 6/10、2/10`);
      expect(district.types[0].addedDates).toEqual(["2026-06-10", "2027-02-10"]);
      expect(district.span).toEqual({ from: "2026-04-01", to: "2027-03-31" });
      expect(codesOf(district)).toEqual([]);
    },
  );

  it("may start a range that is under way", () => {
    expect(read("資源 水曜（4/15〜11/20）", "2027-06-01").types[0].rules).toEqual([
      { ...weekly(WED), from: "2027-04-15", until: "2027-11-20" },
    ]);
  });
});

describe("more than four rules", () => {
  it("are merged where that keeps their dates", () => {
    const { types } = read("資源 水1:4 水3:4 水1:5 水3:5 水1:6 水3:6");
    expect(types[0].rules).toEqual([only(nth([1, 3], WED), [4, 5, 6])]);
  });

  it("stay rules if no more than four are in force on one day", () => {
    const { types, problems } = read("資源 月1:4; 火1:5; 水1:6; 木1:7; 金1:8");
    expect([types[0].rules.length, problems]).toEqual([5, []]);
  });

  it("otherwise become the dates of the next 12 months, and say so", () => {
    const district = read("資源 月1:4 5; 火1:4 6; 水1:4 7; 木1:4 8; 金1:4 9", "2027-07-10");
    expect(district.types[0]).toMatchObject({
      rules: [],
      addedDates: [
        ...["2027-08-05", "2027-09-03", "2028-04-03", "2028-04-04", "2028-04-05", "2028-04-06"],
        ...["2028-04-07", "2028-05-01", "2028-06-06", "2028-07-05"],
      ],
      knownUntil: "2028-07-09",
    });
    expect(codesOf(district)).toEqual(["listed_for_a_year"]);
  });
});
