// What the browser's benchmarks share. They run on the real clock.
import { median } from "../../scripts/bench/report";
import { expect } from "./fixtures";
import { addTypes } from "./schedules";
import { button } from "./screens";

/** A device of its own, on the Today of a new household with these types. */
export async function signedInPage(browser, backend, types) {
  const owner = await backend.newOwner();
  await addTypes(
    owner,
    types.map((type, index) => ({ name: `Type ${index}`, ...type })),
  );
  const page = await (await browser.newContext()).newPage();
  await page.addInitScript((key) => localStorage.setItem("account-key", key), owner.key);
  await page.goto(backend.url);
  await button(page, "Sign in").click();
  await expect(page.getByRole("region", { name: "Tomorrow" })).toBeVisible();
  return page;
}

/** The pages take turns, so that noise hits all alike. Gives each page's median. */
export async function inTurns(pages, rounds, time) {
  const samples = pages.map(() => []);
  for (let round = 0; round < rounds; round++) {
    for (const [index, page] of pages.entries()) samples[index].push(await time(page, round));
  }
  return samples.map((times) => median(times.flat()));
}
