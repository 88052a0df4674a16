import { expect, test } from "vitest";

import { family } from "../../../test/family";
import { submit } from "./edits";
import { undoOf } from "./undo";

const YEAR_END = { from: "12-31", to: "01-03" };
const SUMMER = { from: "08-13", to: "08-15" };
const rules = [{ kind: "weekly", weekdays: [5] }];

/** An import that changes Cans, and adds Paper, Glass and a break. */
async function imported() {
  const home = await family();
  const { mine, theirs, backend } = home;
  const cans = mine.shown("cans");
  const id = mine.device.state.account.household.id;
  const noBreaks = mine.shown(id, "breaks");
  const changes = [
    { kind: "breaks", id, base: noBreaks, fields: { ...noBreaks, breaks: [YEAR_END] } },
    { kind: "type", id: "cans", base: cans, fields: { ...cans, rules } },
    { kind: "type", id: "paper", base: null, fields: { ...cans, name: "Paper" } },
    { kind: "type", id: "glass", base: null, fields: { ...cans, name: "Glass" } },
  ];
  backend.clock.now += 1000;
  await submit(mine.device, changes);
  await theirs.sync();
  async function undo() {
    await mine.sync();
    backend.clock.now += 1000;
    const { changes: inverse, kept } = undoOf(changes, mine.device.state);
    await submit(mine.device, inverse);
    await theirs.sync();
    return kept.map((change) => change.id);
  }
  return { ...home, id, cans, undo };
}

test("undo takes back the import, and leaves what another member did since", async () => {
  const { mine, theirs, id, cans, undo, onServer } = await imported();
  await theirs.edit("cans", { note: "Rinse" });
  await theirs.edit("paper", { note: "Tie up" });
  await theirs.edit(id, { breaks: [YEAR_END, SUMMER] }, { kind: "breaks" });

  expect(await undo()).toEqual(["paper"]);
  expect(await onServer()).toEqual(["Cans", "Paper"]);
  expect(theirs.shown("cans")).toEqual({ ...cans, note: "Rinse" });
  expect(theirs.shown(id, "breaks").breaks).toMatchObject([SUMMER]);
  expect(mine.notices()).toEqual([]);
});

test("undo does not bring back a type that was deleted since", async () => {
  const { theirs, undo, onServer } = await imported();
  await theirs.edit("cans", null);
  await theirs.edit("glass", null);
  expect(await undo()).toEqual(["cans"]);
  expect(await onServer()).toEqual([]);
});
