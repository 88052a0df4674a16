import { openCalendar, setBreaks } from "./support/calendar";
import { expect, test } from "./support/fixtures";
import { nth, sameDayTypes, weekly } from "./support/schedules";
import { button } from "./support/screens";

const NOTE = "水を切って、朝のうちに出す。".repeat(15).slice(0, 200);
const MARKUP = "<img src=x> & {{>mark}}";

const overflowing = (boxes) =>
  boxes.evaluateAll((all) => all.filter((box) => box.scrollHeight > box.clientHeight + 1).length);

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
    { name: "Sofa", note: "No. 17", rules: [], addedDates: ["2027-01-20"] },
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
  await expect(pages.getByText("Dates not known: <b>Cans</b>")).toHaveCount(9);
  await expect(pages.getByText("No. 17")).toHaveCount(1);
  await expect(pages.locator("section").nth(3).locator(".day", { hasText: "?" })).toHaveCount(30);
  expect(await overflowing(pages.locator("section, .day, .noted"))).toBe(0);

  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString("latin1");
  expect(pdf.match(/\/MediaBox \[0 0 59[45][.\d]* 84[12][.\d]*\]/g)).toHaveLength(12);

  await page.emulateMedia({ media: "screen" });
  await button(page, "Close").click();
  await expect(pages).toHaveCount(0);
  await expect(page).toHaveTitle("Garbage Day");
});

test("from one type to 30, with the longest names and notes, no page runs over", async ({
  town,
  owner,
  page,
}) => {
  await page.addInitScript(() => {
    window.print = () => (window.printed = true);
  });
  // Each month has fewer types than the one before.
  const typesByMonth = [30, 25, 20, 16, 13, 10, 8, 6, 4, 3, 2, 1];
  const names = [
    "古紙(新聞・雑誌・段ボール・紙パック類)",
    "WWW MMMM WWW MMMM WW",
    "びん・缶・ペットボトル",
  ];
  const types = Array.from({ length: 30 }, (_, index) => {
    const month = String(typesByMonth.findLastIndex((count) => count > index) + 1).padStart(2, "0");
    const rules = [{ ...weekly(1 + (index % 3))[0], until: `2027-${month}-28` }];
    return {
      name: names[index % 3],
      rules,
      putOutBy: "08:00",
      ...(index % 2 === 0 && { note: NOTE }),
    };
  });
  await openCalendar({ town, owner, page }, types);
  await button(page, "Print").click();
  await page.getByRole("button", { name: "The next 12 months" }).click();
  await page.waitForFunction(() => window.printed);
  await page.emulateMedia({ media: "print" });

  const pages = page.locator("#printed-pages");
  await expect(pages.getByText("Put out by 8:00")).toHaveCount(12);
  await expect(pages.locator("section").first().locator(".day .mark")).toHaveCount(120);
  expect(await overflowing(pages.locator("section, .day"))).toBe(0);
});
