import { expect } from "./fixtures";
import { addTypes } from "./schedules";
import { shownMonth, tab } from "./screens";

export async function openCalendar({ town, owner, page }, types = [{}]) {
  await addTypes(owner, types);
  await town.open(page, owner);
  await tab(page, "Calendar");
  await expect(shownMonth(page)).toBeVisible();
}

export async function addBreak({ town, owner }, from: string, to: string) {
  const { status } = await owner.call("PUT", `/households/${owner.householdId}/breaks`, {
    breaks: [{ from, to }],
    updatedAt: new Date(town.now()).toISOString(),
  });
  expect(status).toBe(200);
}
