// A page's characters as PDFium reports them, and where each lands in the page's picture.
import { type Box, heightOf, least, middleX, middleY, widthOf } from "../box";
import type { Text } from "../text";
import type { Pdfium } from "./pdfium";

/** Its own box is its em square, as wide as it advances. `ink` is what it covers. */
export type Character = Text & { ink: Box };

/** How a page is drawn. `turns` are quarter turns clockwise, on top of the page's own rotation. */
export type View = { width: number; height: number; turns: number };

type Point = { x: number; y: number };
type Projection = (x: number, y: number) => Point;

/** Scanners lay recognised text over the picture in this mode. It is too often wrong to be read. */
const INVISIBLE_MODE = 3;

function projectionOf(pdf: Pdfium, page: number, { width, height, turns }: View): Projection {
  // PDFium answers in whole pixels, so it is asked about a far larger picture.
  const ZOOM = 100;
  const STEP = 1000;
  function ask(pageX: number, pageY: number): Point {
    const [x = 0, y = 0] = pdf.numbersFrom("i32", 2, (to) =>
      pdf.FPDF_PageToDevice(
        page,
        0,
        0,
        width * ZOOM,
        height * ZOOM,
        turns,
        pageX,
        pageY,
        to,
        to + 4,
      ),
    );
    return { x: x / ZOOM, y: y / ZOOM };
  }
  const origin = ask(0, 0);
  const across = ask(STEP, 0);
  const up = ask(0, STEP);
  return (x, y) => ({
    x: origin.x + (x * (across.x - origin.x) + y * (up.x - origin.x)) / STEP,
    y: origin.y + (x * (across.y - origin.y) + y * (up.y - origin.y)) / STEP,
  });
}

const boxBetween = (a: Point, b: Point): Box => ({
  left: Math.min(a.x, b.x),
  top: Math.min(a.y, b.y),
  right: Math.max(a.x, b.x),
  bottom: Math.max(a.y, b.y),
});

/** The quarter turns that would set a character upright, and the pixels in a unit of its font size. */
function postureOf(pdf: Pdfium, text: number, index: number, project: Projection) {
  const [a = 1, b = 0, c = 0, d = 1] = pdf.numbersFrom("float", 4, (to) =>
    pdf.FPDFText_GetMatrix(text, index, to),
  );
  const origin = project(0, 0);
  const along = project(a, b);
  const up = project(c, d);
  const angle = Math.atan2(along.y - origin.y, along.x - origin.x);
  return {
    turns: (4 - Math.round(angle / (Math.PI / 2))) % 4,
    scale: Math.hypot(up.x - origin.x, up.y - origin.y),
  };
}

/** The quarter turns that set most of a page's text upright. */
export function turnsOf(pdf: Pdfium, page: number, text: number, unturned: View): number {
  const project = projectionOf(pdf, page, unturned);
  const count = pdf.FPDFText_CountChars(text);
  const votes: number[] = [];
  for (let index = 0; index < count; index += Math.ceil(count / 499)) {
    if (!pdf.FPDFText_IsGenerated(text, index))
      votes.push(postureOf(pdf, text, index, project).turns);
  }
  return least([0, 1, 2, 3], (turns) => -votes.filter((vote) => vote === turns).length) ?? 0;
}

/** Full-width digits and letters become plain ones. A sign that names no character becomes U+FFFD. */
function letterOf(code: number): string {
  const letter = code > 0x10ffff ? "\0" : String.fromCodePoint(code);
  if (/\s/.test(letter)) return " ";
  if (/\p{C}/u.test(letter)) return "\uFFFD";
  return /[０-９Ａ-Ｚａ-ｚ\u2F00-\u2FD5\uFE10-\uFE48]/.test(letter)
    ? letter.normalize("NFKC")
    : letter;
}

/** In the order in which the file has them, without spaces. */
export function charactersOf(pdf: Pdfium, page: number, text: number, view: View): Character[] {
  const project = projectionOf(pdf, page, view);
  const characters: Character[] = [];
  const count = pdf.FPDFText_CountChars(text);
  for (let index = 0; index < count; index++) {
    const letter = letterOf(pdf.FPDFText_GetUnicode(text, index) >>> 0);
    if (letter === " ") continue;
    const object = pdf.FPDFText_GetTextObject(text, index);
    if (pdf.FPDFTextObj_GetTextRenderMode(object) === INVISIBLE_MODE) continue;

    const [left = 0, right = 0, bottom = 0, top = 0] = pdf.numbersFrom("double", 4, (to) =>
      pdf.FPDFText_GetCharBox(text, index, to, to + 8, to + 16, to + 24),
    );
    const ink = boxBetween(project(left, top), project(right, bottom));
    const [x0 = 0, y0 = 0, x1 = 0, y1 = 0] = pdf.numbersFrom("float", 4, (to) =>
      pdf.FPDFText_GetLooseCharBox(text, index, to),
    );
    const advance = boxBetween(project(x0, y0), project(x1, y1));
    const [x = 0, y = 0] = pdf.numbersFrom("double", 2, (to) =>
      pdf.FPDFText_GetCharOrigin(text, index, to, to + 8),
    );
    const { turns, scale } = postureOf(pdf, text, index, project);

    // A font that is made of drawings may state any size, so the ink has the last word.
    const inkSize = Math.max(heightOf(ink), widthOf(ink));
    const stated = Math.abs(pdf.FPDFText_GetFontSize(text, index)) * scale;
    const size = stated > heightOf(ink) / 1.5 && stated < inkSize * 12 ? stated : inkSize;
    const centreY = turns === 0 ? project(x, y).y - 0.38 * size : middleY(ink);
    characters.push({
      // PDFium reports a hyphen at the end of a line as a control character.
      text: letter === "\uFFFD" && pdf.FPDFText_IsHyphen(text, index) === 1 ? "-" : letter,
      left: turns === 0 ? advance.left : middleX(ink) - size / 2,
      right: turns === 0 ? advance.right : middleX(ink) + size / 2,
      top: centreY - size / 2,
      bottom: centreY + size / 2,
      size,
      ink,
    });
  }
  return characters;
}
