import createClient, { type Client } from "openapi-fetch";

import type { paths } from "./schema";

export const API_PATH = "/api/v1";

const SLOW_MS = 3000;
const TIMEOUT_MS = 12_000;

/** The backend answered, and its answer is no. Any other error means "try again later". */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`Refused with ${status} ${code}`);
  }
}

export function isRefused(error: unknown, code?: string): error is Refused {
  return error instanceof Refused && (code === undefined || error.code === code);
}

/** A refusal that waiting will not change, unlike a 408 or a 429. */
export function isLasting(error: unknown): error is Refused {
  return isRefused(error) && error.status !== 408 && error.status !== 429;
}

export type Call<T> = (
  api: Client<paths>,
) => Promise<{ data?: T; error?: unknown; response: Response }>;

export type Link = {
  serverUrl: string;
  fetch: (request: Request) => Promise<Response>;
  now: () => number;
  /** False after a failure or 3 seconds of silence, true with any answer from the backend. */
  onReachable: (reachable: boolean) => void;
  /** The server's clock minus the device's, in milliseconds. */
  onClockOffset: (offset: number) => void;
};

/** A proxy or a Wi-Fi sign-in page can answer in the backend's place, but not in its JSON. */
function refusalIn(status: number, body: unknown): Refused {
  if (status >= 500 || typeof body !== "object" || body === null) {
    throw new Error(`The backend did not answer (${status})`);
  }
  return new Refused(status, "code" in body ? String(body.code) : "unknown");
}

export async function request<T>(link: Link, token: string | undefined, call: Call<T>): Promise<T> {
  const abort = new AbortController();
  const timers = [
    setTimeout(() => link.onReachable(false), SLOW_MS),
    setTimeout(() => abort.abort(), TIMEOUT_MS),
  ];
  const api = createClient<paths>({
    baseUrl: link.serverUrl + API_PATH,
    fetch: link.fetch,
    signal: abort.signal,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
  try {
    const sentAt = link.now();
    const { data, error, response } = await call(api);
    const roundTrip = link.now() - sentAt;
    const serverTime = Number(response.headers.get("server-time"));
    if (serverTime && Math.abs(roundTrip) < SLOW_MS) {
      link.onClockOffset(Math.round(serverTime - sentAt - roundTrip / 2));
    }
    if (!response.ok) throw refusalIn(response.status, error);
    link.onReachable(true);
    return data as T;
  } catch (error) {
    link.onReachable(isRefused(error));
    throw error;
  } finally {
    timers.forEach(clearTimeout);
  }
}
