import { inviteLink } from "@garbage/protocol";
import { expect, test } from "vitest";

import { backendForTest } from "../../../../backend/test/setup";
import { family } from "../../../test/family";
import released from "../../../test/fixtures/storage-0.1.0.json";
import { NETWORK, newPhone } from "../../../test/phone";
import { checkServer, holdInviteCode, switchServer } from "./server";
import { signIn } from "./sign-in";
import { sendRevocations, signOut } from "./sign-out";

const OTHER = "https://other.example";

/** A second real backend behind the name OTHER, and all that the phone has sent to it. */
async function otherServer() {
  const other = await backendForTest();
  const heard = [];
  async function network(request) {
    if (!request.url.startsWith(`${OTHER}/`)) return fetch(request);
    const { url, method, headers } = request;
    const body = (await request.text()) || undefined;
    heard.push(JSON.stringify([url, [...headers], body]));
    return fetch(url.replace(OTHER, other.url), { method, headers, body });
  }
  return { other, heard, network };
}

test.each([
  "other.example",
  " ＨＴＴＰＳ：／／Other。example/ ",
  "https://other.example:443/today?x=1",
  "https://other.example/api/v1",
  `Join “Home” with the code AB23CD45:\n${inviteLink(OTHER, "AB23CD45")}`,
])("the address %j is found, and the check carries no token", async (typed) => {
  const { mine } = await family();
  const { heard, network } = await otherServer();
  mine.network = network;
  expect(await checkServer(mine.device, typed)).toEqual({ url: OTHER });
  expect(heard.join()).not.toMatch(/authorization/i);
});

test.each([
  ["", NETWORK.down, "malformed"],
  ["my server", NETWORK.down, "malformed"],
  ["ftp://other.example", NETWORK.down, "malformed"],
  ["https://home.example@other.example", NETWORK.down, "malformed"],
  ["http://other.example", NETWORK.answers(200, '{"status":"ok","apiLevel":3}'), "insecure"],
  [OTHER, NETWORK.down, "unreachable"],
  [OTHER, NETWORK.answers(502, "Bad gateway"), "unreachable"],
  [OTHER, NETWORK.answers(404, "<html>"), "notOurs"],
  [OTHER, NETWORK.answers(200, "<html>"), "notOurs"],
  [OTHER, NETWORK.answers(200, "null"), "notOurs"],
  [OTHER, NETWORK.answers(200, '{"status":"ok"}'), "tooOld"],
])(
  "the address %j is refused (case %#), and the device stays as it was",
  async (typed, network, problem) => {
    const phone = await newPhone(await backendForTest());
    const before = phone.device.state;
    phone.network = network;
    expect(await checkServer(phone.device, typed)).toEqual({ problem });
    expect(phone.device.state).toBe(before);
  },
);

test("each server keeps its own key, session and unsent edits, and hears of no other's", async () => {
  const { backend, member, mine, onServer } = await family();
  const { other, heard, network } = await otherServer();
  const { token } = mine.device.state.session;
  mine.network = NETWORK.down;
  await mine.save("paper", "Paper");

  await switchServer(mine.device, OTHER);
  mine.network = network;
  expect(mine.device.state).toMatchObject({ session: null, outbox: [], offline: false });
  expect(await mine.device.state.server.accountKey.read()).toBeNull();
  const relative = await other.newOwner();
  await mine.signIn(relative);
  mine.network = NETWORK.down;
  await mine.save("glass", "Glass");
  await mine.restart();
  expect([mine.device.connection.serverUrl, mine.names()]).toEqual([OTHER, ["Glass"]]);

  await switchServer(mine.device, backend.url);
  await mine.restart();
  mine.network = network;
  await mine.sync();
  expect(await onServer()).toEqual(["Cans", "Paper"]);
  expect(await mine.device.state.server.accountKey.read()).toBe(member.key);
  mine.network = NETWORK.down;
  await signOut(mine.device);

  await switchServer(mine.device, OTHER);
  mine.network = network;
  await Promise.all([mine.sync(), sendRevocations(mine.device)]);
  expect(await relative.types()).toMatchObject([{ name: "Glass" }]);
  expect(await mine.device.state.server.accountKey.read()).toBe(relative.key);
  expect((await backend.call("GET", "/me", token)).status).toBe(401);
  for (const secret of [member.key, token, "Paper"]) expect(heard.join()).not.toContain(secret);
  for (const name of mine.secrets.keys()) expect(name).toMatch(/^[\w.-]+$/);
});

