import { expect, test } from "vitest";

import { instantIn, todayIn, wallClockIn } from ".";

test("the suite runs in the device zone that its project names", ({ task }) => {
  const zone = task.file.projectName.replace("engine ", "");
  const noonIn = (timeZone) => new Date("2027-01-06T12:00:00Z").toLocaleString("en", { timeZone });
  expect(noonIn(undefined)).toBe(noonIn(zone));
});

test("the day changes at the household's midnight", () => {
  expect(todayIn("Asia/Tokyo", new Date("2027-12-31T14:59:59.999Z"))).toBe("2027-12-31");
  expect(todayIn("Asia/Tokyo", new Date("2027-12-31T15:00:00Z"))).toBe("2028-01-01");
});

// Each window holds a clock change of one of the device zones that the suite runs under.
const CHANGES = ["2027-03-13", "2027-03-27", "2027-04-03", "2027-09-04", "2027-11-06"];

test.each(["Asia/Tokyo", "UTC", "America/Santiago", "America/Los_Angeles", "Asia/Kathmandu"])(
  "the wall clock in %s is right around every clock change",
  (timeZone) => {
    const oracle = new Intl.DateTimeFormat("sv-SE", {
      timeZone,
      dateStyle: "short",
      timeStyle: "short",
    });
    for (const day of CHANGES) {
      for (let halfHours = 0; halfHours < 96; halfHours++) {
        const instant = new Date(Date.parse(day) + halfHours * 1_800_000);
        const { date, time } = wallClockIn(timeZone, instant);
        expect(`${date} ${time}`).toBe(oracle.format(instant));
      }
    }
  },
);

test("a household time is one instant, also where the device's clock skips it", () => {
  expect(instantIn("Asia/Tokyo", "2027-03-14", "02:30").toISOString()).toBe(
    "2027-03-13T17:30:00.000Z",
  );
  expect(instantIn("Asia/Tokyo", "2027-09-05", "00:00").toISOString()).toBe(
    "2027-09-04T15:00:00.000Z",
  );
  expect(instantIn("Europe/Paris", "2027-07-01", "07:00").toISOString()).toBe(
    "2027-07-01T05:00:00.000Z",
  );
});
