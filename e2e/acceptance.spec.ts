// The twelve acceptance checks. The clock starts on Wednesday 6 January 2027 at 06:00 in Japan.
import { TYPE_COLORS } from "@garbage/recurrence";

import { askSpeaker } from "../backend/src/cli/speaker-stand-in";
import { SKILL_SECRET } from "../backend/test/backend";
import { expect, japan, test } from "./support/fixtures";
import { monthly, weekly } from "./support/schedules";
import {
  answer,
  resume,
  button,
  cutOff,
  dayCell,
  expectDots,
  expectPreview,
  listRow,
  openNewType,
  openType,
  option,
  reconnect,
  save,
  tab,
  text,
  toggle,
  turnMonths,
} from "./support/screens";

async function signUp(town, page, name) {
  await town.visit(page);
  await button(page, "Sign in").click();
  await page.getByLabel("Your name").fill(name);
  await button(page, "Continue").click();
}

test("acceptance 1: a new household is asked for its first garbage type", async ({
  town,
  page,
}) => {
  await signUp(town, page, "Owner");
  await page.getByLabel("Household name").fill("Home");
  await button(page, "Create household").click();
  await expect(page.getByRole("heading", { name: "Wednesday, January 6" })).toBeVisible();
  await expect(text(page, "Add your first garbage type")).toBeVisible();
  await button(page, "Add garbage type").click();
  await expect(page.getByRole("heading", { name: "New type" })).toBeVisible();
});

test("acceptance 2: weekly on Mon and Thu previews five dates and dots them", async ({
  town,
  owner,
  page,
}) => {
  await town.open(page, owner);
  await openNewType(page, "Burnable");
  await toggle(page, "Monday").click();
  await toggle(page, "Thursday").click();
  await expectPreview(page, [
    "Thu, Jan 7, Tomorrow",
    "Mon, Jan 11",
    "Thu, Jan 14",
    "Mon, Jan 18",
    "Thu, Jan 21",
  ]);
  await save(page);
  await expect(listRow(page, "Burnable")).toContainText(/Mon & Thu.*Next: Tomorrow \(Thu, Jan 7\)/);
  await tab(page, "Calendar");
  await expectDots(page, "2027-01", [4, 7, 11, 14, 18, 21, 25, 28]);
  expect(await owner.types()).toMatchObject([{ name: "Burnable", rules: weekly(1, 4) }]);
});

test("acceptance 3: 2nd & 4th Wed is the 8th and 22nd of a month that starts on Wednesday", async ({
  town,
  owner,
  page,
}) => {
  await town.open(page, owner);
  await openNewType(page, "Cans");
  await option(page, "Nth weekday").click();
  await toggle(page, "2nd Wednesday").click();
  await toggle(page, "4th Wednesday").click();
  await save(page);
  await expect(listRow(page, "Cans")).toContainText("2nd & 4th Wed");
  await tab(page, "Calendar");
  await turnMonths(page, 8);
  await expectDots(page, "2027-09", [8, 22]);
});

test("acceptance 4: day 31 has no dot in June", async ({ town, owner, page }) => {
  await owner.put({ rules: monthly(31) });
  await town.open(page, owner);
  await tab(page, "Calendar");
  await turnMonths(page, 4);
  await expectDots(page, "2027-05", [31]);
  await turnMonths(page, 1);
  await expectDots(page, "2027-06", []);
  await turnMonths(page, 1);
  await expectDots(page, "2027-07", [31]);
});

test("acceptance 5: biweekly dots the anchor and every second Tuesday", async ({
  town,
  owner,
  page,
}) => {
  await town.open(page, owner);
  await openNewType(page, "Paper");
  await option(page, "Biweekly").click();
  await option(page, "Tuesday").click();
  await page.getByLabel("Start date").fill("2027-01-19");
  await save(page);
  await tab(page, "Calendar");
  await expectDots(page, "2027-01", [19]);
  await turnMonths(page, 1);
  await expectDots(page, "2027-02", [2, 16]);
  await turnMonths(page, 1);
  await expectDots(page, "2027-03", [2, 16, 30]);
});

