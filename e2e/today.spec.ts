import { expect, japan, test } from "./support/fixtures";
import { addTypes, monthly, sampleTown, weekly } from "./support/schedules";
import {
  button,
  chips,
  cutOff,
  expectAccessible,
  listRow,
  openNewType,
  openType,
  resume,
  save,
  tab,
  text,
} from "./support/screens";

const region = (page, name) => page.getByRole("region", { name });

test("Today says what is coming, what is missing or added, and asks no leaflet for booked dates", async ({
  town,
  owner,
  page,
}) => {
  await addTypes(owner, [
    {
      name: "Burnable",
      rules: weekly(3),
      skippedDates: ["2027-01-06"],
      addedDates: ["2027-01-07"],
    },
    { name: "Glass", rules: [], addedDates: ["2027-01-20", "2027-02-03"] },
    { name: "Paper", rules: weekly(1), skipHolidays: true },
    { name: "Leaves", rules: [], addedDates: ["2026-06-01"] },
  ]);
  await town.open(page, owner);
  await expect(region(page, "Today")).toContainText(
    /Nothing to put out today.*Next collection: Tomorrow.*Not collected: Burnable/,
  );
  await expect(region(page, "Tomorrow")).toContainText("One-off collection: Burnable");
  await expect(region(page, "Coming up").getByRole("button")).toHaveText([
    /Wed, Jan 13.*in 7 days.*Burnable/,
    /Mon, Jan 18.*in 12 days.*Paper/,
    /Wed, Jan 20.*in 14 days.*Burnable.*Glass/,
  ]);
  await expectAccessible(page);
  await expect(region(page, "Time for the new leaflet")).toBeHidden();
  const newYear = text(page, "Does collection stop at New Year?");
  await expect(newYear).toBeHidden();
  await button(page, "No thanks").click();
  await expect(newYear).toBeVisible();
  await page.reload();
  await expect(newYear).toBeVisible();
  await expect(button(page, "Save")).toBeHidden();

  const document = JSON.stringify({ name: "Glass", rules: [{ kind: "lunar" }] });
  await town.db.updateTable("garbage_types").set({ document }).execute();
  await owner.put({ rules: monthly(28) });
  await resume(page);
  await expect(region(page, "Today")).toContainText("Check your town's leaflet");
  await expect(text(page, /Nothing to put out|Next collection/)).toHaveCount(0);
});

test("Today follows the day, and opens at its top", async ({ town, owner, page }) => {
  await page.setViewportSize({ width: 375, height: 568 });
  await addTypes(
    owner,
    sampleTown("ja").map((type) => ({ ...type, putOutBy: "08:00" })),
  );
  await town.open(page, owner);
  const heightOf = async (day) => (await chips(page, day).first().boundingBox())?.height;
  const lead = async () => (await heightOf("Today")) - (await heightOf("Tomorrow"));
  await expect(region(page, "Today")).toContainText(/Put out by 8:00.*びん・缶Glass, cans/);
  await expect.poll(lead).toBeGreaterThan(0);

  await town.passTimeUntil(japan("2027-01-06 08:01"));
  await expect(region(page, "Today")).toContainText(/Was due by 8:00.*びん・缶/);
  await expect.poll(lead).toBeLessThan(0);
  await expectAccessible(page);

  const heading = page.getByRole("heading", { name: "Today" });
  for (const comeBack of [
    () => tab(page, "Today"),
    async () => {
      await tab(page, "Settings");
      await town.passTimeUntil(japan("2027-01-07 06:00"));
      await tab(page, "Today");
    },
  ]) {
    await region(page, "Coming up").getByRole("button").last().scrollIntoViewIfNeeded();
    await expect(heading).not.toBeInViewport();
    await comeBack();
    await expect(heading).toBeInViewport({ ratio: 1 });
  }
});

