import { openCalendar, setBreaks } from "./support/calendar";
import { expect, test } from "./support/fixtures";
import { nth, sameDayTypes, weekly } from "./support/schedules";
import { button } from "./support/screens";

const NOTE = "水を切って、朝のうちに出す。".repeat(15).slice(0, 200);
const MARKUP = "<img src=x> & {{>mark}}";

test("13 types with the longest notes print whole, at one A4 page a month", async ({
  town,
  owner,
  page,
}) => {
  await page.addInitScript(() => {
    window.print = () => (window.printed = document.title);
  });
  const knownUntil = "2027-03-31";
  await setBreaks(owner, [{ from: "12-31", to: "01-03" }]);
  await openCalendar({ town, owner, page }, [
    {
      name: "<b>Cans</b>",
      note: MARKUP,
      rules: [{ ...weekly(1, 4)[0], until: knownUntil }],
      knownUntil,
    },
    ...sameDayTypes(12, nth(5, 2, 4)).map((type) => ({ ...type, note: NOTE })),
  ]);
  await button(page, "Print").click();
  await page.getByRole("button", { name: "The next 12 months" }).click();
  // The window itself is printed, since Chrome on Android cannot print a frame.
  await page.waitForFunction(() => window.printed?.includes("2027"));
  const pages = page.locator("#printed-pages");
  await expect(pages).toBeHidden();

  await page.emulateMedia({ media: "print" });
  await expect(page.getByRole("button")).toHaveCount(0);
  const january = pages.locator("section").first();
  await expect(january).toBeVisible();
  await expect(january).toContainText(/January 2027.*New Year's Day.*Collection break/s);
  await expect(january.locator(".type", { hasText: /<b>Cans<\/\s*b>/ })).toHaveCount(8);
  await expect(january.locator(".type", { hasText: "Type 12" })).toHaveCount(2);
  await expect(january).toContainText(MARKUP);
  await expect(january.getByText(NOTE)).toHaveCount(12);
  await expect(pages.getByText("? Dates not known: <b>Cans</b>")).toHaveCount(9);
  const overflowing = await pages
    .locator("section, .day:not(.holiday)")
    .evaluateAll((boxes) => boxes.filter((box) => box.scrollHeight > box.clientHeight + 1).length);
  expect(overflowing).toBe(0);

  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString("latin1");
  expect(pdf.match(/\/MediaBox \[0 0 59[45][.\d]* 84[12][.\d]*\]/g)).toHaveLength(12);

  await page.emulateMedia({ media: "screen" });
  await button(page, "Close").click();
  await expect(pages).toHaveCount(0);
  await expect(page).toHaveTitle("Garbage Day");
});