test("acceptance 6: a Monday anchor for a Friday rule is an error, and nothing is saved", async ({
  town,
  owner,
  page,
}) => {
  await town.open(page, owner);
  await openNewType(page, "Paper");
  await option(page, "Biweekly").click();
  await option(page, "Friday").click();
  await page.getByLabel("Start date").fill("2027-01-11");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("Jan 11 is a Monday. Choose a Friday.");
  await expect(page.getByLabel("Start date")).toHaveValue("2027-01-11");
  await expectPreview(page, []);
  expect(await owner.types()).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain("outbox");
});

test("acceptance 7: a type that skips holidays is not listed on one", async ({
  town,
  owner,
  page,
}) => {
  await owner.put({ name: "Plastic", rules: weekly(1), skipHolidays: true });
  await town.open(page, owner);
  await tab(page, "Calendar");
  await expectDots(page, "2027-01", [4, 18, 25]);
  await expect(dayCell(page, "2027-01-11")).toHaveAccessibleName(
    "Monday, January 11, 2027, Coming of Age Day, Nothing to put out",
  );
  await dayCell(page, "2027-01-11").click();
  await expect(page.getByRole("dialog")).toContainText(
    /Coming of Age Day.*Nothing to put out.*Plastic.*Skipped for the holiday/,
  );
});

test("acceptance 8: one reminder at 07:00 lists the day's garbage", async ({
  town,
  owner,
  page,
  context,
}) => {
  await context.grantPermissions(["notifications"]);
  await page.addInitScript(() => {
    window.shown = [];
    window.Notification = new Proxy(Notification, {
      construct: (Real, [title, options]) => (
        window.shown.push([title, options.body]),
        new Real(title, options)
      ),
    });
  });
  const shown = () => page.evaluate(() => window.shown);
  await owner.put({ name: "Plastic", rules: weekly(3) });
  await owner.put({ name: "Cans", rules: weekly(4) });
  await town.open(page, owner);
  await tab(page, "Settings");
  await page.getByRole("switch", { name: "Daily reminder" }).click();
  await expect(text(page, "Next reminder: Wed, Jan 6 07:00")).toBeVisible();
  await expect
    .poll(async () => (await owner.call("GET", "/me")).body.reminder.deviceTokens)
    .toHaveLength(1);

  await town.passTimeUntil(japan("2027-01-06 07:00"));
  await expect.poll(shown).toEqual([["Today's garbage", "Plastic"]]);

  await page.getByLabel("Minute").selectOption("30");
  await expect(text(page, "Next reminder: Thu, Jan 7 07:30")).toBeVisible();
  await expect.poll(async () => (await owner.call("GET", "/me")).body.reminder.time).toBe("07:30");
  await town.passTimeUntil(japan("2027-01-06 07:30"));
  const nextLook = async () => (await town.dump()).reminder_settings[0].next_at;
  await expect.poll(nextLook).toBe(japan("2027-01-07 07:30"));
  await town.passTimeUntil(japan("2027-01-07 07:30"));
  await expect.poll(shown).toEqual([
    ["Today's garbage", "Plastic"],
    ["Today's garbage", "Cans"],
  ]);
});

test("acceptance 9: a member joins by code and sees new types; the code works once", async ({
  town,
  owner,
  page,
  otherPage,
}) => {
  await town.open(page, owner);
  await tab(page, "Settings");
  await listRow(page, "Household").click();
  await button(page, "Create invite code").click();
  const code = await page.getByTestId("code").innerText();
  await button(page, "Back").click();

  async function join() {
    await otherPage.getByLabel("Invite code").fill(` ${code.toLowerCase()}`);
    await button(otherPage, "Join household").click();
  }
  await signUp(town, otherPage, "Member");
  await join();
  await expect(text(otherPage, "Add your first garbage type")).toBeVisible();

  await openNewType(page, "Burnable");
  await toggle(page, "Monday").click();
  await save(page);
  await tab(otherPage, "Schedules");
  await expect(listRow(otherPage, "Burnable")).toBeVisible();

  await otherPage.evaluate(() => localStorage.clear());
  await signUp(town, otherPage, "Third");
  await join();
  await expect(otherPage.getByRole("alert")).toContainText("Code not valid");
});

