const UNSTORABLE = /[\0\ud800-\udfff]/gu;

/** Drops what PostgreSQL cannot hold and nobody can see: NUL, and half of a surrogate pair. */
export function storableText(text: string): string {
  return text.replace(UNSTORABLE, '');
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function plural(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** Keeps the words on one line. */
export function unbroken(words: string): string {
  return words.replaceAll(' ', '\u00a0');
}
