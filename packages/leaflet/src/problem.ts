import type { Problem, ProblemCode } from "./leaflet";
import { shorten } from "./names";

/** A piece of the input, and the line that it starts on. */
export type Source = { line: number; text: string };

const QUOTED_LENGTH = 300;

export function problemAt({ line, text }: Source, code: ProblemCode): Problem {
  return { line, text: shorten(text.trim(), QUOTED_LENGTH), code };
}
