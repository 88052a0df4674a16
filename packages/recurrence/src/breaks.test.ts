import fc from "fast-check";
import { expect, test } from "vitest";

import { breakOn, plusDays, turnOfBreak } from ".";
import { RUNS } from "../test/situations";

test("a yearly break's next turn is the days that it takes away, around 29 February too", () => {
  const end = fc.constantFrom("02-20", "02-28", "02-29", "03-01", "03-05");
  fc.assert(
    fc.property(end, end, fc.nat(1500), (first, last, offset) => {
      const period = { from: first <= last ? first : "12-29", to: last };
      const today = plusDays("2027-01-01", offset);
      const { from, to } = turnOfBreak(period, today);
      const edges = [plusDays(from, -1), from, to, plusDays(to, 1)];
      expect(edges.map((day) => Boolean(breakOn([period], day)))).toEqual([
        false,
        true,
        true,
        false,
      ]);
      for (let day = today; day < from; day = plusDays(day, 1))
        expect(breakOn([period], day)).toBeUndefined();
      expect(to >= today).toBe(true);
    }),
    RUNS,
  );
});
