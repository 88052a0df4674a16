import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";

import { expect, test } from "vitest";

import { backendForTest, scratchFolder } from "../../test/setup";

async function site() {
  const webRoot = scratchFolder();
  mkdirSync(join(webRoot, "_expo/static"), { recursive: true });
  writeFileSync(join(webRoot, "index.html"), "<title>App</title>");
  writeFileSync(join(webRoot, "_expo/static/app-1.js"), "start()");
  writeFileSync(join(webRoot, "_expo/static/app-1.js.br"), brotliCompressSync("start()"));
  const { url } = await backendForTest({ webRoot });
  return (path) => fetch(url + path, { headers: { "accept-encoding": "br" } });
}

test("any page address gets the app, revalidated and with security headers", async () => {
  const response = await (await site())("/schedule/new");
  expect(await response.text()).toBe("<title>App</title>");
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "cache-control": "no-cache",
    "content-security-policy": expect.stringContaining("default-src 'self'"),
    "x-content-type-options": "nosniff",
    "x-frame-options": "DENY",
  });
});

test("bundles are compressed and cached for good; a missing one or an API path is no page", async () => {
  const get = await site();
  const bundle = await get("/_expo/static/app-1.js");
  expect(await bundle.text()).toBe("start()");
  expect(bundle.headers.get("content-encoding")).toBe("br");
  expect(bundle.headers.get("cache-control")).toContain("immutable");
  const gone = await get("/_expo/static/app-0.js");
  expect([gone.status, gone.headers.get("cache-control")]).toEqual([404, "no-cache"]);
  expect((await get("/api/v1/nowhere")).status).toBe(404);
});
