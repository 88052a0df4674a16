import { expect, test } from "vitest";

import { backendForTest } from "../../../../backend/test/setup";
import { family } from "../../../test/family";
import { NETWORK, newPhone } from "../../../test/phone";
import { load } from "../store/load";
import { forgetStoredData } from "../store/recover";
import { renameUser, signUp } from "./sign-in";
import { deleteAccount, forgetAccount, sendRevocations, signOut } from "./sign-out";

const keyOf = (phone) => phone.device.state.server.accountKey.read();
const register = (phone, name, key, signal?) =>
  signUp(phone.device, key.repeat(32), name, { server: phone.device.state.server, signal });

test.each(["/auth/session", "/me"])(
  "cancelling while %s is slow leaves no session or key",
  async (path) => {
    const backend = await backendForTest();
    const phone = await newPhone(backend);
    const cancel = new AbortController();
    phone.network = (request) => {
      if (request.url.endsWith(path)) cancel.abort();
      return fetch(request);
    };
    await expect(register(phone, "First", "a", cancel.signal)).rejects.toThrow();
    await sendRevocations(phone.device);
    await phone.restart();
    expect([phone.device.state.session, await keyOf(phone)]).toEqual([null, null]);
    expect((await backend.dump()).sessions).toEqual([]);

    await register(phone, "Second", "b");
    expect((await backend.dump()).users).toMatchObject([{ display_name: "Second" }]);
  },
);

test("another account takes the device's key only once it exists", async () => {
  const { backend, member, mine } = await family();
  await signOut(mine.device);
  await mine.restart();
  expect(mine.device.state.lastSession).toEqual({ endedBy: "user", displayName: "Member" });

  mine.network = NETWORK.losesReplies;
  await expect(register(mine, "Guest", "a")).rejects.toThrow();
  expect(await keyOf(mine)).toBe(member.key);
  mine.network = NETWORK.up;
  await register(mine, "Guest", "b");
  expect(mine.accountKeys()).toEqual([["account-key", "a".repeat(32)]]);
  expect(mine.device.state).toMatchObject({
    account: { user: { displayName: "Guest" } },
    lastSession: null,
  });
  expect((await backend.dump()).users).toHaveLength(3);
});

test("a sign-out made offline ends the session once the server can be reached", async () => {
  const { backend, mine } = await family();
  const { token } = mine.device.state.session;
  mine.network = NETWORK.down;
  await signOut(mine.device);
  await mine.restart();
  await sendRevocations(mine.device);
  expect((await backend.call("GET", "/me", token)).status).toBe(200);
  mine.network = NETWORK.losesReplies;
  await sendRevocations(mine.device);
  expect((await backend.call("GET", "/me", token)).status).toBe(401);
  mine.network = NETWORK.up;
  await sendRevocations(mine.device);
  expect(JSON.stringify([...mine.items])).not.toContain(token);
});

test("a deleted account leaves both its devices, also when the reply is lost", async () => {
  const { backend, member, mine } = await family();
  const tablet = await (await newPhone(backend)).signIn(member);
  tablet.network = NETWORK.down;
  await tablet.save("paper", "Paper");
  mine.network = NETWORK.losesReplies;
  await expect(deleteAccount(mine.device, undefined)).rejects.toThrow();
  mine.network = NETWORK.up;
  await deleteAccount(mine.device, undefined);
  await expect(tablet.reconnect()).rejects.toThrow();
  for (const phone of [mine, tablet]) {
    await phone.restart();
    expect(phone.device.state.lastSession).toEqual({ endedBy: "deletion" });
    expect(phone.accountKeys()).toEqual([]);
    expect(JSON.stringify([...phone.items])).not.toMatch(
      new RegExp(`Cans|Paper|Member|${member.id}`),
    );
  }
});

test("a server that has lost the session takes neither the key nor an unsent edit", async () => {
  const { backend, member, mine, onServer } = await family();
  mine.network = NETWORK.down;
  await mine.save("paper", "Paper");
  await backend.db.deleteFrom("sessions").where("user_id", "=", member.id).execute();
  await expect(mine.reconnect()).rejects.toThrow();
  await mine.restart();
  expect(mine.device.state.lastSession).toEqual({ endedBy: "server", displayName: "Member" });
  await mine.signIn({ key: await keyOf(mine) });
  expect(await onServer()).toEqual(["Cans", "Paper"]);
});

test("forgetting an account also takes what a lost session left on the device", async () => {
  const { backend, member, mine } = await family();
  mine.network = NETWORK.down;
  await mine.save("paper", "Paper");
  await backend.db.deleteFrom("sessions").where("user_id", "=", member.id).execute();
  await expect(mine.reconnect()).rejects.toThrow();
  await forgetAccount(mine.device);
  expect(mine.accountKeys()).toEqual([]);
  expect(JSON.stringify([...mine.items])).not.toMatch(new RegExp(`Cans|Paper|Member|${member.id}`));
});

test("deleting an account takes no household that the user was not asked about", async () => {
  const { backend, owner, member, mine } = await family();
  const house = `/households/${owner.householdId}`;
  await owner.call("POST", `${house}/transfer`, { userId: member.id });
  await owner.call("DELETE", `${house}/members/${owner.id}`);
  const before = await backend.dump();
  await expect(deleteAccount(mine.device, undefined)).rejects.toMatchObject({
    code: "not_confirmed",
  });
  await expect(deleteAccount(mine.device, "another")).rejects.toMatchObject({
    code: "not_confirmed",
  });
  expect(await backend.dump()).toEqual(before);
  expect(mine.device.state.account.household.ownerId).toBe(member.id);
  await deleteAccount(mine.device, owner.householdId);
  expect((await backend.dump()).households).toEqual([]);
});

test("a new name reaches the household", async () => {
  const { mine, theirs } = await family();
  await renameUser(mine.device, "　花子 ");
  await theirs.sync();
  for (const { device } of [mine, theirs]) {
    expect(device.state.account.household.members.map(({ displayName }) => displayName)).toEqual([
      "Owner",
      "花子",
    ]);
  }
});

test.each([
  ["keep", ["Cans", "Paper"]],
  ["discard", ["Cans"]],
])(
  "recovery that is told to %s unsent edits fetches the rest again",
  async (unsentEdits, names) => {
    const { member, mine, onServer } = await family();
    mine.network = NETWORK.down;
    await mine.save("paper", "Paper");
    await mine.device.lastPush.catch(() => {});
    await forgetStoredData(mine.device, { unsentEdits });
    await load(mine.device);
    expect(mine.device.state).toMatchObject({
      account: null,
      snapshot: null,
      session: { userId: member.id },
    });
    await mine.reconnect();
    expect([mine.names(), await onServer(), await keyOf(mine)]).toEqual([names, names, member.key]);
  },
);
