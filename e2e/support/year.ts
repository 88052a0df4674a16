// The year view, as a person works it.
import { expect } from "./fixtures";

export const smallMonth = (page, month: string) => page.getByTestId(`year-month-${month}-01`);
export const yearDay = (page, date: string) => page.getByTestId(`year-day-${date}`);
export const yearFooter = (page) => page.getByRole("region", { name: "Pattern and suggestions" });

/** Large months are drawn as they come near, so this scrolls a screen at a time. */
async function scrollTo(page, date: string) {
  const step = (list, wanted) => {
    const drawn = [...list.querySelectorAll("[data-testid^=year-day-]")].map(
      (day) => day.dataset.testid,
    );
    if (drawn.includes(wanted)) return true;
    const { top } = list.getBoundingClientRect();
    const inView = drawn.find(
      (id) => list.querySelector(`[data-testid=${id}]`).getBoundingClientRect().bottom > top,
    );
    if (inView) list.scrollBy(0, (inView < wanted ? 1 : -1) * list.clientHeight);
    return false;
  };
  await expect
    .poll(() => page.getByTestId("large-months").evaluate(step, `year-day-${date}`), {
      intervals: [100],
    })
    .toBe(true);
}

/** Opens the first day's month if the whole year is shown. */
export async function tapDays(page, ...dates: string[]) {
  for (const date of dates) {
    const month = smallMonth(page, date.slice(0, 7));
    await expect(month.or(page.getByTestId("large-months"))).toBeVisible();
    if (await month.isVisible()) await month.click();
    await scrollTo(page, date);
    await yearDay(page, date).click();
  }
}
