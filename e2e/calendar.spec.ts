import { TYPE_COLORS } from "@garbage/recurrence";

import { openCalendar } from "./support/calendar";
import { expect, japan, test } from "./support/fixtures";
import { loadPhoneFont } from "./support/phone-font";
import { monthly, sameDayTypes, weekly } from "./support/schedules";
import {
  button,
  chips,
  dayCell,
  expectDots,
  option,
  resume,
  tab,
  text,
  title,
  toggle,
  turnMonths,
} from "./support/screens";

test("a day holds all its dots on the smallest phone, up to 30", async ({ town, owner, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openCalendar({ town, owner, page }, [
    ...sameDayTypes(13, monthly(8, 22)),
    ...sameDayTypes(17, monthly(22)),
  ]);
  await expect(dayCell(page, "2027-01-08").getByTestId("dot")).toHaveCount(13);
  await expect(dayCell(page, "2027-01-22").getByTestId("dot")).toHaveCount(30);

  for (const date of ["2027-01-08", "2027-01-22"]) {
    const bottomOf = ({ y, height }) => y + height;
    const last = dayCell(page, date).getByTestId("dot").last();
    expect(bottomOf(await last.boundingBox())).toBeLessThanOrEqual(
      bottomOf(await dayCell(page, date).boundingBox()),
    );
  }
});

test("months of 6, 5 and 4 weeks show only their own days, and move nothing below them", async ({
  town,
  owner,
  page,
}) => {
  await openCalendar({ town, owner, page });
  const { y } = await toggle(page, "Burnable").boundingBox();
  for (const [turns, name, days] of [
    [0, "January 2027", 31],
    [1, "February 2027", 28],
    [-12, "February 2026", 28],
  ]) {
    await turnMonths(page, turns);
    await expect(title(page)).toHaveText(name);
    await expect(page.getByRole("button", { name: /day, \w+ \d+, 20/ })).toHaveCount(days);
    // Nor does the keyboard reach the months to either side.
    await expect(page.locator("[data-testid^=day-]:not([tabindex='-1'])")).toHaveCount(days);
    expect((await toggle(page, "Burnable").boundingBox()).y).toBe(y);
  }
});

test("the legend tells two types of one colour apart", async ({ town, owner, page }) => {
  const color = TYPE_COLORS[1];
  await openCalendar({ town, owner, page }, [
    { name: "Cans", color, rules: monthly(12, 26) },
    { name: "Bottles", color, rules: monthly(19) },
  ]);
  const highlighted = page.getByRole("button", { name: /highlighted$/ });
  await toggle(page, "Cans").click();
  await expect(highlighted).toHaveText(["12", "26"]);
  await expect(dayCell(page, "2027-01-19").getByTestId("dot")).toHaveCSS("opacity", "0.2");
  await toggle(page, "Cans").click();
  await expect(highlighted).toHaveCount(0);
});

test("a mark is a round dot with its kind's picture, or else its name's first letter", async ({
  town,
  owner,
  page,
}) => {
  const names = ["燃やすごみ", "Burnable", "燃やさないごみ", "Cans", "diapers"];
  await openCalendar(
    { town, owner, page },
    names.map((name) => ({ name, color: TYPE_COLORS[0], rules: monthly(8) })),
  );
  const dots = dayCell(page, "2027-01-08").getByTestId("dot");
  await expect(dots).toHaveText(["", "", "", "", "D"]);
  const pictures = await dots.locator("svg").evaluateAll((all) => all.map((svg) => svg.innerHTML));
  expect(pictures[0]).toBe(pictures[1]);
  expect(new Set(pictures).size).toBe(3);
  const { width } = await dots.first().boundingBox();
  await expect(dots.first()).toHaveCSS("border-radius", `${width / 2}px`);
});

test("on the smallest phone, what belongs together stays in view, and names stay apart", async ({
  town,
  owner,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.route("**/holidays?year=2027", (route) => route.abort());
  await openCalendar({ town, owner, page }, [
    { name: "燃やすごみ", rules: monthly(7, 31) },
    { name: "燃やさないごみ", rules: monthly(7) },
    ...sameDayTypes(11, monthly(19, 20)),
  ]);
  async function expectInViewWithMonth(other) {
    for (const part of [dayCell(page, "2027-01-01"), dayCell(page, "2027-01-31"), other]) {
      await expect(part).toBeInViewport({ ratio: 0.99 });
    }
  }
  await expectInViewWithMonth(text(page, "Holidays for 2027 are unavailable"));
  await page.unrouteAll();
  await resume(page);
  await expect(text(page, "unavailable")).toBeHidden();
  await toggle(page, "Type 11").click();
  await expectInViewWithMonth(toggle(page, "Type 11"));
  const left = await dayCell(page, "2027-01-19").getByTestId("dot").nth(3).boundingBox();
  const right = await dayCell(page, "2027-01-20").getByTestId("dot").first().boundingBox();
  expect(right.x - left.x - left.width).toBeGreaterThan(6);

  await dayCell(page, "2027-01-20").click();
  await button(page, "Add a type").hover();
  await expect(page.getByRole("heading", { name: "Wednesday, January 20" })).toBeInViewport();
  await expect(button(page, "Close")).toBeInViewport();
  await button(page, "Close").click();

  await option(page, "Names").click();
  await page.reload();
  await expect(dayCell(page, "2027-01-07").getByTestId("name")).toHaveCount(2);
  await dayCell(page, "2027-01-31").scrollIntoViewIfNeeded();
  await expect(dayCell(page, "2027-01-01")).not.toBeInViewport();
  for (const part of [text(page, /^Wed$/), option(page, "Dots")]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test("Names shows every name whole at any width, and four types take two lines of legend", async ({
  town,
  owner,
  page,
}) => {
  const types = ["Cardboard", "びん・缶・ペットボトル", "燃やさないごみ", "Plastic"];
  await openCalendar(
    { town, owner, page },
    types.map((name) => ({ name, rules: weekly(4) })),
  );
  const legend = page.getByRole("group", { name: "Garbage types" });
  await expect(toggle(legend, "燃やさないごみ Non-burnable")).toBeVisible();
  expect((await legend.boundingBox()).height).toBeLessThanOrEqual(2 * 44);

  await loadPhoneFont(page);
  await option(page, "Names").click();
  const day = dayCell(page, "2027-01-07");
  const names = day.getByTestId("name");
  await expect(names).toHaveText(types);
  const isCut = (boxes) =>
    boxes.some((box) => box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight);
  for (const width of [320, 360, 375, 390, 430]) {
    await page.setViewportSize({ width, height: 844 });
    await expect(day).toHaveCSS("width", `${Math.floor((width - 2) / 7)}px`);
    expect(await names.or(day).evaluateAll(isCut)).toBe(false);
    expect((await names.first().boundingBox()).height, "Cardboard is on one line").toBeLessThan(20);
  }
});

test("the legend lists the types that still have a day to come", async ({ town, owner, page }) => {
  await openCalendar({ town, owner, page }, [
    { name: "Cans", rules: weekly(1) },
    { name: "Paper", rules: [{ ...weekly(2)[0], until: "2027-01-31" }] },
    { name: "Bulky sofa", rules: [], addedDates: ["2027-01-05"] },
    { name: "Bulky bed", rules: [], addedDates: ["2027-01-20"] },
  ]);
  const entries = page.getByRole("group", { name: "Garbage types" }).getByRole("checkbox");
  await expect(entries).toHaveText(["Cans", "Paper", "Bulky bed"]);
  await toggle(page, "Paper").click();
  await turnMonths(page, 1);
  await expect(entries).toHaveText(["Cans", "Paper"]);
  await toggle(page, "Paper").click();
  await expect(entries).toHaveText(["Cans"]);
});

test("the tab bar keeps its labels above a bottom safe area", async ({ town, owner, page }) => {
  const device = await page.context().newCDPSession(page);
  await device.send("Emulation.setSafeAreaInsetsOverride", { insets: { bottom: 34 } });
  await openCalendar({ town, owner, page });
  const { y, height } = await page.getByRole("tab").getByText("Calendar").boundingBox();
  expect(height).toBe(16);
  expect(y + height).toBeLessThanOrEqual(844 - 34);
  // The page leaves no room for the safe area a second time.
  const content = await page.getByRole("main").locator("> div").boundingBox();
  const tabs = await page.getByRole("tablist").boundingBox();
  expect(Math.abs(tabs.y - content.y - content.height)).toBeLessThanOrEqual(1);
});

test("Sundays and holidays are red, Saturdays blue, and today says so", async ({
  town,
  owner,
  page,
}) => {
  await openCalendar({ town, owner, page });
  const red = "rgb(174, 42, 28)";
  const blue = "rgb(31, 87, 174)";
  for (const [day, color] of [
    ["09", blue],
    ["10", red],
    ["11", red],
  ]) {
    await expect(dayCell(page, `2027-01-${day}`).getByText(String(Number(day)))).toHaveCSS(
      "color",
      color,
    );
  }
  await expect(dayCell(page, "2027-01-11")).toHaveCSS("background-color", "rgb(251, 231, 226)");
  await expect(dayCell(page, "2027-01-06")).toHaveAccessibleName(/January 6, 2027, Today/);
});

test("a day's sheet has its types and notes as plain text, and opens their editor", async ({
  town,
  owner,
  page,
}) => {
  await openCalendar({ town, owner, page }, [
    { name: "<b>Cans</b>", note: "Rinse <img src=x>\nthen crush" },
  ]);
  await dayCell(page, "2027-01-07").click();
  const sheet = page.getByRole("dialog", { name: "Thursday, January 7" });
  await expect(sheet).toContainText("Rinse <img src=x> then crush");
  await page.keyboard.press("Escape");
  await expect(sheet).toBeHidden();
  await dayCell(page, "2027-01-07").click();
  await sheet.getByRole("button", { name: /Cans/ }).click();
  await expect(page.getByLabel("Name")).toHaveValue("<b>Cans</b>");
  await button(page, "Close").click();
  await expect(title(page)).toHaveText("January 2027");
});

test("a year without holiday data has no holidays and says so, until they arrive", async ({
  town,
  owner,
  page,
}) => {
  await page.route("**/holidays?year=2027", (route) => route.abort());
  await openCalendar({ town, owner, page }, [{ rules: weekly(1), skipHolidays: true }]);
  await expectDots(page, "2027-01", [4, 11, 18, 25]);
  await expect(text(page, "Holidays for 2027 are unavailable")).toBeVisible();
  await page.unrouteAll();
  await resume(page);
  await expectDots(page, "2027-01", [4, 18, 25]);
  await expect(text(page, "unavailable")).toBeHidden();
});

test.describe("on a device in Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("Today and the calendar turn at the household's midnight, open or on resume", async ({
    town,
    owner,
    page,
  }) => {
    await openCalendar({ town, owner, page });
    await expectDots(page, "2027-01", [4, 7, 11, 14, 18, 21, 25, 28]);
    await tab(page, "Today");
    await expect(title(page)).toHaveText("Wednesday, January 6");
    await expect(text(page, "Dates and times are in Japan time")).toBeVisible();
    await town.passTimeUntil(japan("2027-01-06 23:59"));
    await expect(text(page, "Nothing to put out today")).toBeVisible();
    await expect(chips(page, "Tomorrow")).toHaveText(["Burnable"]);

    await town.passTimeUntil(japan("2027-01-07 00:00"));
    await expect(title(page)).toHaveText("Thursday, January 7");
    await expect(chips(page, "Today")).toHaveText(["Burnable"]);

    await tab(page, "Calendar");
    await page.clock.setSystemTime(japan("2027-02-11 00:00"));
    await resume(page);
    await expect(dayCell(page, "2027-02-11")).toHaveAccessibleName(/Today/);
    await tab(page, "Today");
    await expect(text(page, "National Foundation Day")).toBeVisible();
  });
});
