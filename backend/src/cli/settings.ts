import { homedir } from "node:os";
import { join, resolve } from "node:path";

import * as z from "zod";

import { OperatorError } from "./operator-error";

const wholeNumber = (max: number, error: string): z.ZodType<number, string> =>
  z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));

const settingsSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(65_535, "a port number from 0 to 65535").default(8787),
  DATA_DIR: z
    .string()
    .default(join(homedir(), ".garbage-collection-schedule"))
    .transform((folder) => resolve(folder)),
  VOICE_SKILL_SECRET: z
    .string()
    .regex(/^[!-~]+$/, "ASCII text without spaces")
    .optional(),
  TRUSTED_PROXIES: wholeNumber(
    10,
    "the number of proxies in front of the server, from 0 to 10",
  ).default(0),
  MAX_HOUSEHOLDS: wholeNumber(Number.MAX_SAFE_INTEGER, "a whole number, such as 1").optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["debug", "info", "error", "silent"], "debug, info, error or silent"))
    .default("info"),
});

export type Settings = z.output<typeof settingsSchema>;

/** An empty variable counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.keys(settingsSchema.shape).map((name) => [
    name,
    env[name]?.trim() || undefined,
  ]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  const advice = error.issues.map(({ path, message }) => `Set ${path.join()} to ${message}.`);
  throw new OperatorError(`A setting is not valid. ${advice.join(" ")}`);
}
