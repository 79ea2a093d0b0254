import type { ScalePoint } from '@fivefold/core/limits';

export const AGREEMENT: Record<ScalePoint, string> = {
  1: 'Strongly disagree',
  2: 'Disagree',
  3: 'In between',
  4: 'Agree',
  5: 'Strongly agree',
};
