import { expect, onTestFinished, test, vi } from "vitest";

import { family } from "../../../test/family";
import { NETWORK } from "../../../test/phone";
import { clockErrorOf } from "../dates/wrong-clock";

const HOUR = 3_600_000;
const DAY = 86_400_000;

function watchOffline({ device }) {
  const changes = [];
  device.store.subscribe(
    (now, before) => now.offline !== before.offline && changes.push(now.offline),
  );
  return changes;
}

test.each([
  ["every reply is slow", () => true],
  ["every other reply is slow", (count) => count % 2 === 0],
  ["every other sync is slow", (count) => count % 4 < 2],
])("offline begins once and ends once when %s", async (_, isSlow) => {
  const { mine, owner } = await family();
  const account = await mine.device.call((api) => api.GET("/me"));
  const types = await owner.types();
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => vi.useRealTimers());
  const changes = watchOffline(mine);
  let count = 0;
  let hasRecovered = false;
  mine.network = async ({ url }) => {
    if (!hasRecovered && isSlow(count++)) vi.advanceTimersByTime(4000);
    return Response.json(url.endsWith("/me") ? account : types);
  };
  for (let round = 0; round < 5; round++) await mine.sync();
  expect(changes).toEqual([true]);
  hasRecovered = true;
  await mine.sync();
  await mine.sync();
  expect(changes).toEqual([true, false]);
});

test("a line that drops one of a sync's two requests stays offline, until one whole sync", async () => {
  const { mine, makeNews } = await family();
  await makeNews();
  const changes = watchOffline(mine);
  mine.network = (request) => (request.url.endsWith("/types") ? NETWORK.down() : fetch(request));
  for (let round = 0; round < 3; round++) await expect(mine.sync()).rejects.toThrow();
  expect(changes).toEqual([true]);
  await mine.reconnect();
  expect(changes).toEqual([true, false]);
});

test.each([DAY, -DAY])(
  "a clock that is %i ms out is known to be, until it is corrected offline",
  async (skew) => {
    const { mine, backend } = await family({ skew });
    mine.network = NETWORK.down;
    await mine.restart();
    backend.clock.now += HOUR;
    expect(clockErrorOf(mine.device.state, backend.clock.now + skew)).toBe(-skew);
    expect(clockErrorOf(mine.device.state, backend.clock.now)).toBe(0);
  },
);

test("a clock that is a few minutes out is left in peace", async () => {
  const { mine, backend } = await family({ skew: 240_000 });
  expect(clockErrorOf(mine.device.state, backend.clock.now + 240_000)).toBe(0);
});

test("a fast clock that is corrected offline dates edits rightly, and is not blamed again", async () => {
  const { mine, backend } = await family({ skew: DAY });
  mine.network = NETWORK.down;
  mine.device.connection.now = () => backend.clock.now;
  await expect(mine.sync()).rejects.toThrow();
  expect(mine.device.serverNow()).toBe(backend.clock.now);
  expect(clockErrorOf(mine.device.state, backend.clock.now + DAY)).toBe(0);
});

test("a corrected clock is noticed on a slow line too", async () => {
  const { mine, backend } = await family({ skew: -DAY });
  mine.device.connection.now = () => backend.clock.now;
  mine.network = (request) => {
    backend.clock.now += 5000;
    return fetch(request);
  };
  await mine.sync();
  expect(clockErrorOf(mine.device.state, backend.clock.now)).toBe(0);
});
