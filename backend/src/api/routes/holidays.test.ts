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

test.each([
  ["2018-10-08", "Health and Sports Day"],
  ["2020-07-24", "Sports Day"],
  ["2027-10-11", "Sports Day"],
  ["2027-11-03", "Culture Day"],
  ["2027-03-22", "Substitute Holiday"],
  ["2026-09-22", "Citizens' Holiday"],
])("%s is %s in English", async (date, nameEn) => {
  const { call } = await backendForTest();
  const { body } = await call("GET", `/holidays?year=${date.slice(0, 4)}`);
  expect(body.find((holiday) => holiday.date === date).nameEn).toBe(nameEn);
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
