// Helpers that describe a route's JSON body and replies for OpenAPI.
import type { OpenAPIHono } from "@hono/zod-openapi";
import type { ZodType } from "zod";

import type { ApiEnv } from "./guards";
import { errorSchema } from "./schemas";

export const BASE_PATH = "/api/v1";

export type Api = OpenAPIHono<ApiEnv>;

type Json<T> = { content: { "application/json": { schema: T } } };
type Reply<T> = Json<T> & { description: string };

const json = <T extends ZodType>(schema: T): Json<T> => ({
  content: { "application/json": { schema } },
});

const refused = { ...json(errorSchema), description: "A refusal. `code` says why." };

/** `required` makes a missing body fail validation instead of skipping it. */
export function body<T extends ZodType>(schema: T): Json<T> & { required: true } {
  return { ...json(schema), required: true };
}

export function replies<T extends ZodType>(schema: T): { 200: Reply<T>; default: typeof refused } {
  return { 200: { ...json(schema), description: "Done" }, default: refused };
}

export const EMPTY_REPLY = { 204: { description: "Done" }, default: refused };
