import { expect, japan, test } from "./support/fixtures";
import { addTypes, monthly, sampleTown, weekly } from "./support/schedules";
import { button, chips, cutOff, expectAccessible, resume, text } from "./support/screens";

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
    /Paper.*in 12 days.*Mon, Jan 18/,
    /Glass.*in 14 days.*Wed, Jan 20/,
  ]);
  await expectAccessible(page);
  await expect(button(page, "Later")).toBeVisible();
  await expect(region(page, "Time for the new leaflet")).toBeHidden();

  const document = JSON.stringify({ name: "Glass", rules: [{ kind: "lunar" }] });
  await town.db.updateTable("garbage_types").set({ document }).execute();
  await owner.put({ rules: monthly(28) });
  await resume(page);
  await expect(region(page, "Today")).toContainText("Check your town's leaflet");
  await expect(text(page, /Nothing to put out|Next collection/)).toHaveCount(0);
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
      expect(
        await name.evaluate(
          (span) => new Set([...span.getClientRects()].map(({ top }) => top)).size,
        ),
      ).toBe(1);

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
