// Makes towns, and web pages that set their schedules out in different ways.
import fc from "fast-check";

import { nth, weekly } from "./helpers";

const LETTERS = "日月火水木金土";
const weekday = fc.integer({ min: 1, max: 3 });
const days = fc.oneof(
  weekday.map((day) => ({
    text: `${LETTERS[day]}・${LETTERS[day + 3]}`,
    rule: weekly(day, day + 3),
  })),
  weekday.map((day) => ({ text: `毎週<b>${LETTERS[day]}</b>曜日`, rule: weekly(day) })),
  weekday.map((day) => ({ text: `第１・３<br>\n${LETTERS[day]}曜`, rule: nth([1, 3], day) })),
);

const some = (words) => fc.shuffledSubarray(words.split(" "), { minLength: 2, maxLength: 4 });

/** `cells[district][type]` */
const town = fc
  .tuple(
    some("青葉台 草加 布田1丁目 紙屋町 川の北側 金山 日吉"),
    some("燃やすごみ 不燃ごみ びん・缶 古紙 プラ ペットボトル"),
  )
  .chain(([districts, types]) =>
    fc
      .tuple(...districts.map(() => fc.tuple(...types.map(() => days))))
      .map((cells) => ({ districts, types, cells })),
  );

/** Equal neighbours become one merged cell, downwards or across. */
function table(rows, { merges, closesTags, wrap }) {
  const tag = (name, inside, attributes = "") =>
    `<${name}${attributes}>${inside}${closesTags ? `</${name}>` : ""}`;
  const cellsOf = (row, y) =>
    row.map((text, x) => {
      const at = (step) => (merges === "rowspan" ? rows[y + step]?.[x] : row[x + step]);
      if (merges && at(-1) === text) return "";
      let span = 1;
      while (merges && at(span) === text) span += 1;
      return tag(
        y === 0 ? "th" : "td",
        wrap.replace("*", text),
        span > 1 ? ` ${merges}="${span}"` : "",
      );
    });
  return `<table>${rows.map((row, y) => tag("tr", cellsOf(row, y).join("\n"))).join("")}</table>`;
}

const texts = (cells) => cells.map(({ text }) => text);

const LAYOUTS = {
  "a row per district": ({ districts, types, cells }, style) =>
    table(
      [[style.corner, ...types], ...districts.map((name, at) => [name, ...texts(cells[at])])],
      style,
    ),
  "a header of two rows": ({ districts, types, cells }, style) =>
    table(
      [
        ["地区", ...types.map(() => "収集曜日")],
        ["地区", ...types],
        ...districts.map((name, at) => [name, ...texts(cells[at])]),
      ],
      style,
    ),
  "a column per district": ({ districts, types, cells }, style) =>
    table(
      [
        ["種類", ...districts],
        ...types.map((name, at) => [name, ...cells.map((row) => row[at].text)]),
      ],
      style,
    ),
  "a row per district and type": ({ districts, types, cells }, style) =>
    table(
      [
        ["町名", "品目", "収集日"],
        ...districts.flatMap((name, y) => types.map((type, x) => [name, type, cells[y][x].text])),
      ],
      style,
    ),
  "a table per type": ({ districts, types, cells }, style) =>
    types
      .map((type, x) => {
        const rows = [["地区", "収集日"], ...districts.map((name, y) => [name, cells[y][x].text])];
        return `<h2>${type}</h2><p>朝8時までに出してください。</p>${table(rows, style)}`;
      })
      .join(""),
  "a table per district": ({ districts, types, cells }, style) =>
    districts
      .map((name, y) => {
        const rows = [["ごみの種類", "曜日"], ...types.map((type, x) => [type, cells[y][x].text])];
        return `<h3>${name}</h3>${table(rows, style)}`;
      })
      .join(""),
};

export const LAYOUT_NAMES = Object.keys(LAYOUTS);

const ABOVE = [
  '<nav><a href="/">ホーム</a><ul><li>粗大ごみ<li>青葉区</ul></nav>',
  '<ul><li><a href="/a">4月5日 資源ごみ</a><li><a href="/b">泉区</a></ul>',
  "<script>document.write('<p>缶 月曜</p>')</script><style>p::after{content:'缶 月曜'}</style>",
  "<p>更新日：2027年3月1日</p>",
  '<p><a href="/next.pdf">令和10年度 ごみカレンダー</a></p>',
];
const BELOW = [
  "<h2>お問い合わせ</h2><p>環境課</p><p>月曜～金曜 8時30分～17時15分<br>（祝日、12月29日～1月3日を除く）</p>",
  "<table><tr><th>施設</th><th>受付日</th></tr><tr><td>北部工場</td><td>月～土</td></tr></table>",
  "<!-- <p>缶 月曜</p> --><p hidden>缶 月曜</p>",
  "<footer>土日祝日は休み</footer>",
];
const FRAMES = [
  "*",
  "<!DOCTYPE html><html><body><main>*</main></body></html>",
  "<table><tr><td>メニュー</td><td>*</td></tr></table>",
];

const style = fc.record({
  merges: fc.constantFrom("", "rowspan", "colspan"),
  closesTags: fc.boolean(),
  wrap: fc.constantFrom("*", "<p>*</p>", "&nbsp;<span>*</span>", '<a href="/map">*</a>'),
  corner: fc.constantFrom("地区", "町　名", ""),
});

export const pageOf = (layout) =>
  fc
    .tuple(
      town,
      style,
      fc.shuffledSubarray(ABOVE),
      fc.shuffledSubarray(BELOW),
      fc.constantFrom(...FRAMES),
    )
    .map(([own, look, above, below, frame]) => ({
      html: frame.replace(
        "*",
        [...above, "<h1>ごみの収集日</h1>", LAYOUTS[layout](own, look), ...below].join("\n"),
      ),
      districts: own.districts.map((name, y) => ({
        name,
        types: own.types.map((type, x) => ({
          name: type,
          skipHolidays: false,
          rules: [own.cells[y][x].rule],
          putOutBy: layout === "a table per type" ? "08:00" : undefined,
        })),
      })),
    }));
