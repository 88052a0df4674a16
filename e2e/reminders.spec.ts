import { weekly } from "../backend/test/client";
import { expect, japan, test } from "./support/fixtures";
import { button, tab, text } from "./support/screens";

const DAILY = { enabled: true, time: "07:00", remindWhenEmpty: false };
const switchNamed = (page, name) => page.getByRole("switch", { name });

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("Chrome on Android shows the evening before, and a second browser promises no other", async ({
    town,
    owner,
    page,
    context,
    otherPage,
  }) => {
    await context.grantPermissions(["notifications"]);
    await page.addInitScript(() => {
      window.Notification = new Proxy(Notification, {
        construct() {
          throw new TypeError("Illegal constructor");
        },
      });
    });
    await owner.put({ name: "<b>Cans</b>", rules: weekly(4) });
    await town.open(page, owner);
    await tab(page, "Settings");
    const eveningTime = (one) => one.getByRole("group", { name: "Evening time" });
    await expect(eveningTime(page)).toBeHidden();
    await switchNamed(page, "Evening before").click();
    await expect(text(page, "Next reminder: Wed, Jan 6 20:00")).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));

    await town.passTimeUntil(japan("2027-01-06 20:00"));
    const shown = () =>
      page.evaluate(async () => {
        const notifications = await (await navigator.serviceWorker.ready).getNotifications();
        return notifications.map(({ title, body }) => [title, body]);
      });
    await expect.poll(shown).toEqual([["Tomorrow's garbage", "<b>Cans</b>"]]);
    await context.serviceWorkers()[0].evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      const tap = new NotificationEvent("notificationclick", { notification });
      // Only the browser's own events may prolong the worker's life.
      tap.waitUntil = (work) => work.catch(() => {});
      self.dispatchEvent(tap);
    });
    await expect(page).toHaveURL(/\/today$/);

    await otherPage.context().grantPermissions(["notifications"]);
    await town.open(otherPage, owner);
    await tab(otherPage, "Settings");
    await eveningTime(otherPage).getByLabel("Hour").selectOption("22");
    await expect(text(otherPage, "Next reminder: Wed, Jan 13 22:00")).toBeVisible();
  });
});

test("six tabs keep one stream, which passes on when the leading tab closes", async ({
  town,
  owner,
  page,
  context,
}) => {
  test.slow();
  await context.grantPermissions(["notifications"]);
  await context.addInitScript(() => {
    window.shown = [];
    window.Notification = new Proxy(Notification, {
      construct: (Real, args) => (window.shown.push(args[0]), new Real(...args)),
    });
  });
  const streams = new Map();
  context.on("request", (request) => {
    if (request.url().includes("/reminder/stream")) streams.set(request, request.frame().page());
  });
  context.on("requestfailed", (request) => streams.delete(request));
  const listening = () => [...streams.values()].filter((one) => !one.isClosed());

  await owner.put({ name: "Plastic", rules: weekly(3) });
  await town.open(page, owner);
  await expect(text(page, "reminders come only while the app is open")).toBeVisible();
  await button(page, "Remind me").click();
  await expect
    .poll(async () => (await owner.call("GET", "/me")).body.reminder)
    .toMatchObject(DAILY);
  for (let count = 1; count < 6; count++) {
    const newest = await context.newPage();
    await newest.goto(`${town.url}/settings`);
    await expect
      .poll(() => listening().map((one) => one === newest), { timeout: 30_000 })
      .toEqual([true]);
  }
  // A seventh connection would have to wait for ever.
  await tab(page, "Settings");
  await page.getByLabel("Minute").selectOption("30");
  await expect.poll(async () => (await owner.call("GET", "/me")).body.reminder.time).toBe("07:30");

  await listening()[0].close();
  await expect.poll(() => listening().length).toBe(1);
  const follower = context.pages().find((one) => one !== listening()[0]);
  await town.passTimeUntil(japan("2027-01-06 07:30"));
  await expect(text(follower, /Today's garbage\sPlastic/)).toBeVisible();
  const shown = () => Promise.all(context.pages().map((one) => one.evaluate(() => window.shown)));
  await expect.poll(async () => (await shown()).flat()).toEqual(["Today's garbage"]);
});

test("a Safari tab on iOS and a page on plain HTTP are told what would help", async ({
  town,
  owner,
  page,
}) => {
  await page.addInitScript(() => {
    if (location.search === "?plain") {
      Object.defineProperty(window, "isSecureContext", { value: false });
      delete Navigator.prototype.serviceWorker;
      delete Navigator.prototype.locks;
    } else {
      navigator.standalone = false;
      delete window.Notification;
    }
  });
  await owner.put();
  await owner.call("PUT", "/me/reminder", DAILY);
  await town.open(page, owner);
  await expect(text(page, "This browser cannot remind you")).toBeVisible();
  await expect(button(page, "Remind me")).toBeHidden();
  await button(page, "Use my calendar").click();
  await expect(switchNamed(page, "In the morning")).toBeChecked();
  for (const [path, advice] of [
    ["/settings", "Add to Home Screen"],
    ["/settings?plain", "only over HTTPS"],
  ]) {
    await town.visit(page, path);
    await expect(text(page, advice)).toBeVisible();
    await expect(button(page, "Open system settings")).toBeHidden();
    await expect(switchNamed(page, "Daily reminder")).toBeDisabled();
    await expect(switchNamed(page, "Evening before")).toBeDisabled();
  }
});
