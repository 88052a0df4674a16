// Chooses the colours of new garbage types.
import { type Kind, TYPE_COLORS, kindOf } from "@garbage/recurrence";

const [RED, BLUE, GREEN, YELLOW, PURPLE, SKY, ORANGE, GRAY] = TYPE_COLORS;

/** Each kind's usual colour, then its second choice. The commonest kinds come first. */
const USUAL = {
  burnable: [RED, ORANGE],
  nonBurnable: [BLUE, GRAY],
  plastic: [YELLOW, ORANGE],
  recyclables: [GREEN, SKY],
  pet: [SKY, YELLOW],
  glass: [GREEN, PURPLE],
  cans: [GRAY, SKY],
  paper: [ORANGE, PURPLE],
  hazardous: [PURPLE, GRAY],
  cardboard: [ORANGE, YELLOW],
  cloth: [PURPLE, SKY],
  metal: [GRAY, BLUE],
  bulky: [PURPLE, GRAY],
  food: [ORANGE, GREEN],
  garden: [GREEN, YELLOW],
  sprayCans: [PURPLE, ORANGE],
  appliances: [GRAY, BLUE],
  oil: [YELLOW, ORANGE],
} satisfies Record<Kind, [string, string]>;

const COMMONEST_FIRST = Object.keys(USUAL);

export const usualColorOf = (kind: Kind): string => USUAL[kind][0];

type Colored = { color: string };

/** The colour that the household uses least, preferring the usual ones of the name's kind. */
export function colorForNewType(name: string, others: readonly Colored[]): string {
  const kind = kindOf(name);
  const uses = (color: string): number => others.filter((type) => type.color === color).length;
  const preferred = [...(kind ? USUAL[kind] : []), ...TYPE_COLORS];
  return preferred.reduce((best, next) => (uses(next) < uses(best) ? next : best));
}

/** A colour for each name. The commonest kinds choose first, so burnable is red in any leaflet. */
export function colorsForNewTypes(
  names: readonly string[],
  others: readonly Colored[],
): Map<string, string> {
  const ranked = [...new Set(names)].map((name) => {
    const kind = kindOf(name);
    return { name, rank: kind ? COMMONEST_FIRST.indexOf(kind) : COMMONEST_FIRST.length };
  });
  const colored = [...others];
  const colors = new Map<string, string>();
  for (const { name } of ranked.sort((a, b) => a.rank - b.rank)) {
    const color = colorForNewType(name, colored);
    colored.push({ color });
    colors.set(name, color);
  }
  return colors;
}
