// An account outlasts a browser's storage, and leaves a shared device when it is told to.
import { expect, test } from "./support/fixtures";
import {
  answer,
  button,
  cutOff,
  expectAccessible,
  reconnect,
  resume,
  tab,
  text,
} from "./support/screens";

const cookiesOf = (page) => page.context().cookies();
const expectCookies = (page, count) => expect.poll(() => cookiesOf(page)).toHaveLength(count);

/** What Safari does after some days without a visit. Then the user comes back and taps Sign in. */
async function returnAfterErasure(town, page) {
  await page.evaluate(() => localStorage.clear());
  await town.visit(page);
  await button(page, "Sign in").click();
}

async function enterName(page, name) {
  await page.getByLabel("Your name").fill(name);
  await button(page, "Continue").click();
}

test("an owner whose storage was erased gets back in, with the same key", async ({
  town,
  owner,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await owner.put();
  await town.open(page, owner);
  await expectCookies(page, 2);
  expect(await page.evaluate(() => [document.cookie, window.askedToPersist])).toEqual(["", true]);
  const [before] = await cookiesOf(page);

  // While the server cannot say whose browser this is, no new account is offered.
  await cutOff(page);
  await returnAfterErasure(town, page);
  await expect(page.getByRole("alert")).toHaveText("Sign-in failed, try again");
  await reconnect(page);
  await button(page, "Sign in").click();
  await expect(text(page, "Burnable").first()).toBeVisible();
  await expect.poll(async () => (await cookiesOf(page))[0].expires).toBeGreaterThan(before.expires);
  await tab(page, "Settings");
  await button(page, "Show account key").click();
  expect((await page.getByTestId("code").innerText()).replaceAll(" ", "")).toBe(
    owner.key.toUpperCase(),
  );

  await button(page, "Delete account").click();
  await answer(page, "Delete");
  await expectCookies(page, 0);
});

test("a member is offered their account, and their own name opens it too", async ({
  town,
  owner,
  page,
}) => {
  await town.open(page, await town.newMember(owner, "Hana"));
  await expectCookies(page, 2);
  await returnAfterErasure(town, page);
  await expect(text(page, "Someone else?")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Continue as Hana").click();
  await expect(page).toHaveURL(/\/today$/);

  await returnAfterErasure(town, page);
  await button(page, "Cancel").click();
  await button(page, "I have an account key").click();
  await page.getByLabel("Account key").fill(owner.key);
  await button(page, "Continue").click();
  await expect(page.getByRole("dialog")).toContainText("Replace this device's key?");
  await answer(page, "Cancel");
  await returnAfterErasure(town, page);
  await enterName(page, " ｈａｎａ");
  await expect(page).toHaveURL(/\/today$/);
  expect((await town.dump()).users).toHaveLength(2);
});

test("an account that is forgotten offline stays forgotten", async ({ town, owner, page }) => {
  await town.open(page, owner);
  await expectCookies(page, 2);
  await tab(page, "Settings");
  await cutOff(page);
  await button(page, "Sign out").click();
  await button(page, "Forget this account here").click();
  await expect(button(page, "Copy key")).toBeVisible();
  await button(page, "Forget the account").click();
  await answer(page, "Forget");
  await expect(text(page, "No email or password")).toBeVisible();
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).not.toMatch(new RegExp(`${owner.key}|Owner`));

  // The server never hears of the sign-out, since the storage goes first.
  await page.evaluate(() => localStorage.clear());
  await reconnect(page);
  await resume(page);
  await expectCookies(page, 0);
  await returnAfterErasure(town, page);
  await expect(page.getByLabel("Your name")).toBeFocused();
});

test("a slow renewal does not bring a forgotten account back", async ({ town, owner, page }) => {
  const held = new Promise((resolve) => page.route("**/auth/key-cookie", resolve));
  await town.open(page, owner);
  const renewal = await held;
  // The session must still be open when the renewal arrives.
  await page.route("**/auth/session", (route) => route.abort());
  await tab(page, "Settings");
  await button(page, "Sign out").click();
  await button(page, "Forget this account here").click();
  await button(page, "Forget the account").click();
  await Promise.all([page.waitForResponse("**/auth/key-cookie/read"), answer(page, "Forget")]);
  const [reply] = await Promise.all([
    page.waitForResponse("**/auth/key-cookie"),
    renewal.continue(),
  ]);
  expect(reply.status()).toBe(204);
  await expect.poll(() => cookiesOf(page)).toMatchObject([{ name: "garbage-key" }]);
  await button(page, "Sign in").click();
  await expect(page.getByLabel("Your name")).toBeFocused();
});

test("a new person gets a new key and no old invite, after the account was deleted elsewhere", async ({
  town,
  owner,
  page,
}) => {
  const first = await town.signUp("First");
  const code = await owner.invite();
  await town.visit(page, `/join#${code}`);
  await button(page, "Dismiss invite").click();
  await page.evaluate((key) => localStorage.setItem("account-key", key), first.key);
  await button(page, "Sign in").click();
  await expect(page.getByLabel("Invite code")).toHaveValue("");
  await town.visit(page, `/join#${code}`);
  await button(page, "Dismiss invite").click();
  await expect(page.getByLabel("Invite code")).toHaveValue("");
  await town.visit(page, `/join#${code}`);
  await expect(page.getByLabel("Invite code")).toHaveValue(code);
  await button(page, "Sign out").click();

  await first.call("DELETE", "/me");
  await button(page, "Sign in").click();
  await expect(text(page, "The server has no account for this device's key")).toBeVisible();
  await enterName(page, "Second");
  await expect(page.getByLabel("Invite code")).toHaveValue("");
  const oldKey = await town.call("POST", "/auth/session", undefined, { credential: first.key });
  expect(oldKey.body.code).toBe("unknown_key");
});
