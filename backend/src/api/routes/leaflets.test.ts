import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { once } from "node:events";
import { request } from "node:http";

import { PDF_LIMITS } from "@garbage/leaflet";
import decodeJpeg from "@jsquash/jpeg/decode";
import { expect, onTestFinished, test } from "vitest";

import { drawCalendar } from "../../../../packages/leaflet/test/pdf/draw-calendar";
import { sampleYear } from "../../../../packages/leaflet/test/pdf/sample-year";
import { Paper, writePdf } from "../../../../packages/leaflet/test/pdf/write-pdf";
import { backendForTest } from "../../../test/setup";

/** A few kilobytes that paint the whole page `times` times. */
function repainted(times) {
  const paper = new Paper();
  paper.commands.push("0 0 m 842 1 l 841 1190 l 1 1189 l f\n".repeat(times));
  return writePdf([paper]);
}

const ENDLESS = repainted(200_000);

async function setUp(options = {}) {
  const backend = await backendForTest(options);
  const urlOf = ({ householdId }) => `${backend.url}/api/v1/households/${householdId}/leaflets`;
  const headersOf = ({ token }) => ({ authorization: `Bearer ${token}` });
  async function post(member, body, signal?) {
    const response = await fetch(urlOf(member), {
      method: "POST",
      headers: headersOf(member),
      body,
      signal,
      duplex: "half",
    });
    return { status: response.status, ...(await response.json()) };
  }
  /** Sends the start of a file, and no more. */
  function stall(member) {
    const upload = request(urlOf(member), { method: "POST", headers: headersOf(member) });
    upload.on("error", () => {}).write("%PDF-");
    onTestFinished(() => void upload.destroy());
    return upload;
  }
  return { backend, owner: await backend.newOwner(), post, stall };
}

/** The next process that the backend starts. */
const nextProcess = () =>
  new Promise((resolve) => {
    const listener = ({ process }) => resolve(process);
    subscribe("child_process", listener);
    onTestFinished(() => void unsubscribe("child_process", listener));
  });

test("a member gets the leaflet and a picture of each page, and nothing is stored", async () => {
  const { backend, owner, post } = await setUp();
  const member = await backend.newMember(owner);
  const before = await backend.dump();
  const redPage = new Paper(1200, 600).fill(0, 0, 1200, 600, "1 0 0");
  const { leaflet, pages } = await post(member, writePdf([...drawCalendar(sampleYear()), redPage]));

  expect(leaflet.districts[0].types.map(({ name }) => name).sort()).toEqual(
    Object.keys(sampleYear()).sort(),
  );
  expect(pages).toHaveLength(2);
  const { width, height, data } = await decodeJpeg(await (await fetch(pages[1].uri)).arrayBuffer());
  expect(pages[1]).toMatchObject({ width, height });
  expect(width).toBeGreaterThan(2800);
  expect([...data.slice(0, 3)].map((part) => Math.round(part / 255))).toEqual([1, 0, 0]);
  expect(await backend.dump()).toEqual(before);
});

test.each([
  ["a web page", "pdf_damaged", {}, () => "<!doctype html>"],
  ["a locked file", "pdf_locked", {}, () => writePdf([new Paper()], { isLocked: true })],
  ["an endless file", "pdf_too_slow", { timeMs: 500 }, () => ENDLESS],
  [
    "a file that fills WebAssembly's memory",
    "pdf_too_complex",
    { wasmMegabytes: 48 },
    () => repainted(500_000),
  ],
  [
    "a file that fills the heap",
    "pdf_too_complex",
    { heapMegabytes: 4 },
    () => writePdf([new Paper()]),
  ],
  [
    "a file whose pictures are too large",
    "pdf_too_complex",
    { replyMegabytes: 1 / 1024 },
    () => writePdf([new Paper()]),
  ],
])("%s is refused as %s", async (_file, code, pdfLimits, file) => {
  const { owner, post } = await setUp({ pdfLimits });
  expect(await post(owner, file())).toMatchObject({ status: 422, code });
});

test("a file past the size limit is refused, whether or not it declares its length", async () => {
  const { owner, post } = await setUp();
  const tooLarge = Buffer.alloc(PDF_LIMITS.bytes + 1);
  expect(await post(owner, tooLarge.subarray(1))).toMatchObject({ code: "pdf_damaged" });
  for (const body of [tooLarge, new Blob([tooLarge, tooLarge]).stream()]) {
    expect(await post(owner, body)).toMatchObject({ status: 413, code: "pdf_too_large" });
  }
  expect((await owner.call("GET", "/me")).status).toBe(200);
});

test("an endless file holds up nobody else, and stops when its request is cancelled", async () => {
  const { backend, owner, post } = await setUp();
  const cancel = new AbortController();
  const started = nextProcess();
  const reply = post(owner, ENDLESS, cancel.signal).catch(({ name }) => name);
  const reader = await started;

  expect(await post(await backend.newOwner(), writePdf([new Paper()]))).toMatchObject({
    leaflet: { districts: [{ types: [], problems: [{ code: "calendar_not_read" }] }] },
    pages: [{ uri: expect.stringMatching(/^data:image\/jpeg;base64,/) }],
  });
  const ended = once(reader, "exit");
  cancel.abort();
  expect(await reply).toBe("AbortError");
  await expect(ended).rejects.toMatchObject({ name: "AbortError" });
  await expect.poll(() => reader.signalCode, { timeout: 20_000 }).toBe("SIGTERM");
});

test("a member's next file stops their last", async () => {
  const { owner, post } = await setUp();
  const started = nextProcess();
  const first = post(owner, ENDLESS);
  const reader = await started;
  expect(await post(owner, "text")).toMatchObject({ code: "pdf_damaged" });
  expect(await first).toMatchObject({ status: 409, code: "pdf_cancelled" });
  expect(reader.killed).toBe(true);
});

test("past the files that it holds at once, the server is busy until one ends", async () => {
  const { backend, owner, post, stall } = await setUp({
    pdfLimits: { heldAtOnce: 1 },
    rates: { pdfs: { count: 1e6, seconds: 60 } },
  });
  const upload = stall(await backend.newOwner());
  await expect
    .poll(() => post(owner, "text"), { timeout: 20_000 })
    .toMatchObject({ status: 429, code: "pdf_busy" });
  upload.destroy();
  await expect
    .poll(() => post(owner, "text"), { timeout: 20_000 })
    .toMatchObject({ code: "pdf_damaged" });
});

test("each member has a rate of their own", async () => {
  const { backend, owner, post } = await setUp({ rates: { pdfs: { count: 1, seconds: 60 } } });
  await post(owner, "text");
  expect(await post(owner, "text")).toMatchObject({ status: 429, code: "rate_limited" });
  expect(await post(await backend.newMember(owner), "text")).toMatchObject({ code: "pdf_damaged" });
});
