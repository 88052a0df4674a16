// The README's pictures, from the running app: npm run screenshots
import { setBreaks } from "./support/calendar";
import { expect, test } from "./support/fixtures";
import { addTypes, sampleTown } from "./support/schedules";

for (const [language, colorScheme] of [
  ["en", "light"],
  ["ja", "dark"],
]) {
  test.describe(language, () => {
    test.use({ locale: language, colorScheme });

    test("screenshots", async ({ town, owner, page }) => {
      async function capture(name) {
        await page.waitForLoadState("networkidle");
        await page.evaluate(() => document.fonts.ready);
        await page.screenshot({ path: `docs/images/${name}-${language}.png` });
      }
      const types = sampleTown(language);
      await addTypes(owner, types);
      await setBreaks(owner, [{ from: "12-31", to: "01-03" }]);
      await town.open(page, owner);
      await expect(page.getByText(types[1].note)).toBeVisible();
      await capture("today");
      await page.getByRole("tab").nth(1).click();
      await expect(page.getByTestId("shown-month")).toBeVisible();
      await capture("calendar");
      await page.getByRole("tab").nth(2).click();
      await page.getByText(types.at(-1).name).filter({ visible: true }).click();
      await expect(page.getByRole("note")).toBeVisible();
      await capture("editor");
    });
  });
}
