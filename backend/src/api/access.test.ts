import { expect, test } from "vitest";

import { furnish, listRoutes } from "../../test/route-table";
import { backendForTest } from "../../test/setup";

const ROUTES = await listRoutes();

test("every route has a row in the access table", async () => {
  const backend = await backendForTest();
  const { paths } = (await backend.call("GET", "/openapi.json")).body;
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(ROUTES.map(([route]) => route).sort()).toEqual(documented.sort());
});

const CALLERS = ["no token", "a stranger", "a member", "the owner"];

async function furnishedBackend() {
  const backend = await backendForTest();
  return { backend, ...(await furnish(backend)) };
}

test.each(ROUTES)(
  "%s answers each caller as the table says, and a refusal changes nothing",
  async (_route, index) => {
    let untouched;
    for (const [column, caller] of CALLERS.entries()) {
      untouched ??= await furnishedBackend();
      const { backend, requests, tokens } = untouched;
      const { method, path, body, statuses } = requests[index];
      const before = await backend.dump();
      const response = await fetch(`${backend.url}/api/v1${path}`, {
        method,
        body: JSON.stringify(body),
        headers: {
          "content-type": "application/json",
          authorization: tokens[column] ? `Bearer ${tokens[column]}` : "",
        },
      });
      await response.body?.cancel();
      expect(response.status, caller).toBe(statuses[column]);
      if (response.ok) untouched = undefined;
      else expect(await backend.dump(), caller).toEqual(before);
    }
  },
);
