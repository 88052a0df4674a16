import { expect } from "./fixtures";
import { addTypes } from "./schedules";
import { shownMonth, tab } from "./screens";

export async function openCalendar({ town, owner, page }, types = [{}]) {
  await addTypes(owner, types);
  await town.open(page, owner);
  await tab(page, "Calendar");
  await expect(shownMonth(page)).toBeVisible();
}

export async function setBreaks(town, person, breaks) {
  const { status } = await person.call("PUT", `/households/${person.householdId}/breaks`, {
    breaks,
    updatedAt: new Date(town.now()).toISOString(),
  });
  expect(status).toBe(200);
}
