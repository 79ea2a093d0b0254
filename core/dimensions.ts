/** The programme's order, which also settles ties. */
export const DIMENSIONS = ['V', 'E', 'S', 'P', 'A'] as const;

export type Dimension = (typeof DIMENSIONS)[number];
export type PerDimension<T> = Record<Dimension, T>;

export const DIMENSION_NAMES: PerDimension<string> = {
  V: 'Vision',
  E: 'Effort',
  S: 'Systems',
  P: 'Practice',
  A: 'Attitude',
};

export function perDimension<T>(valueFor: (dimension: Dimension) => T): PerDimension<T> {
  return Object.fromEntries(DIMENSIONS.map((d) => [d, valueFor(d)])) as PerDimension<T>;
}
