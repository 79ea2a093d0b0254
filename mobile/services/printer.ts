import { printAsync } from 'expo-print';

/** Opens the system's print sheet, which can also save a PDF. */
export function print(html: string): void {
  // On iOS, closing the sheet without printing is reported as a failure.
  printAsync({ html: `<!doctype html><meta charset="utf-8">${html}` }).catch(() => undefined);
}

/** Phones have no print command of their own to take over. */
export function offerForPrinting(_html: () => string): (() => void) | undefined {
  return undefined;
}
