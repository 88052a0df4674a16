import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

const require = createRequire(import.meta.url);

const FILES = {
  400: require.resolve("@fontsource/roboto/files/roboto-latin-400-normal.woff2"),
  500: require.resolve("@fontsource/roboto/files/roboto-latin-500-normal.woff2"),
  700: require.resolve("@fontsource/roboto/files/roboto-latin-700-normal.woff2"),
};

/** Gives the page Android's typeface. A bare Linux machine falls back to a much wider one. */
export async function loadPhoneFont(page) {
  for (const [weight, file] of Object.entries(FILES)) {
    await page.evaluate(
      async (font) => {
        const face = new FontFace("Roboto", Uint8Array.from(font.bytes), { weight: font.weight });
        document.fonts.add(await face.load());
      },
      { weight, bytes: [...readFileSync(file)] },
    );
  }
}
