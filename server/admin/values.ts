/** Readers for what staff type or export. Each gives the clean value, or throws saying what is wrong. */
import { InvalidArgumentError } from 'commander';
import moment from 'moment-timezone';
import { EMAIL_PATTERN, normaliseEmail } from '@fivefold/core/email';
import { MAX_LENGTH } from '@fivefold/core/limits';
import { storableText } from '@fivefold/core/text';

const LAST_YEAR = 14;

type Reader<T = string> = (typed: string) => T;

function refuse(words: string): never {
  throw new InvalidArgumentError(words);
}

const quoted = (typed: string): string => JSON.stringify(typed.slice(0, 80));

function shaped(pattern: RegExp, what: string): Reader {
  return (typed) => {
    const value = typed.trim().toLowerCase();
    return pattern.test(value) ? value : refuse(`${quoted(typed)} is not ${what}.`);
  };
}

export function text(what: string, limit: number): Reader {
  return (typed) => {
    const value = storableText(typed).replace(/\r\n?/g, '\n').trim();
    if (!value) refuse(`The ${what} is missing.`);
    return value.length <= limit
      ? value
      : refuse(`The ${what} is longer than ${limit} characters.`);
  };
}

export function wholeNumber(most: number): Reader<number> {
  return (typed) =>
    /^\s*\d+\s*$/.test(typed) && Number(typed) <= most
      ? Number(typed)
      : refuse(`It must be a whole number, ${most} at most.`);
}

export const slug = shaped(
  /^[a-z0-9][a-z0-9_-]{0,59}$/,
  'a short name of letters, digits and hyphens',
);
export const uuid = shaped(
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
  'an id of the form xxxxxxxx-xxxx-xxxx-xxxx-xxxxxxxxxxxx',
);
export const domain = shaped(/^[a-z0-9-]+(\.[a-z0-9-]+)+$/, 'a domain such as school.example');

export function email(typed: string): string {
  const address = normaliseEmail(text('email address', MAX_LENGTH.email)(typed));
  return EMAIL_PATTERN.test(address)
    ? address
    : refuse(`${quoted(typed)} is not an email address.`);
}

function oneLine(typed: string): string {
  if (/#(N\/A|[A-Z/0]{3,7}[!?])/.test(typed)) refuse(`${quoted(typed)} holds a spreadsheet error.`);
  return typed.normalize('NFC').replace(/[\s\p{Cc}]+/gu, ' ');
}

export function name(typed: string): string {
  if (typed.includes('\ufffd'))
    refuse(`The name ${quoted(typed)} is garbled. Export it again as CSV UTF-8.`);
  return text('name', MAX_LENGTH.name)(oneLine(typed));
}

/** "7", "07", "Y7" and "year 7" are all Year 7. Other names stay as they are. */
export function yearGroup(typed: string): string {
  const value = text('year group', MAX_LENGTH.name)(oneLine(typed));
  const digits = /^(?:year|yr\.?|y)? ?(\d.*)$/i.exec(value.normalize('NFKC'))?.[1];
  const number = Number(digits?.replace(',', '.'));
  return Number.isInteger(number) && number <= LAST_YEAR ? `Year ${number}` : value;
}

export function timeZone(typed: string): string {
  return (
    moment.tz.zone(typed.trim())?.name ?? refuse('It must be a time zone such as Europe/London.')
  );
}

/** For an argument or option that takes several addresses. */
export function emails(typed: string, earlier: string[] = []): string[] {
  return [
    ...earlier,
    ...typed
      .split(/[,;]/)
      .filter((part) => part.trim())
      .map(email),
  ];
}
