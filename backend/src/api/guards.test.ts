import { expect, test } from "vitest";

import { backendForTest } from "../../test/setup";

const twoSignIns = { signIns: { count: 2, seconds: 60 } };

async function statusesFrom(backend, addresses) {
  const statuses = [];
  for (const address of addresses) {
    const body = { credential: "a".repeat(32), displayName: "A" };
    statuses.push(
      (await backend.call("POST", "/auth/session", undefined, body, { "x-forwarded-for": address }))
        .status,
    );
  }
  return statuses;
}

test("the default limits leave room for 30 new accounts and 300 requests in a minute", async () => {
  const backend = await backendForTest();
  const people = await Promise.all(Array.from({ length: 30 }, () => backend.signUp()));
  for (let i = 0; i < 300; i++) expect((await people[0].call("GET", "/me")).status).toBe(200);
});

test("one user past the limit does not hold up another", async () => {
  const backend = await backendForTest({ rates: { signedIn: { count: 1, seconds: 60 } } });
  const busy = await backend.signUp();
  const other = await backend.signUp();
  await busy.call("GET", "/me");
  expect(await busy.call("GET", "/me")).toMatchObject({
    status: 429,
    body: { code: "rate_limited" },
  });
  expect((await other.call("GET", "/me")).status).toBe(200);
});

test("a forwarded address counts for nothing by default", async () => {
  const backend = await backendForTest({ rates: twoSignIns });
  expect(await statusesFrom(backend, ["a", "b", "c"])).toEqual([200, 200, 429]);
});

test("behind a trusted proxy, only the address that the proxy added counts", async () => {
  const backend = await backendForTest({ rates: twoSignIns, trustedProxies: 1 });
  expect(await statusesFrom(backend, ["x, a", "y, a", "z, a", "b"])).toEqual([200, 200, 429, 200]);
});
