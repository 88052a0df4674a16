// Importing what towns really publish: a PDF, a web page, or paper.
import { NO_HOLIDAYS, occurrencesBetween, occursOn } from "@garbage/recurrence";

import { drawCalendar } from "../packages/leaflet/test/pdf/draw-calendar";
import { sampleYear } from "../packages/leaflet/test/pdf/sample-year";
import { Paper, writePdf } from "../packages/leaflet/test/pdf/write-pdf";
import { expect, test } from "./support/fixtures";
import { weekly } from "./support/schedules";
import { button, expectAccessible, listRow, text, toggle } from "./support/screens";
import { tapDays } from "./support/year";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

/** The server gives a PDF 30 s. A journey must not give up sooner. */
const PDF_READ = { timeout: 45_000 };

test.beforeEach(async ({ town, owner, page }) => {
  await town.open(page, owner);
  await button(page, "Import from your town's leaflet").click();
});

async function choose(page, label, files) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, label).click();
  await (await chooser).setFiles(files);
}
const choosePdf = (page, bytes) =>
  choose(page, "Choose a file", {
    name: "town.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from(bytes),
  });
const picture = (page, number) => page.getByRole("img", { name: `Page ${number} of the leaflet` });

test("a PDF waits for a slow server, can be cancelled, and is compared with its page", async ({
  town,
  owner,
  page,
}) => {
  await choosePdf(page, writePdf([new Paper()], { isLocked: true }));
  await expect(text(page, "needs a password")).toBeVisible(PDF_READ);

  const year = sampleYear();
  const pdf = writePdf(drawCalendar(year, { monthsPerPage: 6 }));
  await page.route("**/leaflets", () => {});
  await choosePdf(page, pdf);
  await expect(text(page, "server reads it, and keeps nothing")).toBeVisible();
  await town.passTimeUntil(town.now() + 20_000);
  await expectAccessible(page);
  const stopped = page.waitForEvent("requestfailed", (sent) => sent.url().endsWith("/leaflets"));
  await button(page, "Cancel").click();
  await stopped;

  await page.route("**/leaflets", (route) => route.abort());
  await choosePdf(page, pdf);
  await expect(text(page, "needs a connection")).toBeVisible();
  await page.unroute("**/leaflets");
  await button(page, "Try again").click();

  await button(page, "Next page").click(PDF_READ);
  const widthOfPage = async () => (await picture(page, 2).boundingBox()).width;
  const whole = await widthOfPage();
  await button(page, "Zoom in").click();
  await expect.poll(widthOfPage).toBeCloseTo(2 * whole, 0);
  await expectAccessible(page);
  await button(page, "Year of 古紙").click();
  await expect(button(page, "Hide the leaflet")).toBeVisible();
  await expect(picture(page, 2)).toBeVisible();
  await button(page, "Done").click();
  await button(page, "Save").click();

  const breaks = [{ from: "12-31", to: "01-03" }];
  const datesOf = (type) =>
    occurrencesBetween({ ...type, breaks }, "2027-01-01", "2028-03-31", NO_HOLIDAYS);
  const saved = async () =>
    Object.fromEntries((await owner.types()).map((type) => [type.name, datesOf(type)]));
  await expect.poll(saved).toEqual(year);
});

test("rules beside an unread calendar are saved only from the year view", async ({
  owner,
  page,
}) => {
  const paper = new Paper()
    .text("燃やすごみ 毎週月・木曜日", 30, 30, 12)
    .text("古紙 第2水曜日", 30, 50, 12);
  for (let day = 0; day < 365; day++)
    paper.fill(30 + (day % 21) * 36, 100 + Math.floor(day / 21) * 50, 12, 9, "0 0 0");
  await choosePdf(page, writePdf([paper]));
  await expect(text(page, "The calendar could not be read")).toBeVisible(PDF_READ);
  await expect(button(page, "Save")).toBeHidden();

  await toggle(page, "Import 燃やすごみ").click();
  await tapDays(page, "2027-02-04");
  await button(page, "Done").click();
  await expect(text(page, "1 draft not compared yet")).toBeVisible();
  await button(page, "Save").click();
  await expect
    .poll(() => owner.types())
    .toMatchObject([{ name: "燃やすごみ", rules: weekly(1, 4), skippedDates: ["2027-02-04"] }]);
});

test("a photo stays above the year view, type after type", async ({ owner, page }) => {
  await choose(page, "Choose a photo", "mobile/assets/icon.png");
  await button(page, "Copy the days by hand").click();
  const copied = { Cans: "2027-02-04", Paper: "2027-02-09" };
  for (const [name, date] of Object.entries(copied)) {
    await expect(picture(page, 1)).toBeVisible();
    await page.getByRole("textbox", { name: "Name" }).fill(name);
    await tapDays(page, date);
    await button(page, /next type/i).click();
    await expect(text(page, `Saved ${name}`)).toBeVisible();
  }
  await button(page, "Close").click();
  await expect(page).toHaveURL(/\/calendar$/);
  const dueDays = (type) =>
    Object.values(copied).filter((date) => occursOn(type, date, NO_HOLIDAYS));
  await expect
    .poll(async () => (await owner.types()).map((type) => [type.name, ...dueDays(type)]))
    .toEqual(Object.entries(copied));
});

test("a copied page keeps its merged cells, by the button and in the box, and loads nothing", async ({
  page,
}) => {
  const html = `<img src="/from-the-page.png"><table>
    <tr><th>地区</th><th>燃やすごみ</th><th>缶</th></tr>
    <tr><td>北町</td><td rowspan="2">火・金</td><td>月</td></tr>
    <tr><td>南町</td><td>木</td></tr></table>`;
  const plain = "地区\t燃やすごみ\t缶\n北町\t火・金\t月\n南町\t木";
  await page.evaluate((forms) => navigator.clipboard.write([new ClipboardItem(forms)]), {
    "text/html": html,
    "text/plain": plain,
  });
  const requested = [];
  page.on("request", (sent) => requested.push(sent.url()));
  async function expectSouth() {
    await listRow(page, "南町").click();
    await expect(listRow(page, "燃やすごみ")).toContainText("Tue & Fri");
  }

  await button(page, "Paste copied text").click();
  await expectSouth();
  await page.reload();
  await page.getByLabel("Or enter the text here").press("ControlOrMeta+v");
  await button(page, "Read this text").click();
  await expectSouth();
  expect(requested.filter((url) => url.includes("from-the-page"))).toEqual([]);
});
