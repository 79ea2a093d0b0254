/** One plain address: no spaces, control characters or marks that would start a second one. */
export const EMAIL_PATTERN = /^\s*[^\s\0-\x1f@,;:<>()[\]\\"]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+\s*$/;

/** Rosters, providers and students spell one address in different letter cases. */
export function normaliseEmail(email: string): string {
  return email.trim().toLowerCase().replaceAll('’', "'");
}
