// Questions about a page's pixels. They show what text cannot: ruled lines, colours and drawings.
import type { Box } from "./box";

/** Four bytes a pixel: red, green, blue and alpha. */
export type Picture = { width: number; height: number; data: Uint8Array };

/** The least difference in one of red, green and blue that a reader notices. */
const CONTRAST = 24;

/** Whether two pixels, counted row by row, differ to the eye. */
export function differ({ data }: Picture, pixel: number, other: number): boolean {
  for (let part = 0; part < 3; part++) {
    const difference = (data[pixel * 4 + part] ?? 0) - (data[other * 4 + part] ?? 0);
    if (difference > CONTRAST || difference < -CONTRAST) return true;
  }
  return false;
}

/** The whole pixels of the picture that the box touches. Its right and bottom are not among them. */
export const pixelsIn = ({ width, height }: Picture, box: Box): Box => ({
  left: Math.max(0, Math.floor(box.left)),
  top: Math.max(0, Math.floor(box.top)),
  right: Math.min(width, Math.ceil(box.right)),
  bottom: Math.min(height, Math.ceil(box.bottom)),
});

/** Whether the box is all of one colour, or outside the page. */
export function isBlank(picture: Picture, box: Box): boolean {
  // A hyphen or a full square fills its own box, so the pixel above is looked at too.
  const { left, top, right, bottom } = pixelsIn(picture, { ...box, top: box.top - 1 });
  const corner = top * picture.width + left;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++)
      if (differ(picture, corner, y * picture.width + x)) return false;
  }
  return true;
}
