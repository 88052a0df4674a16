import type { Context, ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import type { Logger } from "pino";

import { describeOutage } from "../services/health";
import { ServiceError, type ServiceErrorCode } from "../services/service-error";
import { MAX_BODY_BYTES } from "./limits";

const STATUS: Record<ServiceErrorCode, ContentfulStatusCode> = {
  unauthenticated: 401,
  account_deleted: 401,
  unknown_key: 401,
  not_member: 403,
  not_owner: 403,
  not_found: 404,
  already_in_household: 409,
  household_limit: 409,
  owner_cannot_leave: 409,
  not_confirmed: 409,
  invite_used: 409,
  invalid: 422,
  code_not_valid: 422,
  type_limit: 422,
  pdf_too_large: 413,
  pdf_too_many_pages: 422,
  pdf_damaged: 422,
  pdf_locked: 422,
  pdf_too_complex: 422,
  pdf_too_slow: 422,
  pdf_cancelled: 409,
  pdf_busy: 429,
  rate_limited: 429,
};

/** The replies to a body that Hono refuses before a route sees it, by status. */
const UNREADABLE: Record<number, { code: string; message: string }> = {
  400: { code: "malformed_json", message: "The body is not valid JSON" },
  413: { code: "too_large", message: `The body is larger than ${MAX_BODY_BYTES} bytes` },
  415: { code: "not_json", message: "Send the body with Content-Type: application/json" },
};

export function errorReply(c: Context, { code, message, details }: ServiceError): Response {
  if (details.retryAfterSeconds) c.header("Retry-After", String(details.retryAfterSeconds));
  return c.json({ code, message, fields: details.fields }, STATUS[code]);
}

export function errorHandler(log: Logger): ErrorHandler {
  return (error, c) => {
    if (error instanceof ServiceError) return errorReply(c, error);
    if (error instanceof HTTPException && error.status in UNREADABLE) {
      return c.json(UNREADABLE[error.status], error.status);
    }
    log.error({ err: error }, "request failed");
    const outage = describeOutage(error);
    if (outage) return c.json({ code: "unavailable", message: `${outage}. Try again later` }, 503);
    return c.json({ code: "internal", message: "The server failed. Try again" }, 500);
  };
}
