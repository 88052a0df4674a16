import createClient, { type Client } from "openapi-fetch";

import type { paths } from "./schema";

export const API_PATH = "/api/v1";

export const NOT_MODIFIED = 304;

const SLOW_MS = 3000;
const TIMEOUT_MS = 12_000;

/** The backend refused the request. Any other kind of error means "try again later". */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`Refused with ${status} ${code}`);
  }
}

export function isApiError(error: unknown, code?: string): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

/** A refusal that waiting will not change, unlike a 408 or a 429. */
export function isLasting(error: unknown): error is ApiError {
  return isApiError(error) && error.status !== 408 && error.status !== 429;
}

export type Call<T> = (
  api: Client<paths>,
) => Promise<{ data?: T; error?: unknown; response: Response }>;

export type Reachability = "answered" | "slow" | "unreachable";

export type Connection = {
  serverUrl: string;
  fetch: (request: Request) => Promise<Response>;
  now: () => number;
  /** "slow" after 3 seconds of silence. An answer that comes later than that is not reported. */
  onReachable: (outcome: Reachability) => void;
  /** The server's clock minus the device's, give or take `margin`, in milliseconds. */
  onClockOffset: (offset: number, margin: number) => void;
};

/**
 * Only a reply with an error code is an `ApiError`. Any other may be a gateway's or a Wi-Fi sign-in
 * page's.
 */
function errorIn(status: number, body: unknown): Error {
  const code = (body as { code?: unknown } | null | undefined)?.code;
  return status < 500 && typeof code === "string"
    ? new ApiError(status, code)
    : new Error(`The backend did not answer (${status})`);
}

function clientOf(
  connection: Connection,
  token: string | undefined,
  signal: AbortSignal,
): Client<paths> {
  return createClient<paths>({
    baseUrl: connection.serverUrl + API_PATH,
    fetch: connection.fetch,
    signal,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
}

function dataOf<T>({ data, error, response }: Awaited<ReturnType<Call<T>>>): T {
  if (!response.ok && response.status !== NOT_MODIFIED) throw errorIn(response.status, error);
  return data as T;
}

/**
 * Calls the backend, and reports whether it was reachable and what its clock says. A call with a
 * `signal`, such as an upload, may take minutes, so it has no time limit and reports neither.
 */
export async function request<T>(
  connection: Connection,
  token: string | undefined,
  call: Call<T>,
  signal?: AbortSignal,
): Promise<T> {
  if (signal) return dataOf(await call(clientOf(connection, token, signal)));

  const abort = new AbortController();
  let isSlow = false;
  function report(outcome: Reachability): void {
    isSlow = isSlow || outcome === "slow";
    if (outcome !== "answered" || !isSlow) connection.onReachable(outcome);
  }
  const timers = [
    setTimeout(() => report("slow"), SLOW_MS),
    setTimeout(() => abort.abort(), TIMEOUT_MS),
  ];
  try {
    const sentAt = connection.now();
    const reply = await call(clientOf(connection, token, abort.signal));
    const roundTrip = connection.now() - sentAt;
    const serverTime = Number(reply.response.headers.get("server-time"));
    // A round trip outside this range means that the clock was set, or the app slept, meanwhile.
    if (serverTime && roundTrip >= 0 && roundTrip < TIMEOUT_MS) {
      connection.onClockOffset(Math.round(serverTime - sentAt - roundTrip / 2), roundTrip / 2);
    }
    const data = dataOf(reply);
    report("answered");
    return data;
  } catch (error) {
    report(isApiError(error) ? "answered" : "unreachable");
    throw error;
  } finally {
    timers.forEach(clearTimeout);
  }
}
