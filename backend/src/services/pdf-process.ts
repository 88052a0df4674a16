// A child process that reads one PDF and exits. `pdf-reader.ts` starts it, with limits on its time
// and memory. The file comes on standard input. Standard output gets the reply's JSON, or the code
// of a refusal.
import { buffer } from "node:stream/consumers";
import { Worker } from "node:worker_threads";

import { PDF_REFUSAL_CODES } from "@garbage/leaflet";
import { readPdf } from "@garbage/leaflet/pdf";
import encodeJpeg from "@jsquash/jpeg/encode";

import { HOLIDAY_DATES } from "./holidays";
import type { PagePicture } from "./pdf-reader";

const [today = "", timeLimitMs] = process.argv.slice(2);

// A watchdog, in case the server dies and cannot enforce the time limit. It needs a thread of its
// own, because reading the PDF blocks this one.
new Worker(`setTimeout(() => process.kill(process.pid, "SIGKILL"), ${2 * Number(timeLimitMs)})`, {
  eval: true,
  execArgv: [],
}).unref();

/** The encoder's slower passes save a tenth of the size, and take twice as long. */
const JPEG_OPTIONS = { quality: 75, baseline: true, progressive: false, optimize_coding: false };

const pages: PagePicture[] = [];
const file = await buffer(process.stdin);
const leaflet = await readPdf(file, { today, holidays: HOLIDAY_DATES }, async (picture) => {
  const jpeg = Buffer.from(await encodeJpeg(picture, JPEG_OPTIONS));
  const uri = `data:image/jpeg;base64,${jpeg.toString("base64")}`;
  pages.push({ width: picture.width, height: picture.height, uri });
});

const refusal = PDF_REFUSAL_CODES.find((code) => code === leaflet.districts[0]?.problems[0]?.code);
process.stdout.write(refusal ?? JSON.stringify({ leaflet, pages }));
