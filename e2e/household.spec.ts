import { expect, test } from "./support/fixtures";
import { answer, button, chips, listRow, resume, tab, text } from "./support/screens";

async function openHousehold(page) {
  await tab(page, "Settings");
  await listRow(page, "Household").click();
}

test("the owner renames and removes; the removed member's app clears and says why", async ({
  town,
  owner,
  page,
  otherPage,
}) => {
  await owner.put();
  await town.open(otherPage, await town.newMember(owner));
  await openHousehold(otherPage);
  await expect(button(otherPage, "Leave household")).toBeVisible();
  await expect(otherPage.getByRole("button", { name: /invite|Rename|Remove|Delete/ })).toHaveCount(
    0,
  );

  await town.open(page, owner);
  await openHousehold(page);
  await page.getByLabel("Household name").fill("　");
  await button(page, "Rename").click();
  await expect(page.getByRole("alert")).toContainText("Enter a name");
  await page.getByLabel("Household name").fill("Upstairs");
  await button(page, "Rename").click();
  await expect(text(page, "Upstairs")).toBeVisible();
  await owner.call("PATCH", `/households/${owner.householdId}`, { name: "Downstairs" });
  await resume(page);
  await expect(page.getByLabel("Household name")).toHaveValue("Downstairs");
  await button(page, "Remove").click();
  await answer(page, "Remove");
  await expect(page.getByRole("group", { name: "Member" })).toBeHidden();

  await resume(otherPage);
  await expect(
    text(otherPage, "You are no longer in “Home”. The owner removed you."),
  ).toBeVisible();
  await expect(button(otherPage, "Join household")).toBeVisible();
  await expect
    .poll(() => otherPage.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain("Burnable");
});

test("removing someone who has just left says so, and still ends open invites", async ({
  town,
  owner,
  page,
}) => {
  const member = await town.newMember(owner, "Hana");
  await owner.invite();
  await town.open(page, owner);
  await openHousehold(page);
  await expect(page.getByTestId("code")).toBeVisible();
  await button(page, "Remove").click();
  const house = `/households/${owner.householdId}`;
  await member.call("DELETE", `${house}/members/${member.id}`);
  await answer(page, "Remove");
  await expect(text(page, "Hana is no longer in the household.")).toBeVisible();
  await expect.poll(async () => (await owner.call("GET", `${house}/invites`)).body).toEqual([]);
  await expect(page.getByTestId("code")).toBeHidden();
});

test("an owner with members hands over before leaving", async ({ town, owner, page }) => {
  const member = await town.newMember(owner);
  await town.open(page, owner);
  await tab(page, "Settings");
  await button(page, "Delete account").click();
  await expect(page.getByRole("dialog")).toContainText("First make another member the owner");
  await answer(page, "OK");

  await openHousehold(page);
  await button(page, "Make owner").click();
  await answer(page, "Make owner");
  await button(page, "Leave household").click();
  await answer(page, "Leave household");
  await expect(button(page, "Create household")).toBeVisible();
  await expect(text(page, "no longer in")).toBeHidden();
  expect((await member.call("GET", "/me")).body.household.members).toMatchObject([
    { role: "owner" },
  ]);
});

test("a new owner is told once, also when the household is handed back", async ({
  town,
  owner,
  page,
  otherPage,
}) => {
  const member = await town.newMember(owner);
  const handOver = (from, to) =>
    from.call("POST", `/households/${owner.householdId}/transfer`, { userId: to.id });
  const notice = (device) => text(device, "You are now the owner of “Home”.");
  await town.open(page, owner);
  await openHousehold(page);
  await expect(button(page, "Make owner")).toBeVisible();
  await expect(notice(page)).toBeHidden();

  await handOver(owner, member);
  await town.open(otherPage, member);
  await expect(notice(otherPage)).toBeVisible();
  await button(otherPage, "OK").click();
  await otherPage.reload();
  await openHousehold(otherPage);
  await expect(button(otherPage, "Make owner")).toBeVisible();
  await expect(notice(otherPage)).toBeHidden();

  await resume(page);
  await expect(button(page, "Leave household")).toBeVisible();
  await handOver(member, owner);
  await page.reload();
  await expect(notice(page)).toBeVisible();
});

test("the owner shares a code, then deletes the household", async ({
  town,
  owner,
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await town.open(page, owner);
  await openHousehold(page);
  await button(page, "Create invite code").click();
  await button(page, "Share code").click();
  await expect(text(page, "Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    await page.getByTestId("code").innerText(),
  );
  await button(page, "Delete household").click();
  await answer(page, "Delete household");
  await expect(button(page, "Create household")).toBeVisible();
  expect((await town.dump()).households).toEqual([]);
});

test("the account key signs in on another device, and deleting the account ends both", async ({
  town,
  owner,
  page,
  otherPage,
}) => {
  await owner.put();
  await town.open(page, owner);
  await tab(page, "Settings");
  await button(page, "Show account key").click();
  const key = await page.getByTestId("code").innerText();

  await town.visit(otherPage);
  await button(otherPage, "Sign in").click();
  await button(otherPage, "Cancel").click();
  await button(otherPage, "I have an account key").click();
  async function tryKey(typed) {
    await otherPage.getByLabel("Account key").fill(typed);
    await button(otherPage, "Continue").click();
  }
  await tryKey("0".repeat(32));
  await expect(otherPage.getByRole("alert")).toContainText("No account has this key");
  await tryKey(key);
  await expect(chips(otherPage, /Today|Tomorrow/)).toHaveText(["Burnable"]);
  expect((await town.dump()).users).toHaveLength(1);

  await button(page, "Delete account").click();
  await expect(page.getByRole("dialog")).toContainText(
    "and so is “Home” with all its garbage types",
  );
  await answer(page, "Delete");
  await expect(button(page, "Sign in")).toBeVisible();
  await resume(otherPage);
  await expect(text(otherPage, "The account has been deleted")).toBeVisible();
});
