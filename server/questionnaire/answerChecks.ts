import { Refusal } from '@fivefold/core/refusals';
import type { Answers } from '@fivefold/core/shapes/questionnaire';
import { STATEMENTS } from '../programme/statements';

const ITEM_IDS = new Set(STATEMENTS.map(({ id }) => id));

export function requireKnownItems(answers: Answers): void {
  const unknown = Object.keys(answers).find((id) => !ITEM_IDS.has(id));
  if (unknown !== undefined) {
    throw new Refusal('invalid', `There is no statement "${unknown.slice(0, 64)}"`);
  }
}

export function requireEveryItem(answers: Answers): void {
  const missing = [...ITEM_IDS].filter((id) => !(id in answers));
  if (missing.length > 0) {
    throw new Refusal('invalid', `These statements have no answer: ${missing.join(', ')}`);
  }
}
