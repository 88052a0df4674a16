import { openCalendar } from "./support/calendar";
import { choose, close, entry, sheet } from "./support/day-sheet";
import { expect, test } from "./support/fixtures";
import { weekly } from "./support/schedules";
import {
  answer,
  button,
  cutOff,
  dayCell,
  expectAccessible,
  expectDots,
  listRow,
  tab,
  text,
} from "./support/screens";

test("each booked pickup has its own note, folds away once past, and comes back after a delete", async ({
  town,
  owner,
  page,
}) => {
  await openCalendar({ town, owner, page }, [{ name: "Cans", rules: weekly(1) }]);
  await cutOff(page);
  for (const [date, note] of [
    ["2027-01-05", "No. 17"],
    ["2027-01-20", "No. 42"],
  ]) {
    await dayCell(page, date).click();
    await button(page, "Add a type").click();
    await expect(button(sheet(page), "Sofa")).toBeHidden();
    await choose(page, "Something else");
    await page.getByLabel("Note").fill(note);
    await button(page, "Save").click();
    await expect(text(page, "Enter a name")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Close").click();
    await answer(page, "Keep editing");
    await page.getByRole("textbox", { name: "Name" }).fill("Sofa");
    await button(page, "Save").dblclick();
  }
  await expectDots(page, "2027-01", [4, 5, 11, 18, 20, 25]);
  await dayCell(page, "2027-01-05").click();
  await expect(entry(page, "Sofa")).toContainText("No. 17");
  await close(page);

  await tab(page, "Schedules");
  await expect(button(page, "Past pickups (1)")).toBeVisible();
  await listRow(page, "Sofa").click();
  await page.getByRole("button", { name: /^Delete/ }).click();
  await answer(page, "Delete");
  await expect(listRow(page, "Sofa")).toBeHidden();
  await button(page, "Undo").click();
  await button(page, "Past pickups (1)").click();
  await expect(listRow(page, "Sofa")).toHaveCount(2);
});
