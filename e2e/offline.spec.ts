import { expect, japan, test } from "./support/fixtures";
import { addTypes, sameDayTypes, weekly } from "./support/schedules";
import {
  answer,
  button,
  chips,
  cutOff,
  dayCell,
  expectAccessible,
  expectDots,
  listRow,
  openNewType,
  openType,
  reconnect,
  save,
  tab,
  text,
  title,
  toggle,
} from "./support/screens";

test("a cold start shows stored data while the backend hangs", async ({ town, owner, page }) => {
  await owner.put({ rules: weekly(1, 3), skipHolidays: true });
  await town.open(page, owner);
  await expect(chips(page, "Today")).toHaveText(["Burnable"]);
  await expect(text(page, "unavailable")).toBeHidden();

  await page.route("**/api/**", () => {});
  await page.reload();
  await expect(chips(page, "Today")).toHaveText(["Burnable"]);
  await tab(page, "Calendar");
  await expectDots(page, "2027-01", [4, 6, 13, 18, 20, 25, 27]);
  await expect(text(page, "You are offline")).toBeVisible();
  await openType(page, "Burnable");
  await page.getByLabel("Name").fill("Renamed");
  await save(page);
  await expect(listRow(page, "Renamed")).toBeVisible();
});

test("a load that failed never passes for an empty schedule", async ({ town, owner, page }) => {
  await owner.put({ rules: weekly(3) });
  await page.route("**/types", (route) => route.abort());
  await town.open(page, owner);
  await expect(text(page, "Could not load your schedule")).toBeVisible();
  await expect(text(page, /Add your first|Nothing to put out/)).toBeHidden();
  await page.unrouteAll();
  await expect(chips(page, "Today")).toHaveText(["Burnable"]);
});

test("an edit that lost is reported, and one that was refused is kept as a draft", async ({
  town,
  owner,
  page,
}) => {
  await addTypes(owner, sameDayTypes(28, weekly(1)));
  await owner.put({ name: "Cans" }, "cans");
  await town.open(page, owner);
  await openType(page, "Cans");
  await cutOff(page);
  await page.getByLabel("Name").fill("Tins");
  await save(page);
  await openNewType(page, "Glass");
  await toggle(page, "Friday").click();
  await save(page);

  await town.passTimeUntil(japan("2027-01-06 06:05"));
  await owner.put({ name: "Metal" }, "cans");
  await owner.put({ name: "Thirtieth" });
  await reconnect(page);
  await expect(text(page, "Your change to “Tins” was replaced by a newer one.")).toBeVisible();
  await expect(
    text(page, "Your change to “Glass” was not saved. A household can have 30"),
  ).toBeVisible();

  await button(page, "Delete Type 1").dispatchEvent("click");
  await answer(page, "Delete");
  await button(page, "Edit").click();
  await expect(toggle(page, "Friday")).toBeChecked();
  await save(page);
  await expect(listRow(page, "Glass")).toBeVisible();
  await expect(text(page, "was not saved")).toBeHidden();
});

test("signing out with unsent edits asks first", async ({ town, owner, page }) => {
  await town.open(page, owner);
  await openNewType(page, "Glass");
  await cutOff(page);
  await toggle(page, "Friday").click();
  await save(page);
  await tab(page, "Settings");
  await button(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("1 change on this device will be lost.");
  await answer(page, "Sign out");
  await button(page, "Sign in").click();
  await expect(page.getByRole("alert")).toHaveText("Sign-in failed, try again");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Glass");
});

test("the banner shows when the network goes, and moves and covers nothing", async ({
  town,
  owner,
  page,
  context,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await owner.put({ rules: weekly(3) });
  await town.open(page, owner);
  const banner = text(page, "You are offline");
  for (const [name, content] of [
    ["Today", chips(page, "Today")],
    ["Calendar", dayCell(page, "2027-01-20")],
    ["Schedules", listRow(page, "Burnable")],
    ["Settings", button(page, "Sign out")],
  ]) {
    await tab(page, name);
    await expect(banner).toBeHidden();
    const places = () => Promise.all([title(page).boundingBox(), content.boundingBox()]);
    const before = await places();
    await context.setOffline(true);
    await expect(banner).toBeVisible();
    expect(await places()).toEqual(before);
    const { y, height } = await banner.boundingBox();
    expect(y + height).toBeLessThanOrEqual(before[0].y);
    await context.setOffline(false);
  }
});

test("notices about edits are in view in a scrolled list, and take one line on Today", async ({
  town,
  owner,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const names = ["Cans", "Glass", "Paper"];
  await addTypes(owner, sameDayTypes(10, weekly(1)));
  for (const name of names) await owner.put({ name, rules: weekly(3) }, name);
  await town.open(page, owner);
  await expect(chips(page, "Today")).toHaveCount(3);
  await cutOff(page);
  for (const name of names) {
    await openType(page, name);
    await page.getByLabel("Name").fill(`My ${name}`);
    await save(page);
  }
  await town.passTimeUntil(japan("2027-01-06 06:05"));
  for (const name of names) await owner.put({ name: `Our ${name}`, rules: weekly(3) }, name);
  await reconnect(page);
  await expect(button(page, "3 changes to review")).toBeInViewport();
  await expect(listRow(page, "Type 1")).not.toBeInViewport();
  await expect(text(page, "Your change to “My Cans”")).toBeInViewport({ ratio: 1 });

  await tab(page, "Today");
  await expect(text(page, "Nothing to put out tomorrow")).toBeInViewport({ ratio: 1 });
  await button(page, "3 changes to review").click();
  await expectAccessible(page);
  await button(page, "Apply again").last().click();
  await expect(button(page, "2 changes to review")).toBeVisible();
  await expect(chips(page, "Today")).toHaveText(["Our Cans", "Our Glass", "My Paper"]);
});

test("a refresh that finds nothing new is one empty reply, and renders nothing", async ({
  town,
  owner,
  page,
}) => {
  // React reports each render to whatever stands where its developer tools would.
  await page.addInitScript(() => {
    window.renders = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.renders++,
    };
  });
  const renders = () => page.evaluate(() => window.renders);
  await owner.put();
  await town.open(page, owner);
  for (const name of ["Calendar", "Schedules", "Settings", "Today"]) await tab(page, name);
  await page.waitForLoadState("networkidle");
  // With timers run out and the clock held, only the refresh is left to cause a render.
  await page.clock.runFor(5000);
  await page.clock.setFixedTime(town.now());
  async function refresh() {
    const replied = page.waitForResponse("**/me");
    await page.clock.fastForward(60_000);
    const response = await replied;
    await response.finished();
    await page.clock.runFor(1000);
    return response.status();
  }
  await refresh();

  const before = await renders();
  const requests = [];
  page.on("request", (request) => request.url().includes("/api/") && requests.push(request));
  expect([await refresh(), requests.length, await renders()]).toEqual([304, 1, before]);
  await owner.put({ name: "Cans" });
  await refresh();
  await expect.poll(renders).toBeGreaterThan(before);
});
