const wordsOf = (name: string): string[] => name.trim().split(/\s+/);

export function firstName(displayName: string): string {
  return wordsOf(displayName)[0] ?? displayName;
}

export function initials(displayName: string): string {
  const letters = wordsOf(displayName).map(([letter = '']) => letter.toUpperCase());
  return letters.filter((_, index) => index === 0 || index === letters.length - 1).join('');
}
