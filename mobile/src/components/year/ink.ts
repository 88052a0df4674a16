/** WCAG's relative luminance of "#RRGGBB". */
function luminanceOf(color: string): number {
  const channel = (at: number): number => {
    const value = Number.parseInt(color.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

/** Where black and white have the same contrast, which is 4.58. */
const MIDDLE = 0.179;

/** Black or white, whichever is easier to read on the colour. */
export const inkOn = (color: string): string =>
  luminanceOf(color) > MIDDLE ? "#000000" : "#FFFFFF";
