// A PDF holds text that nobody sees: white on white, clipped, or left under a correction.
import { heightOf, middleX, middleY, overlapX, overlapY, widthOf } from "../box";
import { type Picture, isBlank } from "../picture";
import type { Character } from "./characters";

const SQUARE = 32;

const covers = (later: Character, earlier: Character): boolean =>
  later.size < 3 * earlier.size &&
  overlapX(later.ink, earlier.ink) > 0.4 * widthOf(earlier.ink) &&
  overlapY(later.ink, earlier.ink) > 0.4 * heightOf(earlier.ink) &&
  // A ring around a day, or a stroke between two, hides no number.
  (later.text === earlier.text || /[\p{L}\d]/u.test(later.text));

/** Of characters in one place, the last drawn is kept. Bold and outlined text is drawn several times. */
export function visibleOf(characters: Character[], picture: Picture): Character[] {
  const bySquare = new Map<number, Character[]>();
  const squareAt = (x: number, y: number): number =>
    Math.floor(y / SQUARE) * picture.width + Math.floor(x / SQUARE);
  const visible: Character[] = [];
  for (const character of characters.toReversed()) {
    if (isBlank(picture, character.ink)) continue;
    const x = middleX(character);
    const y = middleY(character);
    const isCovered = [-SQUARE / 2, SQUARE / 2].some((down, _, steps) =>
      steps.some((across) =>
        bySquare.get(squareAt(x + across, y + down))?.some((later) => covers(later, character)),
      ),
    );
    if (isCovered) continue;
    const square = bySquare.get(squareAt(x, y)) ?? [];
    bySquare.set(squareAt(x, y), square);
    square.push(character);
    visible.push(character);
  }
  return visible.reverse();
}
