// Takes the pictures of the README and the user guides from the running app: npm run screenshots
import { TYPE_COLORS } from "@garbage/recurrence";

import { drawCalendar } from "../packages/leaflet/test/pdf/draw-calendar";
import { sampleYear } from "../packages/leaflet/test/pdf/sample-year";
import { writePdf } from "../packages/leaflet/test/pdf/write-pdf";
import { setBreaks } from "./support/calendar";
import { entry } from "./support/day-sheet";
import { expect, japan, test } from "./support/fixtures";
import { addTypes, sampleTown } from "./support/schedules";
import { button, dayCell, listRow, option, shownMonth, tab, text } from "./support/screens";
import { smallMonth, tapDays } from "./support/year";

const [RED, BLUE, GREEN, YELLOW, , SKY, ORANGE] = TYPE_COLORS;
/** A usual colour for each type of `sampleTown`. */
const COLORS = [RED, YELLOW, GREEN, ORANGE, SKY, BLUE];
const FIRST_DAY_OF_LEAFLET = japan("2027-04-01 06:00");

for (const language of ["en", "ja"]) {
  const say = (en, ja) => (language === "en" ? en : ja);

  async function capture(page, name) {
    await page.waitForLoadState("networkidle");
    await page.evaluate(() => document.fonts.ready);
    const path = `docs/images/${name}-${language}.webp`;
    await page.screenshot({ path, quality: 80, animations: "disabled" });
  }

  test.describe(language, () => {
    test.use({ locale: language });

    test("a household's days", async ({ town, owner, page }) => {
      const types = sampleTown(language).map((type, index) => ({
        ...type,
        color: COLORS[index],
        putOutBy: "08:00",
      }));
      await addTypes(owner, types);
      await setBreaks(owner, [{ from: "12-31", to: "01-03" }]);
      await town.open(page, owner);
      await button(page, say("No thanks", "いいえ")).click();
      await expect(text(page, say("Coming up", "この先の予定"))).toBeInViewport();
      await capture(page, "today");

      await tab(page, say("Calendar", "カレンダー"));
      await expect(shownMonth(page)).toBeVisible();
      await capture(page, "calendar");

      await dayCell(page, "2027-01-21").click();
      await button(
        entry(page, types[0].name),
        say("Change this day", "この日の収集を変更"),
      ).click();
      await expect(button(page, say("Move to another day", "別の日に移す"))).toBeVisible();
      await capture(page, "day");
      await button(page, say("Close", "閉じる")).click();

      await tab(page, say("Schedules", "収集日"));
      await listRow(page, types.at(-1).name).click();
      await expect(page.getByRole("note")).toBeVisible();
      await capture(page, "editor");
    });

    test("a town's PDF", async ({ town, owner, page }) => {
      await town.passTimeUntil(FIRST_DAY_OF_LEAFLET);
      await town.open(page, owner);
      await button(
        page,
        say("Import from your town's leaflet", "自治体の案内から取り込む"),
      ).click();
      const chooser = page.waitForEvent("filechooser");
      await button(page, say("Choose a file", "ファイルを選ぶ")).click();
      const buffer = Buffer.from(writePdf(drawCalendar(sampleYear(), { hasColours: true })));
      await (await chooser).setFiles({ name: "town.pdf", mimeType: "application/pdf", buffer });
      await expect(button(page, say("Zoom in", "拡大"))).toBeVisible({ timeout: 45_000 });
      await capture(page, "import");
    });

    test("a paper calendar", async ({ town, owner, page }) => {
      await town.passTimeUntil(FIRST_DAY_OF_LEAFLET);
      await town.open(page, owner);
      await button(page, say("Add garbage type", "ごみの種類を追加")).click();
      await button(page, say("Call it Glass bottles びん", "「びん」にする")).click();
      await button(page, say("Copy a calendar", "カレンダーを写す")).click();
      await tapDays(page, "2027-04-14", "2027-04-28");
      const offer = page.getByRole("button", { name: say("2nd & 4th Wed", "第2・第4水曜") });
      await expect(offer).toBeVisible();
      await capture(page, "copy");

      await offer.click();
      await option(page, say("Year", "年")).click();
      await expect(smallMonth(page, "2028-03")).toBeVisible();
      await capture(page, "year");
    });
  });
}
