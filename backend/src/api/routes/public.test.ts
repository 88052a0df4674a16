import { expect, test } from "vitest";

import { backendForTest } from "../../../test/setup";

test("a year's holidays come ascending, with substitute and in-between days", async () => {
  const { call } = await backendForTest();
  const { body } = await call("GET", "/holidays?year=2026");
  expect(body[0]).toEqual({ date: "2026-01-01", name: "元日", nameEn: "New Year's Day" });
  expect(body.map(({ date }) => date.slice(5)).join(" ")).toBe(
    "01-01 01-12 02-11 02-23 03-20 04-29 05-03 05-04 05-05 05-06 07-20 08-11 09-21 09-22 09-23 10-12 11-03 11-23",
  );
});

test("a year that is not bundled is not an empty year", async () => {
  const { call } = await backendForTest();
  expect((await call("GET", "/holidays?year=2051")).status).toBe(404);
  for (const query of ["", "?year=soon", "?year=2027.5"]) {
    expect(await call("GET", `/holidays${query}`)).toMatchObject({
      status: 422,
      body: { fields: [{ path: "year" }] },
    });
  }
});
