import { afterEach, expect, test, vi } from "vitest";

import { request } from "./request";

afterEach(() => vi.useRealTimers());

test("a call with its own signal may take minutes, and says nothing about the line", async () => {
  vi.useFakeTimers();
  const connection = {
    serverUrl: "http://backend.test",
    now: Date.now,
    onReachable: vi.fn(),
    onClockOffset: vi.fn(),
    async fetch({ signal }) {
      await vi.advanceTimersByTimeAsync(120_000);
      signal.throwIfAborted();
      return Response.json({ status: "ok" });
    },
  };
  const { signal } = new AbortController();
  expect(await request(connection, undefined, (api) => api.GET("/health"), signal)).toEqual({
    status: "ok",
  });
  expect(connection.onReachable).not.toHaveBeenCalled();
  await expect(request(connection, undefined, (api) => api.GET("/health"))).rejects.toThrow(
    "aborted",
  );
});
