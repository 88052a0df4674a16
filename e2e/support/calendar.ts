import { expect } from "./fixtures";
import { addTypes } from "./schedules";
import { shownMonth, tab } from "./screens";

export async function openCalendar({ town, owner, page }, types = [{}]) {
  await addTypes(owner, types);
  await town.open(page, owner);
  await tab(page, "Calendar");
  await expect(shownMonth(page)).toBeVisible();
}

export async function setBreaks(person, breaks) {
  expect((await person.setBreaks(breaks)).status).toBe(200);
}
