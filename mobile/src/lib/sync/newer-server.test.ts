import { expect, test } from "vitest";

import { weekly } from "../../../../backend/test/client";
import { family } from "../../../test/family";
import { NETWORK } from "../../../test/phone";
import { typesOf, unreadableTypesOf } from "../store/selectors";

/** Stores what only a later release's server would accept. */
async function upgrade(backend, id, changes) {
  const types = backend.db.selectFrom("garbage_types").select("document").where("id", "=", id);
  const { document } = await types.executeTakeFirst();
  const next = JSON.stringify({ ...JSON.parse(document), ...changes });
  await backend.db
    .updateTable("garbage_types")
    .set({ document: next })
    .where("id", "=", id)
    .execute();
  return async () => expect((await types.executeTakeFirst()).document).toBe(next);
}

/** A line to a server that says that one more field decides dates. */
async function toNewerServer(request) {
  const response = await fetch(request);
  if (!request.url.endsWith("/me") || !response.ok) return response;
  const account = await response.json();
  account.household.dateFields.push("shiftAfterHoliday");
  for (const period of account.household.breakSetting.breaks) period.title = "Obon";
  return Response.json(account);
}

test.each([
  ["rule kind", { rules: [...weekly(1), { kind: "lunar", phase: "full" }] }],
  ["field of a rule", { rules: [{ ...weekly(1)[0], exceptWeeks: [1] }] }],
  ["value", { rules: [{ kind: "nthWeekday", nthPairs: [{ n: -2, weekday: 1 }] }] }],
  ["date field", { shiftAfterHoliday: true }],
])(
  "a type with an unknown %s gets no dates and no edits, and the rest sync on",
  async (_, changes) => {
    const { backend, owner, mine, onServer } = await family();
    mine.network = NETWORK.down;
    await mine.edit("cans", { rules: weekly(3) });
    await mine.save("paper", "Paper");
    const expectUntouched = await upgrade(backend, "cans", changes);
    await owner.put({ name: "Glass" });

    mine.network = toNewerServer;
    await mine.sync();
    await mine.restart();
    expect(mine.names()).toEqual(["Glass", "Paper"]);
    expect(unreadableTypesOf(mine.device.state)).toEqual([{ id: "cans", name: "Cans" }]);
    expect(mine.notices()).toMatchObject([{ status: "refused", refusalCode: "update_required" }]);
    expect(await onServer()).toEqual(["Cans", "Glass", "Paper"]);
    await expect(mine.edit("cans", null)).rejects.toMatchObject({ code: "update_required" });
    await expectUntouched();
  },
);

test("a new field that changes no date takes none away, and outlasts an edit", async () => {
  const { backend, owner, mine } = await family();
  await owner.setBreaks([{ from: "08-13", to: "08-15" }]);
  await upgrade(backend, "cans", { bagColour: "clear" });
  mine.network = toNewerServer;
  await mine.sync();
  mine.network = NETWORK.down;
  await mine.save("cans", "Tins");
  expect(typesOf(mine.device.state)).toMatchObject([
    { name: "Tins", rules: weekly(1, 4), bagColour: "clear", breaks: [{ from: "08-13" }] },
  ]);
});

test("text that this release's editor would refuse is shown as the server has it", async () => {
  const { backend, mine } = await family();
  await upgrade(backend, "cans", { name: "x".repeat(40), color: "#123456" });
  await mine.sync();
  expect(mine.names()).toEqual(["x".repeat(40)]);
});
