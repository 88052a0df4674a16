import { PDF_LIMITS } from "@garbage/leaflet";
import { type FieldError, LIMITS, fieldErrorsOf } from "@garbage/recurrence";
import type { ZodError } from "zod";

const MESSAGES = {
  unauthenticated: "The bearer token is missing, wrong or revoked",
  account_deleted: "The account of this token has been deleted",
  unknown_key: "No account has this key. Send a displayName to create one",
  not_member: "You are not a member of this household",
  not_owner: "Only the household's owner can do this",
  not_found: "There is nothing at this address",
  already_in_household: "Leave your household before creating or joining another",
  household_limit: "This server takes no more households. Join one with an invite code",
  owner_cannot_leave: "Make another member the owner, or delete the household, first",
  not_confirmed: "This would also delete a household that the request does not name",
  invite_used: "Someone has already joined with this code",
  invalid: "The request is not valid",
  code_not_valid: "Code not valid",
  type_limit: `A household may have at most ${LIMITS.typesPerHousehold} garbage types`,
  pdf_too_large: `The PDF is larger than ${PDF_LIMITS.bytes} bytes`,
  pdf_too_many_pages: `The PDF has more than ${PDF_LIMITS.pages} pages`,
  pdf_damaged: "The body is not a PDF, or the PDF is damaged",
  pdf_locked: "The PDF opens only with a password",
  pdf_too_complex: "The PDF needs more memory than it is given",
  pdf_too_slow: "The PDF takes too long to read",
  pdf_cancelled: "The request was closed, or the same member sent another PDF",
  pdf_busy: "The server is reading other PDFs. Wait and try again",
  rate_limited: "Too many requests. Wait and try again",
} as const;

export type ServiceErrorCode = keyof typeof MESSAGES;

type Details = { message?: string; fields?: FieldError[]; retryAfterSeconds?: number };

/** A request that a service refuses. The API layer gives each code its HTTP status. */
export class ServiceError extends Error {
  constructor(
    readonly code: ServiceErrorCode,
    readonly details: Details = {},
  ) {
    super(details.message ?? MESSAGES[code]);
  }
}

export function invalidRequest(error: ZodError): ServiceError {
  const fields = fieldErrorsOf(error).slice(0, 20);
  const causes = fields.map(({ path, code }) => `${path || "body"}: ${code}`);
  return new ServiceError("invalid", { message: `Not valid (${causes.join(", ")})`, fields });
}
