import { expect, test } from "./support/fixtures";
import { clippedAtDoubleSize } from "./support/large-text";
import { addTypes, biweekly, monthly, nth, sameDayTypes, weekly } from "./support/schedules";
import { answer, button, listRow, swipe, tab } from "./support/screens";

test("a row is deleted by swipe or by screen reader, after confirmation", async ({
  town,
  owner,
  page,
}) => {
  await addTypes(owner, [{ name: "Cans" }, { name: "Paper" }, { name: "Glass" }]);
  await town.open(page, owner);
  await tab(page, "Schedules");
  const { x } = await listRow(page, "Cans").boundingBox();
  await swipe(page, listRow(page, "Cans"), -160);
  await answer(page, "Cancel");
  await expect.poll(async () => (await listRow(page, "Cans").boundingBox()).x).toBeCloseTo(x, 0);
  await swipe(page, listRow(page, "Cans"), -160);
  await expect(page.getByRole("dialog")).toContainText("Delete “Cans”?");
  await answer(page, "Delete");

  // A screen reader activates a control without pointing at it.
  await button(page, "Delete Paper").dispatchEvent("click");
  await answer(page, "Delete");
  await expect.poll(owner.types).toMatchObject([{ name: "Glass" }]);

  await listRow(page, "Glass").hover();
  const { y } = await listRow(page, "Glass").boundingBox();
  await page.mouse.down();
  await page.mouse.move(40, y + 30, { steps: 10 });
  await page.mouse.up();
  await answer(page, "Cancel");
  await expect(page).toHaveURL(/\/schedules$/);
});

test("long names, four rules and 30 types stay whole at 320 points and 200% text", async ({
  town,
  owner,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const rules = [
    ...weekly(0, 3, 4),
    ...monthly(1, 11, 21, 31),
    ...nth(2, 1, 3, 5),
    ...biweekly(5, "2027-01-08"),
  ];
  await addTypes(owner, [
    { name: "W".repeat(20), rules },
    { name: "革".repeat(20), rules },
    ...sameDayTypes(28, rules),
  ]);
  await town.open(page, owner);

  for (const screen of ["Today", "Schedules"]) {
    await tab(page, screen);
    await expect(page.getByText("Type 28").filter({ visible: true }).first()).toBeVisible();
    expect(await clippedAtDoubleSize(page.getByRole("main"), 30, { capped: false })).toEqual([]);
  }
});
