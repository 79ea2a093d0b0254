let wanted: string | undefined;

/** Remembers the screen that the app was opened at while nobody was signed in. */
export function keepWantedPath(path: string): void {
  wanted ??= path;
}

/** Gives that path to the first student who gets in. Anyone after them starts at the Hub. */
export function takeWantedPath(): string | undefined {
  const path = wanted;
  wanted = '/';
  return path;
}