test("acceptance 10: denied notifications show the banner and disable the toggle", async ({
  town,
  owner,
  page,
  context,
  browser,
}) => {
  const { targetInfo } = await (await context.newCDPSession(page)).send("Target.getTargetInfo");
  const system = await browser.newBrowserCDPSession();
  const setPermission = (setting) =>
    system.send("Browser.setPermission", {
      permission: { name: "notifications" },
      setting,
      browserContextId: targetInfo.browserContextId,
    });
  await setPermission("denied");
  await town.open(page, owner);
  await tab(page, "Settings");
  await expect(text(page, "Notifications are turned off")).toBeVisible();
  await expect(button(page, "Open system settings")).toBeVisible();
  await expect(page.getByRole("switch", { name: "Daily reminder" })).toBeDisabled();

  await setPermission("granted");
  await expect.poll(() => page.evaluate(() => Notification.permission)).toBe("granted");
  await resume(page);
  await expect(page.getByRole("switch", { name: "Daily reminder" })).toBeEnabled();
  await expect(text(page, "Notifications are turned off")).toBeHidden();
});

test("acceptance 11: a linked speaker names tomorrow's garbage", async ({ town, owner, page }) => {
  await owner.put({ name: "Burnable", rules: weekly(4) });
  await town.open(page, owner);
  await tab(page, "Settings");
  await button(page, "Voice assistant").click();
  await expect(text(page, "Not linked")).toBeVisible();
  await expect(text(page, "what garbage is tomorrow")).toBeVisible();
  await button(page, "Link").click();
  await expect(text(page, /until 06:1\d/)).toBeVisible();

  const speaker = { serverUrl: town.url, secret: SKILL_SECRET, assistantUserId: "kitchen" };
  const code = await page.getByTestId("code").innerText();
  expect(await askSpeaker(speaker, code, "tomorrow")).toBe("Tomorrow's garbage is Burnable.");
  await expect(text(page, /^Linked$/)).toBeVisible();

  await button(page, "Unlink").click();
  await answer(page, "Unlink");
  await expect(text(page, "Not linked")).toBeVisible();
  expect(await askSpeaker(speaker, undefined, "tomorrow")).toContain("link this speaker");
});

test("acceptance 12: an offline edit shows at once, and reaches a member after sync", async ({
  town,
  owner,
  page,
  otherPage,
}) => {
  const dot = (device) => listRow(device, "Burnable").getByTestId("dot");
  const [red, green] = ["rgb(200, 33, 0)", "rgb(63, 155, 112)"];
  await owner.put({ name: "Burnable" });
  await town.open(otherPage, await town.newMember(owner));
  await tab(otherPage, "Schedules");
  await town.open(page, owner);
  await openType(page, "Burnable");

  await cutOff(page);
  await option(page, "Green").click();
  await save(page);
  await expect(dot(page)).toHaveCSS("background-color", green);
  await page.reload();
  await expect(text(page, "You are offline. 1 change will sync later.")).toBeVisible();
  await expect(dot(page)).toHaveCSS("background-color", green);
  await expect(dot(otherPage)).toHaveCSS("background-color", red);

  await reconnect(page);
  await expect.poll(owner.types).toMatchObject([{ color: TYPE_COLORS[2] }]);
  await expect(text(page, "You are offline")).toBeHidden();
  await town.passTimeUntil(japan("2027-01-06 06:03"));
  await expect(dot(otherPage)).toHaveCSS("background-color", green);
});
