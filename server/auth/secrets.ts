import { hash, randomBytes } from 'node:crypto';
import { normaliseEmail } from '@fivefold/core/email';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** How tokens, codes and addresses are stored, where only a match is ever needed. */
export function digest(secret: string): string {
  return hash('sha256', secret, 'hex');
}

export function emailDigest(email: string): string {
  return digest(normaliseEmail(email));
}
