let wanted = '/';

/** Remembers the screen that a link asked for while nobody was signed in. */
export function keepWantedPath(path: string): void {
  wanted = path;
}

export function takeWantedPath(): string {
  const path = wanted;
  wanted = '/';
  return path;
}