test("a time is added in the editor, passes to a new type, and is taken off", async ({
  town,
  owner,
  page,
}) => {
  await owner.put({ rules: weekly(3) });
  await town.open(page, owner);
  await openType(page, "Burnable");
  await button(page, "Add a “Put out by” time").click();
  await page.getByLabel("Minute").selectOption("30");
  await save(page);
  await expect(listRow(page, "Burnable")).toContainText("Put out by 8:30");
  await expect.poll(owner.types).toMatchObject([{ putOutBy: "08:30" }]);

  await openNewType(page);
  await expect(page.getByLabel("Minute")).toHaveValue("30");
  await button(page, "Close").click();
  await openType(page, "Burnable");
  await button(page, "Remove the time").click();
  await save(page);
  await expect.poll(async () => (await owner.types())[0]).not.toHaveProperty("putOutBy");
});

test.describe("on a small phone in Japanese", () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: "ja-JP" });
  const note = "中身を使い切り、軽くすすいでから透明な袋に入れてください。".repeat(6).slice(0, 150);
  const names =
    "容器包装プラスチック 燃やすごみ 燃やさないごみ ペットボトル びん かん 古紙・古布 有害ごみ 白色トレイ スプレー缶 小さな金属類 電池類 シュレッダー紙".split(
      " ",
    );

  test("every name that is due is in view, from three long notes to 13 types", async ({
    town,
    owner,
    page,
  }) => {
    await addTypes(owner, [
      { name: "プラスチック製容器包装とその他の資源ごみ", rules: weekly(4), note },
    ]);
    await town.open(page, owner);
    let added = 0;
    for (const count of [3, 5, 8, 13]) {
      await addTypes(
        owner,
        names.slice(added, count).map((name) => ({ name, note, rules: weekly(3) })),
      );
      added = count;
      await page.reload();
      await expect(chips(page, "今日")).toHaveCount(count);
      for (const chip of [...(await chips(page, "今日").all()), chips(page, "明日")])
        await expect(chip).toBeInViewport({ ratio: 1 });
      const name = region(page, "今日").getByText(names[0], { exact: true });
      const lines = await name.evaluate(
        (box) => box.clientHeight / parseFloat(getComputedStyle(box).lineHeight),
      );
      expect(lines).toBe(1);

      // No note is lost for want of room: its start shows, and a tap opens the rest.
      const notes = page.getByRole("button", { name: note });
      await expect(notes).toHaveCount(count + 1);
      const isCut = () =>
        notes
          .first()
          .getByText(note)
          .evaluate(
            (box) => box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight + 2,
          );
      expect(await isCut()).toBe(true);
      await notes.first().click();
      await expect.poll(isCut).toBe(false);
    }
  });
});

test("at twice the size, a coming type's name keeps to one line", async ({ town, owner, page }) => {
  await page.setViewportSize({ width: 195, height: 422 });
  await owner.put({ name: "Cardboard", rules: weekly(1) });
  await town.open(page, owner);
  const { height } = await region(page, "Coming up").getByText("Cardboard").boundingBox();
  expect(height).toBeLessThan(30);
});

test("a clock that is a day out is pointed out, until it is corrected, offline too", async ({
  town,
  owner,
  page,
}) => {
  await addTypes(owner, sampleTown("en"));
  await town.open(page, owner);
  for (const [time, notice] of [
    ["2027-01-05 06:00", "about 1 day behind"],
    ["2027-01-07 06:00", "about 1 day ahead"],
  ]) {
    await page.unrouteAll();
    await page.clock.setSystemTime(japan(time));
    await page.reload();
    await expect(text(page, notice)).toBeInViewport();
    await cutOff(page);
    await page.reload();
    await expect(text(page, notice)).toBeInViewport();
    await page.clock.setSystemTime(town.now());
    await resume(page);
    await expect(text(page, "Wednesday, January 6")).toBeVisible();
    await expect(text(page, "This device's clock")).toBeHidden();
  }
});

test("a holiday's name is not cut off along its top", async ({ town, owner, page }) => {
  await addTypes(owner, sampleTown("en"));
  await town.passTimeUntil(japan("2027-01-11 06:00"));
  await town.open(page, owner);
  await expect(region(page, "Today").getByText("Coming of Age Day")).toBeInViewport({ ratio: 1 });
});
