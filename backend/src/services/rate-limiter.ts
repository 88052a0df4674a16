import { RateLimiterMemory, RateLimiterRes } from "rate-limiter-flexible";

import { ServiceError } from "./service-error";

export type Rate = { count: number; seconds: number };

/** A number of tries per key and period. Past it, callers get a `rate_limited` refusal. */
export class RateLimiter {
  private readonly limiter: RateLimiterMemory;

  constructor({ count, seconds }: Rate) {
    this.limiter = new RateLimiterMemory({ points: count, duration: seconds });
  }

  async consume(key: string): Promise<void> {
    try {
      await this.limiter.consume(key);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new ServiceError("rate_limited", {
        retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
      });
    }
  }

  /**
   * Counts only wrong guesses. Each guess is counted first and refunded if it was right, so that
   * parallel guesses cannot pass the limit.
   */
  async guess<T>(key: string, attempt: () => Promise<T>): Promise<T> {
    await this.consume(key);
    let wrong = false;
    try {
      return await attempt();
    } catch (error) {
      wrong = error instanceof ServiceError && error.code === "code_not_valid";
      throw error;
    } finally {
      if (!wrong) await this.limiter.reward(key);
    }
  }
}
