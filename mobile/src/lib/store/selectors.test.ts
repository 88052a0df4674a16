import { expect, test } from "vitest";

import { family } from "../../../test/family";
import { NETWORK } from "../../../test/phone";
import { typesOf } from "./selectors";

test("an edit leaves the other types the same objects, and its reply leaves them all", async () => {
  const { mine } = await family();
  await mine.save("paper", "Paper");
  const before = typesOf(mine.device.state);

  mine.network = NETWORK.down;
  await mine.save("paper", "Newspaper");
  const edited = typesOf(mine.device.state);
  expect(edited[1].name).toBe("Newspaper");
  expect(edited[0]).toBe(before[0]);

  await mine.reconnect();
  expect(mine.outbox()).toEqual([]);
  expect(typesOf(mine.device.state)).toBe(edited);
});
