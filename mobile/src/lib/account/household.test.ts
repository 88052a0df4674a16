import { expect, test } from "vitest";

import { backendForTest } from "../../../../backend/test/setup";
import { family } from "../../../test/family";
import { NETWORK, newPhone } from "../../../test/phone";
import { forgetStoredData } from "../store/recover";
import { createHousehold, joinHousehold, removeMember } from "./household";
import { namesakeNumber } from "./member-names";
import { signIn } from "./sign-in";

const house = ({ householdId }) => `/households/${householdId}`;
const remove = (actor, { id }) => actor.call("DELETE", `${house(actor)}/members/${id}`);

test("a household whose creation reply was lost is found on the next try", async () => {
  const backend = await backendForTest();
  const phone = await newPhone(backend);
  await signIn(phone.device, "a".repeat(32), "Owner");
  phone.network = NETWORK.losesReplies;
  await expect(createHousehold(phone.device, "Home")).rejects.toThrow();
  phone.network = NETWORK.up;
  await expect(createHousehold(phone.device, "Home")).rejects.toMatchObject({ status: 409 });
  expect(phone.device.state.account.household.name).toBe("Home");
});

test("a second tap on Join after a lost reply joins", async () => {
  const { backend, owner } = await family();
  const phone = await (await newPhone(backend)).signIn(await backend.signUp());
  const code = await owner.invite();
  phone.network = NETWORK.losesReplies;
  await expect(joinHousehold(phone.device, code)).rejects.toThrow();
  phone.network = NETWORK.up;
  await joinHousehold(phone.device, code);
  expect(phone.device.state.account.household.members).toHaveLength(3);
});

test.each([
  ["left", "mine", ({ member }) => remove(member, member)],
  ["removed", "mine", ({ owner, member }) => remove(owner, member)],
  ["deletedByOwner", "mine", ({ owner }) => owner.call("DELETE", house(owner))],
  ["deletedByUser", "theirs", ({ owner }) => owner.call("DELETE", house(owner))],
])("another device learns the reason %s", async (reason, whose, act) => {
  const all = await family();
  await act(all);
  await all[whose].sync();
  await all[whose].restart();
  expect(all[whose].device.state.removal).toEqual({
    householdName: "Home",
    unsentEdits: 0,
    reason,
  });
});

test("rejoining ends the notice, and a restore that undoes it is blamed on nobody", async () => {
  const { backend, owner, member, mine } = await family();
  await remove(owner, member);
  await mine.sync();
  backend.clock.now += 1000;
  await member.join(await owner.invite());
  await mine.sync();
  expect(mine.device.state.removal).toBeNull();
  await mine.restart();
  expect(mine.device.state.removal).toBeNull();

  // What a backup from between the removal and the return holds.
  await backend.db.deleteFrom("memberships").where("user_id", "=", member.id).execute();
  await mine.sync();
  expect(mine.device.state.removal.reason).toBe("unknown");
});

test.each(["no household", "another"])(
  "a reload from the server that finds the user in %s tells of the edits that are lost",
  async (now) => {
    const { owner, member, mine } = await family();
    mine.network = NETWORK.down;
    await mine.save("paper", "Paper");
    await remove(owner, member);
    if (now === "another") await member.call("POST", "/households", { name: "Flat" });
    const reload = () =>
      forgetStoredData(mine.device, { unsentEdits: "keep" }).then(() => mine.restart());
    await reload();
    await mine.reconnect();
    expect([mine.outbox(), mine.device.state.removal]).toEqual([[], { unsentEdits: 1 }]);
    // The server cannot supply the notice again.
    await reload();
    expect(mine.device.state.removal).toEqual({ unsentEdits: 1 });
  },
);

test("removing a member keeps what a sync brought meanwhile", async () => {
  const { owner, member, theirs } = await family();
  const breaks = [{ from: "12-31", to: "01-03" }];
  await member.setBreaks(breaks);
  theirs.network = async (request) => {
    await theirs.reconnect();
    return fetch(request);
  };
  await removeMember(theirs.device, owner.householdId, member.id);
  expect(theirs.device.state.account.household).toMatchObject({
    members: [{ userId: owner.id }],
    breakSetting: { breaks },
  });
});

test("members of one name are numbered as they joined, whatever their place in the list", () => {
  const members = [
    { userId: "a", displayName: "山田 花子", joinedAt: "2027-03-01" },
    { userId: "b", displayName: "山田花子", joinedAt: "2027-01-01" },
    { userId: "c", displayName: "山田　花子", joinedAt: "2027-03-01" },
    { userId: "d", displayName: "太郎", joinedAt: "2027-02-01" },
  ];
  expect(members.map((member) => namesakeNumber(members, member))).toEqual([2, 1, 3, undefined]);
});
