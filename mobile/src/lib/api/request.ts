import createClient, { type Client } from "openapi-fetch";

import type { paths } from "./schema";

export const API_PATH = "/api/v1";

const SLOW_MS = 3000;
const TIMEOUT_MS = 12_000;

/** The backend answered, and its answer is no. Any other error means "try again later". */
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

export type Connection = {
  serverUrl: string;
  fetch: (request: Request) => Promise<Response>;
  now: () => number;
  /** False after a failure or 3 seconds of silence, true with any answer from the backend. */
  onReachable: (reachable: boolean) => void;
  /** The server's clock minus the device's, in milliseconds. */
  onClockOffset: (offset: number) => void;
};

/** A gateway or a Wi-Fi sign-in page can answer in the backend's place, but not with its error codes. */
function errorIn(status: number, body: unknown): Error {
  const code = (body as { code?: unknown } | null | undefined)?.code;
  return status < 500 && typeof code === "string"
    ? new ApiError(status, code)
    : new Error(`The backend did not answer (${status})`);
}

export async function request<T>(
  connection: Connection,
  token: string | undefined,
  call: Call<T>,
): Promise<T> {
  const abort = new AbortController();
  const timers = [
    setTimeout(() => connection.onReachable(false), SLOW_MS),
    setTimeout(() => abort.abort(), TIMEOUT_MS),
  ];
  const api = createClient<paths>({
    baseUrl: connection.serverUrl + API_PATH,
    fetch: connection.fetch,
    signal: abort.signal,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
  try {
    const sentAt = connection.now();
    const { data, error, response } = await call(api);
    const roundTrip = connection.now() - sentAt;
    const serverTime = Number(response.headers.get("server-time"));
    if (serverTime && Math.abs(roundTrip) < SLOW_MS) {
      connection.onClockOffset(Math.round(serverTime - sentAt - roundTrip / 2));
    }
    if (!response.ok) throw errorIn(response.status, error);
    connection.onReachable(true);
    return data as T;
  } catch (error) {
    connection.onReachable(isApiError(error));
    throw error;
  } finally {
    timers.forEach(clearTimeout);
  }
}
