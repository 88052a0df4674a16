// The sizes of Today's chips, and the order in which a crowded day tries them.

export type ChipSize = {
  name: { fontSize: number; lineHeight: number };
  /** The text size of the kind and the time. Null leaves them out. */
  detail: "strong" | "small" | "tiny" | null;
  mark: number;
  padding: [vertical: number, horizontal: number];
  /** Between chips. */
  gap: number;
  /** Chips that show a note take a row each. The others stand side by side. */
  hasNote: boolean;
};

const font = (fontSize: number): ChipSize["name"] => ({
  fontSize,
  lineHeight: Math.round(fontSize * 1.3),
});

export const ROW: ChipSize = {
  name: font(17),
  detail: "small",
  mark: 26,
  padding: [10, 14],
  gap: 8,
  hasNote: true,
};
const LARGE: ChipSize = { ...ROW, name: font(24), detail: "strong", mark: 44, padding: [18, 14] };
const MEDIUM: ChipSize = { ...ROW, name: font(19), mark: 32 };
const SMALL: ChipSize = { ...ROW, name: font(16), mark: 22, padding: [7, 10], hasNote: false };
const TIGHT: ChipSize = {
  ...SMALL,
  name: font(13),
  detail: "tiny",
  mark: 16,
  padding: [3, 6],
  gap: 4,
};
const BARE: ChipSize = { ...TIGHT, detail: null };

export type DaySizes = [today: ChipSize, tomorrow: ChipSize];

const TODAY_LEADS: DaySizes[] = [
  [LARGE, ROW],
  [MEDIUM, ROW],
  [MEDIUM, SMALL],
  [SMALL, SMALL],
  [SMALL, TIGHT],
  [TIGHT, TIGHT],
  [BARE, BARE],
];

const TOMORROW_LEADS: DaySizes[] = [
  [SMALL, LARGE],
  [SMALL, MEDIUM],
  [TIGHT, MEDIUM],
  [TIGHT, SMALL],
  [BARE, SMALL],
  [BARE, TIGHT],
  [BARE, BARE],
];

/** More large chips than this would crowd the screen. */
const MOST_LARGE = 3;

/** The sizes to try, largest first. `count` is the number of types on the emphasised day. */
export function sizesToTry(todayLeads: boolean, count: number, isNarrow: boolean): DaySizes[] {
  const sizes = todayLeads ? TODAY_LEADS : TOMORROW_LEADS;
  return isNarrow || count > MOST_LARGE ? sizes.filter((pair) => !pair.includes(LARGE)) : sizes;
}
