// Draws the app's icon, splash mark and notification icon into mobile/assets, and the home
// screen icons of the web app into mobile/public.
import { chromium } from "@playwright/test";

import { PALETTES } from "../mobile/src/components/ui/palettes";
import { findChromium } from "./chromium";

const { accent, canvas, types } = PALETTES.light;

// A tied garbage bag that carries four of the calendar's dots, on a 100-unit square.
const BAG = `
  <path d="M50 31C68 36 80 53 80 68C80 80 72 86 60 86H40C28 86 20 80 20 68C20 53 32 36 50 31Z"/>
  <path d="M49 28C39 28 32 22 33 14C42 13 49 19 49 28Z"/><path d="M51 28C61 28 68 22 67 14C58 13 51 19 51 28Z"/>`;
const dots = (fills: readonly (string | undefined)[]): string => `
  <circle cx="41" cy="55" r="6.5" fill="${fills[0]}"/>
  <circle cx="59" cy="55" r="6.5" fill="${fills[1]}"/>
  <circle cx="41" cy="71" r="6.5" fill="${fills[2]}"/>
  <circle cx="59" cy="71" r="6.5" fill="${fills[3]}"/>`;

const COLORED = `<g fill="${canvas}">${BAG}</g>${dots(types)}`;
const MONO = `<mask id="m"><g fill="#fff">${BAG}</g>${dots(Array(4).fill("#000"))}</mask><rect width="100" height="100" fill="#fff" mask="url(#m)"/>`;

const ICONS = [
  { file: "assets/icon", size: 1024, art: COLORED, margin: 4, ground: accent },
  // Android may crop an adaptive icon to the middle two thirds.
  { file: "assets/mark", size: 1024, art: COLORED, margin: 28 },
  { file: "assets/mark-mono", size: 1024, art: MONO, margin: 28 },
  { file: "assets/notification", size: 96, art: MONO, margin: -10 },
  { file: "public/apple-touch-icon", size: 180, art: COLORED, margin: 4, ground: accent },
  { file: "public/icon-192", size: 192, art: COLORED, margin: 4, ground: accent },
  // A launcher may crop this one to a circle of 80%.
  { file: "public/icon-512", size: 512, art: COLORED, margin: 12, ground: accent },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { file, size, art, margin, ground = "none" } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const box = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(" ");
  await page.setContent(
    `<body style="margin:0"><svg viewBox="${box}" style="display:block;background:${ground}">${art}</svg>`,
  );
  await page.screenshot({ path: `mobile/${file}.png`, omitBackground: ground === "none" });
}
await browser.close();
