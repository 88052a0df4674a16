// Many calendars mark a type with a colour or a drawing, which no text shows. If days that read alike
// do not look alike, the text is not the whole calendar.
import { groupBy } from "../../lists";
import { type Box, heightOf, widthOf } from "../box";
import { type Picture, pixelsIn } from "../picture";

/** The share of a cell's inside that each of 512 colours covers. `bare` leaves out where text is. */
export type Look = { bare: Float32Array; all: Float32Array };

/** A colour's three octal digits are its red, green and blue. Printers' black is not quite 0. */
const BLACKS = [0o000, 0o111];

export function lookOf(picture: Picture, ink: Uint8Array, cell: Box): Look {
  const margin = 0.12 * Math.min(widthOf(cell), heightOf(cell)) + 2;
  const { left, top, right, bottom } = pixelsIn(picture, {
    left: cell.left + margin,
    top: cell.top + margin,
    right: cell.right - margin,
    bottom: cell.bottom - margin,
  });
  const level = (pixel: number, part: number): number =>
    Math.round((picture.data[pixel * 4 + part] ?? 0) / 36.5);
  const look = { bare: new Float32Array(8 ** 3), all: new Float32Array(8 ** 3) };
  const share = 1 / ((right - left) * (bottom - top));
  for (let y = top; y < bottom; y++) {
    for (let pixel = y * picture.width + left; pixel < y * picture.width + right; pixel++) {
      const colour = level(pixel, 0) * 64 + level(pixel, 1) * 8 + level(pixel, 2);
      if (!ink[pixel]) look.bare[colour] = (look.bare[colour] ?? 0) + share;
      // Black letters must not pass for a black drawing.
      if (!ink[pixel] || !BLACKS.includes(colour))
        look.all[colour] = (look.all[colour] ?? 0) + share;
    }
  }
  return look;
}

const hasColourBeyond = (look: Look, other: Look): boolean =>
  look.bare.some((share, colour) => share > 0.025 && share > 8 * (other.all[colour] ?? 0));

/** Of one month's days, those with a colour that half of the days with the same text lack. */
export function oddLooking<Day extends { look: Look; texts: string[] }>(days: Day[]): Day[] {
  return [...groupBy(days, ({ texts }) => texts.join()).values()].flatMap((alike) =>
    alike.filter(({ look }) => {
      const plainer = alike.filter((other) => hasColourBeyond(look, other.look));
      return plainer.length > 0 && plainer.length >= (alike.length - 1) / 2;
    }),
  );
}
