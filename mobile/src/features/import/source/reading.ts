// The result of reading a text, a file or photos.
import type { District, Problem, ProblemCode } from "@garbage/leaflet";

import type { Messages } from "@/lib/messages/en";
import type { Picture } from "@/lib/platform/pictures";

import { type Pages, pagesOf } from "../pages/pages";

export type Reading = {
  /** In a PDF, a problem's `line` is its page. In a web page it means nothing to the user. */
  form: "text" | "webPage" | "pdf" | "photo";
  districts: District[];
  pages?: Pages;
};

export type Refusal = { refusal: ProblemCode | keyof Messages["leaflet"]["refusals"] };

/** A line that states no schedule, so that nothing is missing without it. */
export const isAside = ({ code }: Problem): boolean => code === "other_text" || code === "notice";

export const NOTHING_READ: District = {
  name: "",
  types: [],
  breaks: [],
  problems: [],
  isWholeYear: false,
  listed: [],
  silentOnHolidays: [],
  isLittleUnderstood: true,
};

/** Photos are only shown. */
export function readingOfPhotos(photos: Picture[]): Reading | Refusal {
  if (photos.some(({ width }) => width === 0)) return { refusal: "picture_not_shown" };
  return { form: "photo", districts: [NOTHING_READ], pages: pagesOf(photos) };
}
