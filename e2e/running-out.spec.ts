import { close, sheet } from "./support/day-sheet";
import { expect, test } from "./support/fixtures";
import { addTypes, weekly } from "./support/schedules";
import { answer, button, dayCell, expectAccessible, listRow, tab, text } from "./support/screens";

test("dates that have run out are never shown as empty days, and are asked for until settled", async ({
  town,
  owner,
  page,
}) => {
  const knownUntil = "2027-01-05";
  await addTypes(owner, [
    { name: "Burnable", rules: weekly(4), knownUntil },
    { name: "Glass", rules: [], addedDates: ["2026-12-02"], knownUntil },
  ]);
  await town.open(page, owner);
  const today = page.getByRole("region", { name: "Today" });
  const request = page.getByRole("region", { name: "Time for the new leaflet" });
  await expect(today).toContainText(/Check your town's leaflet.*Dates not known: Glass/);
  await expect(page.getByRole("region", { name: "Tomorrow" })).toContainText(
    /Burnable.*Dates not known: Glass/,
  );
  await expectAccessible(page);

  await tab(page, "Calendar");
  await expect(text(page, "Dates not known from Jan 6: Glass")).toBeVisible();
  await expect(dayCell(page, "2027-01-05")).toHaveAccessibleName(/Nothing to put out$/);
  await expect(dayCell(page, "2027-01-08")).toHaveAccessibleName(/2027, Dates not known: Glass$/);
  await expect(dayCell(page, "2027-01-08")).toHaveText("8?");
  await dayCell(page, "2027-01-08").click();
  await expect(sheet(page)).toContainText("Dates not known: Glass");
  await expect(sheet(page)).not.toContainText("Nothing to put out");
  await close(page);
  await tab(page, "Schedules");
  await expect(listRow(page, "Glass")).toContainText("Dates not known from Jan 6");

  await tab(page, "Today");
  await button(request, "Enter new dates").click();
  await town.visit(page, "/today");
  await button(request, "Type by type").click();
  await button(request, "Has ended").click();
  await answer(page, "Has ended");
  await expect(today).toContainText("Nothing to put out today");

  await button(page, "No thanks").click();
  await expect(request).toContainText("compare them with the new leaflet");
  await button(request, "Dismiss").click();
  await page.reload();
  await expect(today).toBeVisible();
  await expect(request).toBeHidden();
});
