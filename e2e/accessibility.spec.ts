import { expect, test } from "./support/fixtures";
import { clippedAtDoubleSize } from "./support/large-text";
import { addTypes, sampleTown } from "./support/schedules";
import {
  answer,
  button,
  dayCell,
  expectAccessible,
  listRow,
  openNewType,
  openType,
  option,
  resume,
  tab,
  text,
  toggle,
} from "./support/screens";

for (const colorScheme of ["light", "dark"]) {
  test(`no screen has a serious axe finding in the ${colorScheme} theme`, async ({
    town,
    owner,
    page,
  }) => {
    test.slow();
    async function check(screen, landmark) {
      await expect(landmark).toBeVisible();
      await expectAccessible(page, screen);
    }
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await addTypes(owner, sampleTown("en"));
    await town.newMember(owner);

    await town.visit(page);
    await check("sign-in", button(page, "Sign in"));
    await town.open(page, owner);
    await check("today", text(page, "Plastic"));
    await tab(page, "Calendar");
    await toggle(page, "Paper").click();
    await check("calendar", toggle(page, "Paper"));
    await dayCell(page, "2027-01-01").click();
    await check("day sheet", page.getByRole("dialog"));
    await button(page, "Close").click();
    await tab(page, "Schedules");
    await check("schedules", listRow(page, "Paper"));

    await openNewType(page);
    await page.getByRole("switch").click();
    await button(page, "Save").click();
    for (const [pattern, choice] of [
      ["Weekly", "Monday"],
      ["Monthly date", "Day 31"],
      ["Nth weekday", "2nd Monday"],
      ["Biweekly", "Friday"],
    ]) {
      await option(page, pattern).click();
      await page.getByLabel(choice, { exact: true }).click();
      await check(pattern, button(page, "Save"));
    }
    await button(page, "Close").click();
    await check("dialog", page.getByRole("dialog"));
    await answer(page, "Discard");

    await tab(page, "Settings");
    await check("settings", button(page, "Sign out"));
    await button(page, "Voice assistant").click();
    await button(page, "Link").click();
    await check("voice", page.getByTestId("code"));
    await button(page, "Back").click();
    await listRow(page, "Household").click();
    await button(page, "Create invite code").click();
    await check("household", page.getByTestId("code"));
    await owner.call("DELETE", `/households/${owner.householdId}`);
    await resume(page);
    await check("join or create", button(page, "Join household"));
  });
}

test("the calendar, a day's sheet and the editor stay whole at 200% text", async ({
  town,
  owner,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await addTypes(owner, sampleTown("en"));
  await town.open(page, owner);
  await tab(page, "Calendar");
  await expect(dayCell(page, "2027-01-07")).toBeVisible();
  expect(await clippedAtDoubleSize(page.getByRole("main"), 35)).toEqual([]);

  await dayCell(page, "2027-01-07").click();
  await button(page, "Change this day").first().click();
  expect(await clippedAtDoubleSize(page.getByRole("dialog"), 6)).toEqual([]);
  await button(page, "Close").click();

  await openType(page, "Non-burnable");
  await button(page, "More").click();
  await page.getByRole("switch", { name: "Only in certain months" }).click();
  await toggle(page, "January").click();
  expect(await clippedAtDoubleSize(page.getByRole("main"), 60)).toEqual([]);
});
