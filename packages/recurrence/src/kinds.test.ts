import { describe, expect, it } from "vitest";

import { KINDS, endsInKind, kindOf, kindsOf } from "./kinds";

const NAMES = {
  burnable:
    "燃やすごみ|燃えるゴミ|もやせるごみ|可燃|可燃物( 燃えるもの )|普通ごみ|燃やすしかないごみ|BURNABLE|Combustibles|Burnable 燃やすごみ",
  food: "生ごみ|生ｺﾞﾐ|Food waste",
  nonBurnable:
    "燃やさないごみ|燃えないごみ|燃やせないゴミ|もえないごみ|燃せないごみ|不燃物|埋立ごみ|Non-burnable|non burnable|Nonburnables|Non‑burnable|Not burnable|Unburnable|Incombustible|Ｎｏｎ－ｂｕｒｎａｂｌｅ",
  plastic:
    "プラ|ﾌﾟﾗ|容プラ|容器包装プラスチック|資源プラ|製品プラ|プラスチック資源|プラスチック製容器包装|ペットボトル以外のプラスチック|プラ（ペットボトルを除く）|Plastics (except PET bottles)",
  pet: "ペットボトル|ﾍﾟｯﾄﾎﾞﾄﾙ|ペット|ＰＥＴ|PETボトル|PET bottles|Plastic bottles",
  cans: "缶|カン|飲料かん|空き缶|アルミ缶|Cans",
  glass: "びん|ビン類|空き瓶|ガラス|Glass bottles",
  paper: "古紙回収|紙|紙類|雑がみ|シュレッダー紙|Newspapers",
  cardboard: "段ボール|ダンボール|Cardboard",
  cloth: "古着|布|繊維類|Clothes",
  metal: "小さな金属類|金物|Metal",
  hazardous: "有害ごみ|危険ごみ|発火性危険ごみ|乾電池|蛍光管|Batteries",
  sprayCans: "スプレー缶・ガス缶|Spray cans",
  garden: "枝葉|草・木類|剪定枝|せんてい枝・庭の草|Garden waste",
  bulky: "粗大ごみ|大型ごみ|Bulky",
  appliances: "小型家電|Small appliances",
  oil: "廃食用油|Cooking oil",
  recyclables: "資源|容器包装|資源になるもの|Recyclables",
};

describe("kindsOf", () => {
  it.each(KINDS)("knows the names of %s", (kind) => {
    for (const name of NAMES[kind].split("|"))
      expect([name, kindsOf(name)]).toEqual([name, [kind]]);
  });

  it.each([
    ["缶・びん・ペットボトル", ["cans", "glass", "pet"]],
    ["びんかんペット", ["glass", "cans", "pet"]],
    ["🗑 紙・布類", ["paper", "cloth"]],
    ["不燃・粗大", ["nonBurnable", "bulky"]],
    ["資源（びん・缶）", ["recyclables", "glass", "cans"]],
    ["Cans, bottles and PET bottles", ["cans", "glass", "pet"]],
  ])("gives the kinds of %s in order", (name, kinds) => {
    expect(kindsOf(name)).toEqual(kinds);
    expect(kindOf(name)).toBe(kinds[0]);
  });

  it.each(
    "草加|青葉|布田|調布|紙屋町|浅草|枝川|三瓶|油山|たまプラーザ|市民プラザ|みかん|海の日|みどりの日|ごみ|その他|Sofa|Pet waste|You can ask|Non-recyclable|".split(
      "|",
    ),
  )("finds no kind in '%s'", (name) => {
    expect(kindOf(name)).toBeUndefined();
  });
});

it("tells a name of garbage from one that only mentions it", () => {
  const names = ["古紙回収", "家電4品目", "資源になるもの", "古紙回収業者", "資源循環課", "青葉"];
  expect(names.filter(endsInKind)).toEqual(["古紙回収", "家電4品目", "資源になるもの"]);
});
