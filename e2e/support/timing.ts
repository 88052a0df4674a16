// What the browser's benchmarks share. They run on the real clock.
import { expect } from "./fixtures";
import { addTypes } from "./schedules";
import { button } from "./screens";

/** A device of its own, on the Today of a household that is given these types. */
export async function signedInPage(browser, backend, types, household = backend.newOwner()) {
  const owner = await household;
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

/** Runs in the page. Milliseconds from a click to the end of the first frame with `result` in view. */
async function clickToFrame(control, result) {
  // A message posted during a frame arrives once it is drawn, before any task that the click queues.
  const frameEnd = () =>
    new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => resolve(performance.now());
      port2.postMessage(null);
    });
  const isInView = () => {
    const box = document.querySelector(result)?.getBoundingClientRect();
    return box && box.left >= 0 && box.right <= innerWidth;
  };
  // Clicking at the start of a frame leaves no idle wait in the time.
  await new Promise(requestAnimationFrame);
  if (isInView()) throw new Error(`${result} was in view before the click`);
  const started = performance.now();
  const firstFrame = frameEnd();
  control.click();
  let ended = await firstFrame;
  while (!isInView()) ended = await new Promise(requestAnimationFrame).then(frameEnd);

  await new Promise((resolve) => setTimeout(resolve, 50));
  // Chromium can go without an idle period until something draws another frame.
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  return ended - started;
}

/**
 * Times a click in milliseconds: `frame` until the selector `result` shows, and `thread` as the CPU
 * time of the page's main thread until it is idle again, which includes work that was put off.
 */
export async function timeClick(locator, result: string) {
  const control = await locator.elementHandle();
  const session = await locator.page().context().newCDPSession(locator.page());
  await session.send("Performance.enable", { timeDomain: "threadTicks" });
  const busy = async () =>
    (await session.send("Performance.getMetrics")).metrics.find(
      ({ name }) => name === "TaskDuration",
    ).value;
  const before = await busy();
  const frame = await control.evaluate(clickToFrame, result);
  const thread = 1000 * ((await busy()) - before);
  await session.detach();
  return { frame, thread };
}
