import * as z from "zod";

import { type IsoDate, isIsoDate } from "../iso-date";
import { LIMITS } from "./limits";

export const isInRange = (date: IsoDate): boolean =>
  date >= LIMITS.earliestAnchor && date <= LIMITS.latestAnchor;

/** Takes full-width digits and outer spaces, as a Japanese keyboard gives them. */
export const dateText = z
  .string()
  .overwrite((text) => text.normalize("NFKC").trim())
  .min(1, "required");

export const dateSchema = dateText
  .refine(isIsoDate, "invalid_date")
  .refine(isInRange, "out_of_range")
  .meta({ format: "date" });
