import type { Rate } from "../services/rate-limiter";

/**
 * The limit of a JSON body. It must hold the largest valid edit of a type: all its rules, dates,
 * moves and text, and a stamp for each day that changed.
 */
export const MAX_BODY_BYTES = 256 * 1024;

export const RATES = {
  /** Per client address. */
  signIns: { count: 60, seconds: 60 },
  /** Per client address: public routes, and requests whose token is wrong. */
  anonymous: { count: 1200, seconds: 60 },
  /** Per user, or per assistant user on the voice routes. */
  signedIn: { count: 1200, seconds: 60 },
  /** Calendars written per user. Feed requests and file downloads are counted separately. */
  calendars: { count: 60, seconds: 600 },
  /** PDFs sent per user. */
  pdfs: { count: 20, seconds: 600 },
  /** Wrong invite codes per user. */
  inviteGuesses: { count: 10, seconds: 600 },
  /** Wrong link codes per assistant user. */
  linkGuesses: { count: 5, seconds: 600 },
  /** Wrong link codes of all assistant users together, since a code has only six digits. */
  allLinkGuesses: { count: 100, seconds: 600 },
} satisfies Record<string, Rate>;

export type Rates = typeof RATES;
