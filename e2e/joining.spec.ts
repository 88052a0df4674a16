import { expect, test } from "./support/fixtures";
import { answer, button, chips, listRow, tab, text } from "./support/screens";

test("on plain HTTP an invite is copied, and its link joins through sign-in", async ({
  town,
  owner,
  page,
  otherPage,
}) => {
  await owner.put();
  const withdrawn = await owner.invite();
  // Remove the APIs that a page on plain HTTP lacks.
  await page.addInitScript(() => {
    delete Navigator.prototype.share;
    delete Navigator.prototype.clipboard;
  });
  await town.open(page, owner);
  await tab(page, "Settings");
  await listRow(page, "Household").click();
  await expect(page.getByTestId("code")).toHaveText(withdrawn);
  await button(page, "Withdraw").click();
  await answer(page, "Withdraw");
  await expect(page.getByTestId("code")).toBeHidden();
  await button(page, "Create invite code").click();
  const code = await page.getByTestId("code").innerText();
  await button(page, "Share code").click();
  await expect(text(page, "Copied")).toBeVisible();
  const anyField = page.getByLabel("Household name");
  await anyField.fill("");
  await anyField.press("ControlOrMeta+v");
  const message = await anyField.inputValue();
  const linkPath = `/join?openExternalBrowser=1#${code}`;
  expect(message).toContain(town.url + linkPath);

  await page.evaluate(() => (document.execCommand = () => false));
  await button(page, "Share code").click();
  await expect(text(page, "Select the text on the screen")).toBeVisible();

  const addresses = [];
  otherPage.on("request", (request) => addresses.push(request.url().split("#")[0]));
  await town.visit(otherPage, linkPath);
  await expect(otherPage).toHaveURL(/sign-in$/);
  await otherPage.reload();
  await expect(text(otherPage, `invite code ${code}`)).toBeVisible();
  await button(otherPage, "Sign in").click();
  await otherPage.getByLabel("Your name").fill("Owner");
  await button(otherPage, "Continue").click();
  const field = otherPage.getByLabel("Invite code");
  await expect(field).toHaveValue(code);
  for (const [typed, problem] of [
    [withdrawn, "Code not valid"],
    [`https://other.example/join#${code}`, "This invite is for other.example"],
  ]) {
    await field.fill(typed);
    await button(otherPage, "Join household").click();
    await expect(otherPage.getByRole("alert")).toContainText(problem);
  }
  await field.fill(message);
  await button(otherPage, "Join household").click();
  await expect(chips(otherPage, /Today|Tomorrow/)).toHaveText(["Burnable"]);
  expect([...addresses, ...town.logs].join()).not.toContain(code);

  await town.visit(otherPage, `/join#${code}`);
  await expect(text(otherPage, "You are already in “Home”")).toBeVisible();
  await button(otherPage, "Continue").click();
  await tab(otherPage, "Settings");
  await listRow(otherPage, "Household").click();
  await expect(text(otherPage, "Owner #2 (you)")).toBeVisible();
  await button(otherPage, "Back").click();
  await listRow(otherPage, "Change your name").click();
  await otherPage.getByLabel("Your name").fill("Hana");
  await button(otherPage, "Save").click();
  await expect(listRow(otherPage, "Change your name")).toContainText("Hana");
});

test("Cancel stops a slow sign-in, and a shared browser takes a second account", async ({
  town,
  owner,
  page,
}) => {
  await town.open(page, owner);
  await tab(page, "Settings");
  await button(page, "Sign out").click();
  await expect(text(page, "Sign in opens the account of Owner.")).toBeVisible();
  async function newAccount(name) {
    await button(page, "Make a new account").click();
    await expect(button(page, "Copy key")).toBeVisible();
    await page.getByLabel("Your name").fill(name);
    await button(page, "Continue").click();
    await answer(page, "Replace");
  }

  const held = new Promise((resolve) => page.route("**/auth/session", resolve, { times: 1 }));
  await newAccount("Guest");
  const route = await held;
  await button(page, "Cancel").click();
  const revoked = page.waitForResponse((response) => response.request().method() === "DELETE");
  await route.continue();
  await revoked;
  await expect(button(page, "Sign in")).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem("account-key"))).toBe(owner.key);

  await newAccount("Hana");
  await expect(button(page, "Create household")).toBeVisible();
  expect((await town.dump()).users.map((user) => user.display_name)).toEqual(["Owner", "Hana"]);
});
