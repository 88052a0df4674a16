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

test.each(["no token", "a stranger", "a member", "the owner"].map((who, column) => [who, column]))(
  "every route answers %s as the table says, and a refusal changes nothing",
  async (_who, column) => {
    for (const index of ROUTES.keys()) {
      const backend = await backendForTest();
      const { requests, tokens } = await furnish(backend);
      const { route, method, path, body, statuses } = requests[index];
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
      expect(response.status, route).toBe(statuses[column]);
      if (!response.ok) expect(await backend.dump(), route).toEqual(before);
    }
  },
);
