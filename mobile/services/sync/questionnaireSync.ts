import { Refusal } from '@fivefold/core/refusals';
import type { QuestionnaireResponse } from '@fivefold/core/shapes/questionnaire';
import { itemRowId, type Feed, type Rows, type Writer } from './tables';

function answerRows({ cycleId, answers, answeredAt }: QuestionnaireResponse): Rows['answers'][] {
  return Object.entries(answeredAt).flatMap(([itemId, updatedAt]) => {
    const value = answers[itemId];
    return value ? [{ id: itemRowId(cycleId, itemId), cycleId, itemId, value, updatedAt }] : [];
  });
}

export const questionnaireFeed: Feed = async (api) => {
  const cycles = await api.cycles();
  // The latest cycle to have opened holds the draft. Before any has, fetch the statements early.
  const cycle = cycles.findLast(({ state }) => state !== 'scheduled') ?? cycles[0];
  const draft = cycle && (await api.draft(cycle.id));
  return {
    cycles,
    items: draft?.items ?? [],
    answers: draft?.response ? answerRows(draft.response) : [],
  };
};

export const reportsFeed: Feed = async (api) => ({ reports: await api.reports() });

export const answersWriter: Writer<'answers'> = {
  batchOf: ({ cycleId }) => cycleId,
  async send(api, rows) {
    const response = await api.saveDraft({
      cycleId: rows[0].cycleId,
      answers: Object.fromEntries(rows.map((row) => [row.itemId, row.value])),
      answeredAt: Object.fromEntries(rows.map((row) => [row.itemId, row.updatedAt])),
    });
    const answers = answerRows(response);
    if (response.state === 'submitted') return { answers, reports: await api.reports() };

    // The server passes over answers made after closing time. As refusals they stay on the
    // device, and count again if the school extends the cycle.
    const passedOver = ({ itemId, value, updatedAt }: Rows['answers']): boolean =>
      response.answers[itemId] !== value && (response.answeredAt[itemId] ?? '') < updatedAt;
    if (rows.length > 1 && rows.some(passedOver)) throw new Refusal('cycle_closed');
    return { answers };
  },
};
