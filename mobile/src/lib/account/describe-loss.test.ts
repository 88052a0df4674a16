import { expect, test } from "vitest";

import { family } from "../../../test/family";
import { NETWORK } from "../../../test/phone";
import { en } from "../messages/en";
import { describeLoss } from "./describe-loss";

test("a change to review counts as a loss, beside unsent ones, and each is named", async () => {
  const { mine, theirs } = await family();
  const loss = (leaving) => describeLoss(mine.device.state, leaving, en).split("\n");
  expect(loss("account")).toEqual([""]);

  mine.network = NETWORK.down;
  await mine.edit("cans", { note: "Mine" });
  await theirs.edit("cans", { note: "Theirs" });
  await theirs.sync();
  await mine.reconnect();
  const toReview = "1 change that you have not reviewed will be dropped, and cannot be put back.";
  expect(loss("account")).toEqual([toReview, "This concerns “Cans”."]);

  mine.network = NETWORK.down;
  await mine.setReminder({ time: "06:30" });
  expect(loss("account")).toEqual([
    "1 change on this device will be lost.",
    toReview,
    "This concerns your reminder, “Cans”.",
  ]);
  expect(loss("household")).toEqual([toReview, "This concerns “Cans”."]);
});
