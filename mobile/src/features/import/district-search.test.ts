import { expect, test } from "vitest";

import { districtFinder } from "./district-search";

const NAMES = [
  "本町一丁目",
  "本町十一丁目",
  "本町２～４丁目",
  "桜ヶ丘1丁目～5丁目4番",
  "みどり台二・三丁目",
  "ﾊﾟｰｸﾀｳﾝ　北",
  "三本松（東自治会）",
  "Maple Hill 2-chome",
  "川原6-8丁目、宮の前",
];
const find = districtFinder(NAMES);

test.each([
  ["本町一丁目|本町1丁目|本町１丁目|本町 1丁目|本町1-|本町1-2-3|本町１−２|本町一丁目5番", [0]],
  ["本町11丁目|本町十一丁目|11丁目", [1]],
  ["本町1", [0, 1]],
  ["1丁目", [0, 3]],
  ["本町三丁目|本町3|本町4-10", [2]],
  ["桜ケ丘3丁目|桜が丘|桜ヶ丘 五丁目", [3]],
  ["ミドリ台2丁目|ﾐﾄﾞﾘ|みどり台3", [4]],
  ["ぱーくたうん北|パークタウン 北|北 パーク", [5]],
  ["三本松(東|三本松 自治会|三本", [6]],
  ["maple hill 2丁目|ＭＡＰＬＥ|hill 2-chome", [7]],
  ["川原7丁目|宮ノ前", [8]],
  ["本町5丁目|みどり台1丁目|(.*|西", []],
  ["|　", NAMES.map((_, at) => at)],
])("%s", (spellings, expected) => {
  for (const query of spellings.split("|")) expect([query, find(query)]).toEqual([query, expected]);
});