test("a switch in the middle of a sign-in or a push sends nothing to the new server", async () => {
  const { backend, owner, mine, onServer } = await family();
  const { heard, network } = await otherServer();
  const switchingAfterReply = (phone) => async (request) => {
    const response = await network(request);
    await switchServer(phone.device, OTHER);
    return response;
  };
  const phone = await newPhone(backend);
  phone.network = switchingAfterReply(phone);
  await expect(signIn(phone.device, owner.key)).rejects.toThrow();
  expect([phone.device.state.session, phone.accountKeys()]).toEqual([null, []]);

  mine.network = NETWORK.down;
  await mine.save("paper", "Paper");
  await mine.save("glass", "Glass");
  mine.network = (request) =>
    (request.method === "PUT" ? switchingAfterReply(mine) : network)(request);
  await expect(mine.sync()).rejects.toThrow();
  expect(heard).toEqual([]);
  await switchServer(mine.device, backend.url);
  await mine.reconnect();
  expect(await onServer()).toEqual(["Cans", "Paper", "Glass"]);
});

test("what 0.1.0 stored belongs to the built-in server", async () => {
  const backend = await backendForTest();
  const secrets = new Map([["account-key", "a".repeat(32)]]);
  const phone = await newPhone(backend, { items: new Map(Object.entries(released)), secrets });
  const { session, outbox } = phone.device.state;
  phone.builtInUrl = OTHER;
  await phone.restart();
  expect(phone.device.connection.serverUrl).toBe(backend.url);
  await switchServer(phone.device, OTHER);
  expect(phone.device.state).toMatchObject({ session: null, outbox: [], snapshot: null });
  await switchServer(phone.device, backend.url);
  expect(outbox).toHaveLength(5);
  expect(phone.device.state).toMatchObject({ session, outbox });
  expect(await phone.device.state.server.accountKey.read()).toBe("a".repeat(32));
});

test("a build with another built-in server stays with the account, and sends that server none of it", async () => {
  const { backend, member, mine, onServer } = await family();
  const { other, heard, network } = await otherServer();
  const { token } = mine.device.state.session;
  mine.network = NETWORK.down;
  await mine.save("paper", "Paper");
  mine.builtInUrl = OTHER;
  await mine.restart();
  mine.network = network;
  await mine.sync();
  expect(await onServer()).toEqual(["Cans", "Paper"]);

  await switchServer(mine.device, OTHER);
  await mine.restart();
  expect(mine.device.state.session).toBeNull();
  expect(await mine.device.state.server.accountKey.read()).toBeNull();
  await mine.signIn(await other.newOwner());
  mine.builtInUrl = backend.url;
  await mine.restart();
  expect(mine.device.connection.serverUrl).toBe(OTHER);
  await switchServer(mine.device, backend.url);
  expect(await mine.device.state.server.accountKey.read()).toBe(member.key);
  for (const secret of [member.key, token, "Paper"]) expect(heard.join()).not.toContain(secret);
});

test("a key that outlasts an uninstall, as on iOS, is not offered to another built-in server", async () => {
  const { backend, member, mine } = await family();
  mine.items.clear();
  mine.builtInUrl = OTHER;
  await mine.restart();
  expect(mine.device.connection.serverUrl).toBe(OTHER);
  expect(await mine.device.state.server.accountKey.read()).toBeNull();
  await switchServer(mine.device, backend.url);
  expect(await mine.device.state.server.accountKey.read()).toBe(member.key);
});

test.each([
  ["another", "https://first.example"],
  ["no", ""],
])("a chosen server's account is still there when it replaces %s built-in one", async (_, url) => {
  const backend = await backendForTest();
  const phone = await newPhone({ ...backend, url });
  await switchServer(phone.device, backend.url);
  const owner = await backend.newOwner();
  await phone.signIn(owner);
  phone.builtInUrl = backend.url;
  await phone.restart();
  expect(phone.device.userId).toBe(owner.id);
  expect(await phone.device.state.server.accountKey.read()).toBe(owner.key);
});

test("a link's code waits through a restart and sign-in, until the user is in a household", async () => {
  const backend = await backendForTest();
  const phone = await newPhone(backend);
  const person = await backend.signUp();
  const code = await (await backend.newOwner()).invite();
  await holdInviteCode(phone.device, code);
  await phone.restart();
  await phone.signIn(person);
  expect(phone.device.state.inviteCode).toBe(code);
  await person.join(code);
  await phone.sync();
  await phone.restart();
  expect(phone.device.state.inviteCode).toBeNull();
});
