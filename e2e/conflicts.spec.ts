import { TYPE_COLORS } from "@garbage/recurrence";

import { expect, test } from "./support/fixtures";
import { weekly } from "./support/schedules";
import {
  answer,
  button,
  listRow,
  openType,
  option,
  resume,
  save,
  tab,
  text,
  toggle,
} from "./support/screens";

/** Brings the page's data up to date, as coming back to the app does. */
async function refresh(page) {
  const pulled = page.waitForResponse("**/types");
  await resume(page);
  await (await pulled).finished();
}

test("a save keeps another member's change, asks before replacing one, and can put one back", async ({
  town,
  owner,
  page,
}) => {
  const member = await town.newMember(owner);
  async function moveTo(...weekdays) {
    await member.put({ rules: weekly(...weekdays), changed: ["rules"] }, "t");
    await town.passTimeUntil(town.now() + 2000);
  }
  await owner.put({}, "t");
  await town.open(page, owner);

  await openType(page, "Burnable");
  await moveTo(2, 5);
  await option(page, "Blue").click();
  await save(page);
  expect(await owner.types()).toMatchObject([{ color: TYPE_COLORS[1], rules: weekly(2, 5) }]);

  await openType(page, "Burnable");
  await moveTo(3);
  await refresh(page);
  await toggle(page, "Saturday").click();
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText("Days: Every Wed");
  await answer(page, "Cancel");
  await expect(toggle(page, "Saturday")).toBeChecked();
  await button(page, "Save").click();
  await answer(page, "Replace");
  await expect(listRow(page, "Burnable")).toContainText("Tue, Fri & Sat");
  await expect(text(page, "You replaced")).toBeHidden();

  await openType(page, "Burnable");
  await toggle(page, "Saturday").click();
  await page.route("**/types", () => {});
  await moveTo(1);
  await save(page);
  await expect(text(page, /You replaced a change to “Burnable”/)).toContainText("Days: Every Mon");
  await button(page, "Put it back").click();
  await expect(text(page, "You replaced")).toBeHidden();
  expect(await owner.types()).toMatchObject([{ rules: weekly(1) }]);
});

test("a type from a newer server is named, with no dates, and a failed refresh shows", async ({
  town,
  owner,
  page,
}) => {
  await owner.put({ name: "Cans" });
  await owner.put({ name: "Glass" }, "glass");
  const document = JSON.stringify({
    name: "Glass",
    color: TYPE_COLORS[0],
    skipHolidays: false,
    rules: [{ kind: "lunar" }],
  });
  await town.db.updateTable("garbage_types").set({ document }).where("id", "=", "glass").execute();
  await town.open(page, owner);
  await expect(text(page, "Update the app to see the dates of: Glass")).toBeVisible();
  await tab(page, "Schedules");
  await expect(listRow(page, "Cans")).toBeVisible();
  await expect(text(page, /^Update the app$/)).toBeVisible();
  await page.getByRole("button", { name: "Send as text" }).click();
  await expect(page.getByRole("alert")).toContainText("Update the app to see the dates of: Glass");
  await town.visit(page, "/schedule/glass");
  await expect(text(page, "Update the app to change it.")).toBeVisible();

  await page.route("**/types", (route) =>
    route.fulfill({ status: 404, json: { code: "not_found" } }),
  );
  await town.visit(page, "/today");
  await expect(text(page, "This schedule may be out of date")).toBeVisible();
});

test("a time set just after a second tab opened stands in both", async ({
  town,
  owner,
  page,
  context,
}) => {
  await context.grantPermissions(["notifications"]);
  await owner.call("PUT", "/me/reminder", { enabled: true, time: "07:00", remindWhenEmpty: false });
  await town.open(page, owner);
  await tab(page, "Settings");

  // The second tab's first refresh is answered only after the hour has been set.
  const second = await context.newPage();
  const [asked, hourSet] = [0, 1].map(() => {
    let resolve;
    return { done: new Promise((done) => (resolve = done)), resolve };
  });
  await second.route(
    "**/me",
    async (route) => {
      const response = await route.fetch();
      asked.resolve();
      await hourSet.done;
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  await second.goto(`${town.url}/settings`);
  await asked.done;
  const stored = async () => (await owner.call("GET", "/me")).body.reminder.time;
  await page.getByLabel("Hour").selectOption("21");
  await expect.poll(stored).toBe("21:00");
  const pulled = second.waitForResponse("**/types");
  hourSet.resolve();
  await pulled;
  await page.getByLabel("Minute").selectOption("35");
  await expect.poll(stored).toBe("21:35");
  for (const one of [page, second]) await expect(one.getByLabel("Hour")).toHaveValue("21");
});
