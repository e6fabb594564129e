import { createHmac } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { Database } from "../database/database";
import { Refusal, tooManyRequests } from "../http/refusal";
import { Settings } from "./settings";

export interface RateLimit {
  name: string;
  uses: number;
  perSec: number;
}

export type RateLimitUse = [limit: RateLimit, subject: string];

/** Counts in PostgreSQL, so that a limit holds across instances and restarts. */
@Injectable()
export class RateLimits {
  private readonly limiters = new Map<string, RateLimiterPostgres>();

  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
  ) {}

  /** Counts one use by `subject` (an id or an address), and refuses with 429 past the limit. */
  async spend(limit: RateLimit, subject: string): Promise<void> {
    try {
      await this.limiterFor(limit).consume(this.keyOf(subject));
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      throw tooManyRequests(Math.ceil(outcome.msBeforeNext / 1000));
    }
  }

  /** Counts every use, or none if one of the limits refuses. */
  async spendAllOrNone(uses: RateLimitUse[]): Promise<void> {
    for (const [index, use] of uses.entries()) {
      try {
        await this.spend(...use);
      } catch (error) {
        // The limit that refused has counted its use too. In an outage a refund would fail as well.
        if (error instanceof Refusal) await this.refundAll(uses.slice(0, index + 1));
        throw error;
      }
    }
  }

  /** Takes back uses that turned out not to count, such as a try with the right code. */
  async refundAll(uses: RateLimitUse[]): Promise<void> {
    for (const [limit, subject] of uses) await this.limiterFor(limit).reward(this.keyOf(subject));
  }

  // Hashed, so that the table holds no e-mail or IP address.
  private keyOf(subject: string): string {
    return createHmac("sha256", this.settings.tokenSecret).update(subject).digest("base64url");
  }

  private limiterFor({ name, uses, perSec }: RateLimit): RateLimiterPostgres {
    const limiter =
      this.limiters.get(name) ??
      new RateLimiterPostgres({
        storeClient: this.database.pool,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
        keyPrefix: name,
        points: uses,
        duration: perSec,
      });
    this.limiters.set(name, limiter);
    return limiter;
  }
}
