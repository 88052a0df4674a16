import { readFileSync } from "node:fs";

import { expect, test } from "./support/fixtures";
import { answer, button, expectAccessible, option, tab } from "./support/screens";

test("a link and a saved file give the same calendar, and a chosen language lasts", async ({
  town,
  owner,
  page,
  otherPage,
}) => {
  await owner.put({ name: "びん, 缶" });
  await town.open(page, owner);
  await tab(page, "Settings");
  await button(page, "Calendar feed").click();
  const download = page.waitForEvent("download");
  await button(page, "Save as a file").click();
  expect((await download).suggestedFilename()).toBe("garbage.ics");
  const file = readFileSync(await (await download).path(), "utf8");
  expect(file).toContain("SUMMARY:びん\\, 缶");

  await button(page, "Create link").click();
  const link = await page.getByTestId("feed-link").innerText();
  expect(await (await fetch(link)).text()).toBe(file);
  await expectAccessible(page);

  await town.open(otherPage, owner);
  await town.visit(otherPage, "/feed");
  await expect(otherPage.getByTestId("feed-link")).toHaveText(link);
  await button(otherPage, "End link").click();
  await answer(otherPage, "End");
  await expect(button(otherPage, "Create link")).toBeVisible();
  expect((await fetch(link)).status).toBe(404);

  await town.visit(page, "/settings");
  await page.getByRole("button", { name: /^Language/ }).click();
  await option(page, "日本語").click();
  await expect(page.locator("html")).toHaveAttribute("lang", "ja");
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByRole("heading", { name: "設定", exact: true })).toBeVisible();
});
