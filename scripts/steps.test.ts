import { afterEach, expect, test, vi } from "vitest";

import { runStages } from "./steps";

afterEach(() => void vi.restoreAllMocks());

const runner = (name, report, code = 0) => ({
  name,
  command: `echo output of ${name}; echo '${JSON.stringify(report)}'`,
  report: (file) => ({ args: `> "${file}"; exit ${code}` }),
});

async function printed(...stages) {
  const log = vi.spyOn(console, "log").mockImplementation(() => {});
  const passed = await runStages(...stages);
  const text = log.mock.calls.join("\n").replace(/(, )?\d+ s/g, "");
  return { passed, lines: text.split("\n").filter(Boolean) };
}

test("passing steps print one line each, and the last line adds up their tests", async () => {
  const lint = { name: "Lint", command: "echo noise" };
  const unit = runner("Unit", { numPassedTests: 40, numFailedTests: 0 });
  const browser = runner("Browser", { stats: { expected: 7, unexpected: 0 } });
  expect(await printed([[lint, unit]], [[browser]])).toEqual({
    passed: true,
    lines: [
      "ok      Lint ()",
      "ok      Unit (40 tests)",
      "ok      Browser (7 tests)",
      "48 passed, 0 failed",
    ],
  });
});

test("a failing step prints its output, and the steps after it are named as not run", async () => {
  const unit = runner("Unit", { numPassedTests: 38, numFailedTests: 2 }, 1);
  expect(await printed([[unit]], [[{ name: "Browser", command: "true" }]])).toEqual({
    passed: false,
    lines: ["output of Unit", "FAILED  Unit (40 tests)", "not run Browser", "38 passed, 2 failed"],
  });
});

test("a runner that fails with no failed test still counts as a failure", async () => {
  const { lines } = await printed([[runner("Unit", { numPassedTests: 5, numFailedTests: 0 }, 1)]]);
  expect(lines.at(-1)).toBe("5 passed, 1 failed");
});
