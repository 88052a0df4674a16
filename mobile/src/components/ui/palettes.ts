import { TYPE_COLORS } from "@garbage/recurrence";

const light = {
  scheme: "light" as "light" | "dark",
  canvas: "#F8F6F1",
  surface: "#FFFFFF",
  well: "#EFECE5",
  line: "#DFDAD0",
  outline: "#8C867B",
  ink: "#24221E",
  muted: "#655F57",
  accent: "#17594F",
  onAccent: "#FFFFFF",
  accentWash: "#DDEDE7",
  switchOn: "#2C8474",
  switchThumb: "#FFFFFF",
  error: "#AE2A1C",
  errorWash: "#FBE7E2",
  cautionWash: "#FAF0D2",
  holiday: "#AE2A1C",
  holidayWash: "#FBE7E2",
  saturday: "#1F57AE",
  scrim: "#1514128C",
  /** How TYPE_COLORS are drawn, in their order. */
  types: TYPE_COLORS as readonly string[],
  /** The type colours as thin lines, where the pale ones would vanish. */
  typeLines: [
    "#C82100",
    "#1238B0",
    "#3F9B70",
    "#A78900",
    "#A65D95",
    "#1D94D3",
    "#CE7700",
    "#3A3A3A",
  ],
};

export type Palette = typeof light;

const DARK_TYPES = [
  "#DC3030",
  "#3691FF",
  "#50A57F",
  "#FFE64D",
  "#B7609C",
  "#7EE0FF",
  "#F57C00",
  "#E2DDD6",
];

const dark: Palette = {
  scheme: "dark",
  canvas: "#151412",
  surface: "#201E1B",
  well: "#2D2B27",
  line: "#3A3731",
  outline: "#847E73",
  ink: "#F1EEE8",
  muted: "#B0AAA0",
  accent: "#7FD1BE",
  onAccent: "#0B2420",
  accentWash: "#1B3630",
  switchOn: "#3FA08C",
  switchThumb: "#FFFFFF",
  error: "#FF9F92",
  errorWash: "#38201C",
  cautionWash: "#37301A",
  holiday: "#FF9F92",
  holidayWash: "#38201C",
  saturday: "#8FB8FF",
  scrim: "#000000B3",
  types: DARK_TYPES,
  typeLines: DARK_TYPES,
};

export const PALETTES = { light, dark };

export const presetOf = (color: string): number =>
  TYPE_COLORS.findIndex((preset) => preset === color);

/** A stored colour as the theme draws a thin line in it. */
export function lineOf(color: string, palette: Palette): string {
  return palette.typeLines[presetOf(color)] ?? color;
}

/** WCAG's relative luminance of "#RRGGBB". */
function luminanceOf(paint: string): number {
  function channel(at: number): number {
    const value = Number.parseInt(paint.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

const LEAST_CONTRAST = { text: 4.5, picture: 3 };

/** The ink for a background: white if that has the contrast WCAG asks for, and otherwise black. */
export function inkOn(paint: string, what: keyof typeof LEAST_CONTRAST = "text"): string {
  const withWhite = 1.05 / (luminanceOf(paint) + 0.05);
  return withWhite >= LEAST_CONTRAST[what] ? "#FFFFFF" : "#000000";
}
