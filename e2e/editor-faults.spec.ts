// The editor and the list on a small phone, under double taps and failed saves.
import { expect, test } from "./support/fixtures";
import { addTypes, biweekly, monthly, sameDayTypes, weekly } from "./support/schedules";
import {
  button,
  card,
  dayCell,
  listRow,
  openNewType,
  openType,
  option,
  save,
  shownMonth,
  tab,
  text,
  toggle,
  turnMonths,
} from "./support/screens";

test.use({ viewport: { width: 360, height: 640 } });

test("the first error is in view in every pattern, and belongs to its card alone", async ({
  town,
  owner,
  page,
}) => {
  await owner.put();
  await town.open(page, owner);
  await openType(page, "Burnable");
  await button(page, "Add another rule").click();
  for (const pattern of ["Nth weekday", "Monthly date", "Biweekly", "Weekly"]) {
    await option(card(page, 2), pattern).click();
    await expect(page.getByRole("alert")).toHaveCount(0);
    await page.getByLabel("Name").scrollIntoViewIfNeeded();
    await button(page, "Save").click();
    await expect(page.getByRole("alert").first()).toBeInViewport({ ratio: 1 });
  }
  await button(page, "Remove rule 2").click();
  await button(page, "Add another rule").click();
  await expect(card(page, 2)).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("a double tap removes one rule, and answers one dialog", async ({ town, owner, page }) => {
  await owner.put({ rules: [...weekly(1), ...weekly(2), ...weekly(3), ...weekly(4)] });
  await addTypes(owner, sameDayTypes(7, weekly(1)));
  await town.open(page, owner);
  await openType(page, "Burnable");
  await button(page, "Remove rule 1").dblclick({ delay: 40 });
  await expect(page.getByRole("group", { name: /^Rule/ })).toHaveCount(3);
  // Two taps on one control, or quick ones on two, are still two taps.
  await toggle(card(page, 1), "Friday").dblclick({ delay: 40 });
  await toggle(card(page, 1), "Saturday").click({ clickCount: 1 });
  await toggle(card(page, 1), "Sunday").hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await expect(card(page, 1)).toContainText("Tue, Sat & Sun");
  await save(page);

  await button(page, "Delete Type 1").dispatchEvent("click");
  await button(page.getByRole("dialog"), "Delete").dblclick({ delay: 40 });
  await expect.poll(owner.types).toHaveLength(7);
  await expect(page).toHaveURL(/\/schedules$/);
});

test("a switch's label works the switch", async ({ town, owner, page }) => {
  await town.open(page, owner);
  await openNewType(page);
  await text(page, "Skip public holidays").click();
  await expect(page.getByRole("switch")).toBeChecked();
  await page.getByRole("switch").click();
  await expect(page.getByRole("switch")).not.toBeChecked();
});

test("a slow retry that saves leaves no word of a failure or of being offline", async ({
  town,
  owner,
  page,
}) => {
  await owner.put();
  await town.open(page, owner);
  await openType(page, "Burnable");
  await page.getByLabel("Name").fill("Mine");
  const json = { code: "invalid", message: "No" };
  await page.route("**/types/*", (route) => route.fulfill({ status: 422, json }), { times: 1 });
  await button(page, "Save").click();
  await expect(text(page, "Could not save")).toBeVisible();

  const held = [];
  await page.route("**/types/*", (route) => held.push(route));
  await save(page);
  await expect(listRow(page, "Mine")).toBeVisible();
  // Read once: a toast would go by itself while an expectation waited.
  expect(await text(page, /Could not save|back online/).count()).toBe(0);
  await held[0].continue();
  await expect.poll(owner.types).toMatchObject([{ name: "Mine" }]);
});

test("a long list shows a new type, and a refused edit", async ({ town, owner, page }) => {
  await addTypes(owner, sameDayTypes(12, weekly(1)));
  await town.open(page, owner);
  await openNewType(page, "Newest");
  await toggle(page, "Friday").click();
  const held = [];
  await page.route("**/types/*", (route) => held.push(route));
  await save(page);
  await expect(listRow(page, "Newest")).toBeInViewport({ ratio: 1 });
  await held[0].fulfill({ status: 422, json: { code: "invalid", message: "No" } });
  await expect(text(page, "Your change to “Newest” was not saved")).toBeInViewport({ ratio: 1 });
});

test("an editor opened from the day sheet returns to that month", async ({ town, owner, page }) => {
  await owner.put();
  await town.open(page, owner);
  await tab(page, "Calendar");
  await turnMonths(page, 1);
  await dayCell(page, "2027-02-04").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Burnable/ })
    .click();
  await toggle(page, "Friday").click();
  await button(page, "Save").click();
  await expect(page).toHaveURL(/\/calendar$/);
  await expect(shownMonth(page).getByTestId("day-2027-02-05")).toHaveAccessibleName(/Burnable/);
});

test("the list says when a type has ended, and when its next date may be a holiday", async ({
  town,
  owner,
  page,
}) => {
  await addTypes(owner, [
    { name: "Ended", rules: [{ ...weekly(2)[0], until: "2026-11-30" }] },
    { name: "Twice", rules: [...biweekly(2, "2027-01-05"), ...biweekly(2, "2027-01-12")] },
    { name: "Later", rules: [{ ...monthly(11)[0], from: "2035-02-01" }], skipHolidays: true },
    { name: "Unknown", rules: biweekly(1, "2051-01-09"), skipHolidays: true },
  ]);
  await town.open(page, owner);
  await tab(page, "Schedules");
  await expect(listRow(page, "Twice")).toContainText("Every Tue");
  // 11 February is a holiday in a year that the calendar does not reach.
  await expect(listRow(page, "Later")).toContainText("Next: Sun, Mar 11, 2035");
  await expect(listRow(page, "Later")).not.toContainText("unavailable");
  await expect(listRow(page, "Unknown")).toContainText("Holidays for 2051 are unavailable");
  await expect(listRow(page, "Ended")).toContainText("Ended on Tue, Nov 24, 2026");
});
