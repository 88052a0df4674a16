// Natural but untidy ways through the app: double taps, reloads, Back, and a second tab.
import { expect, test } from "./support/fixtures";
import { addTypes } from "./support/schedules";
import {
  answer,
  button,
  cutOff,
  dayCell,
  listRow,
  openType,
  option,
  save,
  tab,
} from "./support/screens";

async function doubleTap(page, target, landed) {
  await target.hover();
  for (const clickCount of [1, 2]) {
    await page.mouse.down({ clickCount });
    await page.mouse.up({ clickCount });
    await expect(page).toHaveURL(landed);
  }
}

test("the second half of a double tap does nothing on the screen that the first opened", async ({
  town,
  owner,
  page,
}) => {
  await addTypes(owner, [{ name: "Cans" }, { name: "Paper" }]);
  await town.open(page, owner);
  await tab(page, "Schedules");
  await doubleTap(page, listRow(page, "Paper"), /\/schedule\//);
  await expect(option(page, "Blue")).toBeChecked();
  await button(page, "Close").click();
  await tab(page, "Calendar");
  await doubleTap(page, dayCell(page, "2027-01-07"), /\/day\//);
  await expect(page.getByRole("dialog")).toContainText("Paper");
});

test("Save on an untouched form does not undo another member's edit", async ({
  town,
  owner,
  page,
}) => {
  await owner.put({}, "t");
  await town.open(page, owner);
  await openType(page, "Burnable");
  await owner.put({ name: "Theirs" }, "t");
  await save(page);
  await expect(listRow(page, "Theirs")).toBeVisible();
  expect(await owner.types()).toMatchObject([{ name: "Theirs" }]);
});

test("closing the editor during a slow save asks nothing, and loses nothing", async ({
  town,
  owner,
  page,
}) => {
  await owner.put();
  await town.open(page, owner);
  await openType(page, "Burnable");
  await page.route("**/types/*", () => {});
  await page.getByLabel("Name").fill("Mine");
  await button(page, "Save").evaluate(async (saveButton) => {
    saveButton.click();
    await new Promise(requestAnimationFrame);
    document.querySelector("[aria-label=Close]").click();
  });
  await expect(listRow(page, "Mine")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a question goes away with its screen", async ({ town, owner, page }) => {
  await town.open(page, owner);
  await tab(page, "Settings");
  await listRow(page, "Household").click();
  await button(page, "Delete household").click();
  await page.goBack();
  await expect(button(page, "Sign out")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a screen opened by its address closes to where it belongs", async ({ town, owner, page }) => {
  await town.open(page, owner);
  for (const [path, exit, destination] of [
    ["/day/2027-01-11", "Close", /\/calendar$/],
    ["/voice", "Back", /\/settings$/],
    ["/schedule/new", "Close", /\/today$/],
    ["/_sitemap", "Go to Today", /\/today$/],
  ]) {
    await town.visit(page, path);
    await button(page, exit).click();
    await expect(page).toHaveURL(destination);
  }
  // After a reload nothing is waiting for an unsaved type.
  await town.visit(page, "/schedule/unsaved");
  await expect(page).toHaveURL(/\/schedules$/);
  // The bare address becomes Today's, and leaves no step of its own behind.
  await town.visit(page, "/");
  await expect(page).toHaveURL(/\/today$/);
  await page.goBack();
  await expect(page).toHaveURL(/\/schedules$/);
});

test("two tabs share their unsent edits and their session", async ({
  town,
  owner,
  page,
  context,
}) => {
  await owner.put();
  await town.open(page, owner);
  const second = await context.newPage();
  await second.goto(`${town.url}/settings`);
  await openType(page, "Burnable");
  await Promise.all([cutOff(page), cutOff(second)]);
  await page.getByLabel("Name").fill("Mine");
  await save(page);

  await button(second, "Sign out").click();
  await expect(second.getByRole("dialog")).toContainText("1 change on this device will be lost");
  await answer(second, "Sign out");
  await expect(button(page, "Sign in")).toBeVisible();
});
