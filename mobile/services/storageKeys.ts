// The 1 is the format's version. A release that changes a stored shape must migrate these keys.
const ROOT = 'fivefold/1';

export const SESSION_KEY = `${ROOT}/session`;
export const ALL_CACHES = `${ROOT}/cache/`;

export const cachePrefix = (accountId: string): string => `${ALL_CACHES}${accountId}/`;
export const outboxPrefix = (accountId: string): string => `${ROOT}/outbox/${accountId}/`;
