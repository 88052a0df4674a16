// Reads members' PDFs, each in a process of its own, so that no file can stall or crash the server.
import { type ExecFileException, execFile } from "node:child_process";
import { extname } from "node:path";
import { fileURLToPath } from "node:url";

import { PDF_REFUSAL_CODES } from "@garbage/leaflet";
import { type IsoDate, todayIn } from "@garbage/recurrence";
import Queue from "p-queue";
import * as z from "zod";

import { requireMember } from "./access";
import { type Context, inReadTransaction } from "./context";
import { readHousehold } from "./households";
import { ServiceError } from "./service-error";

const PROCESS_LIMITS = {
  /** The time limit for one file, not counting its wait in the queue. */
  timeMs: 30_000,
  /** WebAssembly's memory, where the file and its pages are. */
  wasmMegabytes: 512,
  heapMegabytes: 256,
  replyMegabytes: 64,
  readAtOnce: 2,
  /** Files that are being received, waiting or being read. A member has one at most. */
  heldAtOnce: 8,
};

export type PdfProcessLimits = typeof PROCESS_LIMITS;

export const pagePictureSchema = z
  .object({
    width: z.int(),
    height: z.int(),
    uri: z.string().meta({ description: "A JPEG, as a data: URI" }),
  })
  .meta({ id: "PagePicture" });

export type PagePicture = z.output<typeof pagePictureSchema>;

/** `receive` is called only once the sender is known to be a member and the queue has room. */
type Upload = { receive: (signal: AbortSignal) => Promise<Buffer>; signal: AbortSignal };

/** `{ leaflet, pages }` as JSON. It can be many megabytes, so the server passes it on unparsed. */
type Reply = Buffer<ArrayBuffer>;

/** The child's script lies beside this file, both in the source and in the bundled command. */
const SCRIPT = fileURLToPath(new URL(`pdf-process${extname(import.meta.url)}`, import.meta.url));

const WASM_PAGES_PER_MEGABYTE = 16;

function failureOf(error: ExecFileException): Error {
  if (error.code === "ERR_CHILD_PROCESS_STDIO_MAXBUFFER")
    return new ServiceError("pdf_too_complex");
  if (error.killed) return new ServiceError("pdf_too_slow");
  // Node aborts when its heap is full, and the system kills a process when it has no memory left.
  return error.signal ? new ServiceError("pdf_too_complex") : error;
}

function runProcess(
  limits: PdfProcessLimits,
  file: Buffer,
  today: IsoDate,
  signal: AbortSignal,
): Promise<Reply> {
  const args = [
    `--max-old-space-size=${limits.heapMegabytes}`,
    `--wasm-max-mem-pages=${limits.wasmMegabytes * WASM_PAGES_PER_MEGABYTE}`,
    ...(SCRIPT.endsWith(".ts") ? ["--import", "tsx"] : []),
    SCRIPT,
    today,
    String(limits.timeMs),
  ];
  const options = {
    signal,
    timeout: limits.timeMs,
    maxBuffer: limits.replyMegabytes * 1024 * 1024,
    encoding: "buffer",
    // Empty, because the server's own environment holds its secrets.
    env: {},
  } as const;
  return new Promise((resolve, reject) => {
    const child = execFile(process.execPath, args, options, (error, output) => {
      const refusal = PDF_REFUSAL_CODES.find((code) => output.equals(Buffer.from(code)));
      if (error) reject(failureOf(error));
      else if (refusal) reject(new ServiceError(refusal));
      else resolve(output);
    });
    // The pipe breaks only if the process ends, which is reported above.
    child.stdin?.on("error", () => {}).end(file);
  });
}

export class PdfReader {
  private readonly limits: PdfProcessLimits;
  private readonly queue: Queue;
  /** The file that each user has under way, by user id. */
  private readonly held = new Map<string, AbortController>();

  constructor(
    private readonly ctx: Context,
    limits: Partial<PdfProcessLimits> = {},
  ) {
    this.limits = { ...PROCESS_LIMITS, ...limits };
    this.queue = new Queue({ concurrency: this.limits.readAtOnce });
  }

  /** A member's newer file stops their older one, whose connection may have died unnoticed. */
  async read(userId: string, householdId: string, upload: Upload): Promise<Reply> {
    const today = await inReadTransaction(this.ctx, async (tx) => {
      await requireMember(tx, userId, householdId);
      const { timezone } = await readHousehold(tx, householdId);
      return todayIn(timezone, new Date(tx.now()));
    });

    const older = this.held.get(userId);
    if (!older && this.held.size >= this.limits.heldAtOnce)
      throw new ServiceError("pdf_busy", { retryAfterSeconds: 5 });
    older?.abort();
    const own = new AbortController();
    this.held.set(userId, own);
    const signal = AbortSignal.any([own.signal, upload.signal]);
    try {
      const file = await upload.receive(signal);
      if (!file.subarray(0, 1024).includes("%PDF-")) throw new ServiceError("pdf_damaged");
      return await this.queue.add(() => runProcess(this.limits, file, today, signal), { signal });
    } catch (error) {
      throw signal.aborted ? new ServiceError("pdf_cancelled") : error;
    } finally {
      if (this.held.get(userId) === own) this.held.delete(userId);
    }
  }
}
