import { singleLine } from "@garbage/recurrence";
import * as z from "zod";

import { tidyCode } from "./code";

export const NAME_LIMITS = { householdName: 30, displayName: 30 } as const;

export const householdNameSchema = singleLine(NAME_LIMITS.householdName);

export const displayNameSchema = singleLine(NAME_LIMITS.displayName);

/** 128 random bits as 32 hex digits. */
export const accountKeySchema = z
  .string()
  .overwrite((text) => tidyCode(text).toLowerCase())
  .regex(/^[0-9a-f]{32}$/, "invalid");
