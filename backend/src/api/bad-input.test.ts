import fc from "fast-check";
import { expect, test } from "vitest";

import { SKILL_SECRET } from "../../test/backend";
import { furnish, listRoutes } from "../../test/route-table";
import { backendForTest } from "../../test/setup";
import { RATES } from "./limits";

const UNLIMITED = Object.fromEntries(
  Object.keys(RATES).map((name) => [name, { count: 1e6, seconds: 60 }]),
);

const AWKWARD = [
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "'; drop table users; --",
    "<script>",
    "__proto__",
    "%",
    "../..",
    "x".repeat(5000),
  ],
  ...[
    "0000-00-00",
    "0001-01-01",
    "9999-12-31T23:59:59-23:59",
    "0000-01-01T00:00:00+23:59",
    "2027-02-30T00:00:00Z",
  ],
  ...[null, true, -1, 1.5, 1e308, 2 ** 53, [], {}, [[]], JSON.parse('{"__proto__":{"a":1}}')],
];
const junk = fc.oneof(fc.constantFrom(...AWKWARD), fc.jsonValue(), fc.string({ unit: "binary" }));

/** The valid value with one part of it, at any depth, replaced by junk. */
function spoiled(value) {
  if (value === null || typeof value !== "object") return junk;
  const parts = Object.keys(value).map((key) =>
    spoiled(value[key]).map((part) => Object.assign(structuredClone(value), { [key]: part })),
  );
  return fc.oneof(junk, ...parts);
}

function spoiledBody(body) {
  const text = JSON.stringify(body ?? {});
  return fc.oneof(
    { weight: 8, arbitrary: spoiled(body ?? {}).map((value) => JSON.stringify(value)) },
    fc.nat(text.length).map((end) => text.slice(0, end)),
    fc.constant("[".repeat(8000) + "]".repeat(8000)),
  );
}

function spoiledPath(path) {
  const encoded = junk.map((value) => encodeURIComponent(JSON.stringify(value).slice(0, 200)));
  const text = fc.oneof(encoded, fc.constantFrom("%", "%00", "%ff", "%ED%A0%80"));
  return fc.oneof(
    { weight: 3, arbitrary: fc.constant(path) },
    text.map((part) => path.replace(/[\da-f-]{36}|cans|(?<==).*/, part)),
  );
}

test.each(await listRoutes())(
  "malformed input to %s gets no 5xx, and a refusal writes nothing",
  async (_route, index) => {
    const backend = await backendForTest({ rates: UNLIMITED });
    const { requests, tokens } = await furnish(backend);
    const { route, method, path, body } = requests[index];
    const token = path.startsWith("/voice/") ? SKILL_SECRET : tokens.at(-1);
    let before = await backend.dump();
    const property = fc.asyncProperty(
      spoiledPath(path),
      spoiledBody(body),
      async (badPath, badBody) => {
        const response = await fetch(`${backend.url}/api/v1${badPath}`, {
          method,
          body: method === "GET" ? undefined : badBody,
          headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
        });
        if (response.ok) {
          await response.body?.cancel();
          before = await backend.dump();
          return;
        }
        expect(response.status, route).toBeLessThan(500);
        expect(await response.json()).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
        });
        expect(await backend.dump(), route).toEqual(before);
      },
    );
    await fc.assert(property, { seed: 20270106, numRuns: body ? 150 : 20 });
  },
);

test("a body that cannot be read is refused in JSON that says why", async () => {
  const backend = await backendForTest();
  const post = async (body, headers) => {
    const reply = await backend.call("POST", "/auth/session", undefined, body, headers);
    return [reply.status, reply.body.code];
  };
  expect(await post("{")).toEqual([400, "malformed_json"]);
  expect(await post("{}", { "content-type": "text/plain" })).toEqual([415, "not_json"]);
  expect(await post(undefined)).toEqual([422, "invalid"]);
  expect(await post("{}".padEnd(256 * 1024))).toEqual([422, "invalid"]);
  expect(await post("{}".padEnd(256 * 1024 + 1))).toEqual([413, "too_large"]);
  const undeclared = {
    method: "POST",
    body: new Blob(["a".repeat(256 * 1024 + 1)]).stream(),
    duplex: "half",
  };
  expect((await fetch(`${backend.url}/api/v1/auth/session`, undeclared)).status).toBe(413);
  expect(await backend.call("GET", "/nowhere")).toMatchObject({
    status: 404,
    body: { code: "not_found" },
  });
});
