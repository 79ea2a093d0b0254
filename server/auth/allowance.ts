import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

/** A number of tries in a stretch of time, counted in PostgreSQL so that every copy agrees. */
interface Allowance {
  /** Uses one try. False when there was none left. */
  take(key: string): Promise<boolean>;
  restore(key: string): Promise<unknown>;
}

interface AllowanceRule {
  name: string;
  tries: number;
  minutes: number;
}

export function allowance(pool: pg.Pool, { name, tries, minutes }: AllowanceRule): Allowance {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: tries,
    duration: minutes * 60,
  });
  return {
    async take(key) {
      try {
        await limiter.consume(key);
        return true;
      } catch (reason) {
        if (reason instanceof RateLimiterRes) return false;
        throw reason;
      }
    },
    restore: (key) => limiter.delete(key),
  };
}
