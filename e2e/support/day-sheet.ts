import { button, dayCell } from "./screens";

export const sheet = (page) => page.getByRole("dialog");
export const entry = (page, name) => sheet(page).getByRole("group", { name });
export const choose = (page, name) => sheet(page).getByRole("button", { name }).click();
export const close = (page) => button(page, "Close").click();

export async function change(page, date, name, action) {
  await dayCell(page, date).click();
  await button(entry(page, name), "Change this day").click();
  await button(entry(page, name), action).click();
}
