import { expect, test } from "vitest";

import { ownerAndMember } from "../../../test/setup";

const keep = (person, isHttps = false, key = person.key) =>
  person.call("PUT", "/auth/key-cookie", { key, isHttps });
const cookiesOf = ({ headers }) => headers.getSetCookie().map((line) => line.split(";")[0]);
const read = (backend, cookies, isHttps = false, headers = {}) =>
  backend.call(
    "POST",
    "/auth/key-cookie/read",
    undefined,
    { isHttps },
    { cookie: cookies.join("; "), ...headers },
  );

test.each([false, true])("the cookies give the key back, with HTTPS %s", async (isHttps) => {
  const { backend, owner, member } = await ownerAndMember();
  const before = await backend.dump();
  for (const [person, displayName] of [
    [owner, "Owner"],
    [member, "Member"],
  ]) {
    const cookies = cookiesOf(await keep(person, isHttps));
    expect((await read(backend, cookies, isHttps)).body.account).toEqual({
      key: person.key,
      userId: person.id,
      displayName,
      isOwner: person === owner,
    });
    expect([...cookies, ...backend.logs].join()).not.toContain(person.key);
  }
  expect(await backend.dump()).toEqual(before);
});

test("the cookies stay with their site, and over HTTPS with their host", async () => {
  const { owner } = await ownerAndMember();
  const attributes = async (isHttps) =>
    (await keep(owner, isHttps)).headers.getSetCookie().map((line) => line.replace(/=\w{32}/, ""));
  expect(await attributes(false)).toEqual([
    "garbage-key; Max-Age=34560000; Path=/api/v1/auth/key-cookie; HttpOnly; SameSite=Strict",
    "garbage-key-pad; Max-Age=34560000; Path=/api/v1/auth/key-cookie; SameSite=Strict",
  ]);
  expect(await attributes(true)).toEqual([
    "__Host-garbage-key; Max-Age=34560000; Path=/; HttpOnly; Secure; SameSite=Strict",
    "__Secure-garbage-key-pad; Max-Age=34560000; Path=/api/v1/auth/key-cookie; Secure; SameSite=Strict",
  ]);
});

test("a key without its pad opens nothing, and is deleted", async () => {
  const { backend, owner } = await ownerAndMember();
  const [encryptedKey] = cookiesOf(await keep(owner));
  const reply = await read(backend, [encryptedKey]);
  expect(reply.body).toEqual({ account: null });
  expect(reply.headers.getSetCookie()).toEqual([
    expect.stringMatching(/^garbage-key=; Max-Age=0; Path=\/api\/v1\/auth\/key-cookie;/),
  ]);
});

test("cookies that are damaged, set over plain HTTP or of a deleted account open nothing", async () => {
  const { backend, member } = await ownerAndMember();
  const cookies = cookiesOf(await keep(member));
  const none = { account: null };
  for (const damaged of [
    [],
    [cookies[1]],
    ["garbage-key=%zz", cookies[1]],
    [cookies[0], "garbage-key-pad=0"],
  ]) {
    expect((await read(backend, damaged)).body).toEqual(none);
  }
  expect((await read(backend, cookies, true)).body).toEqual(none);
  await member.call("DELETE", "/me");
  expect((await read(backend, cookies)).body).toEqual(none);
});

test("only the signed-in user's own key is kept, and signing in sets no cookie", async () => {
  const { backend, owner, member } = await ownerAndMember();
  const refused = await keep(member, false, owner.key);
  expect([refused.status, cookiesOf(refused)]).toEqual([422, []]);
  const signIn = await backend.call("POST", "/auth/session", undefined, { credential: owner.key });
  expect([signIn.status, cookiesOf(signIn)]).toEqual([200, []]);
});

test("the cookies serve no other site's request, and no other route", async () => {
  const { backend, owner } = await ownerAndMember();
  const cookies = cookiesOf(await keep(owner));
  for (const [headers, status] of [
    [{ "sec-fetch-site": "cross-site" }, 422],
    [{ "sec-fetch-site": "same-site" }, 422],
    [{ "content-type": "text/plain" }, 415],
    [{ "content-type": "text/plain; application/json" }, 415],
    [{ "content-type": "application/x-www-form-urlencoded" }, 415],
  ]) {
    expect((await read(backend, cookies, false, headers)).status).toBe(status);
  }
  const preflight = await backend.call("OPTIONS", "/auth/key-cookie/read");
  expect(preflight.headers.has("access-control-allow-origin")).toBe(false);
  const me = await backend.call("GET", "/me", undefined, undefined, { cookie: cookies.join("; ") });
  expect(me.status).toBe(401);
});
