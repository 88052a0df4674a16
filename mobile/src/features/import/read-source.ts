import type { District, LeafletContext, Problem, ProblemCode } from "@garbage/leaflet";

import type { LeafletPackage } from "@/lib/leaflet/load-leaflet";
import type { FileBytes } from "@/lib/platform/pick-file-bytes";

export type Reading =
  | { districts: District[] }
  | { refusal: ProblemCode | "nothing_found" | "too_many_types" };

/** Up to here the user can choose among them. More are several districts read as one. */
export const MOST_TYPES = 100;
/** Enough to tell a PDF or a picture by. */
const HEAD_BYTES = 2000;
const WITH_ADVICE: ProblemCode[] = ["pdf", "picture", "workbook"];

/** A line that states no schedule, so that nothing is missing without it. */
export const isAside = ({ code }: Problem): boolean => code === "other_text" || code === "notice";

const hasContent = ({ types, breaks, problems }: District): boolean =>
  types.length + breaks.length > 0 || !problems.every(isAside);

export async function readSource(
  source: string | FileBytes,
  { readLeaflet, LEAFLET_LIMITS, REFUSAL_CODES }: LeafletPackage,
  context: LeafletContext,
): Promise<Reading> {
  const isText = typeof source === "string";
  const isTooLarge = !isText && source.size > LEAFLET_LIMITS.bytes;
  const input = isText ? source : await source.read(isTooLarge ? HEAD_BYTES : source.size);
  const { districts } = readLeaflet(input, context);
  const refusal = REFUSAL_CODES.find((code) => code === districts[0]?.problems[0]?.code);
  // Of a large photograph, its kind is the more useful thing to be told.
  if (isTooLarge) return { refusal: WITH_ADVICE.find((code) => code === refusal) ?? "too_large" };
  if (refusal) return { refusal };
  // The districts of one input have like types, and each is worked out only when it is asked for.
  if ((districts[0]?.types.length ?? 0) > MOST_TYPES) return { refusal: "too_many_types" };
  return districts.some(hasContent) ? { districts } : { refusal: "nothing_found" };
}
