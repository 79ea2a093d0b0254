import { useEffect, useMemo } from 'react';
import { cyclesAround } from '@fivefold/core/cycles';
import type { ScalePoint } from '@fivefold/core/limits';
import { isRefusal } from '@fivefold/core/refusals';
import type { Answers, Cycle, QuestionItem, Report } from '@fivefold/core/shapes/questionnaire';
import { ascending } from '@fivefold/core/sorting';
import { itemRowId } from '../services/sync/tables';
import { useStudent } from './context';
import type { Student } from './signedInSession';
import { useTimely } from './time';
import { editsOf, useRows, useTable } from './useRecords';

const SECONDS_PER_STATEMENT = 10;

/** A student's part in one cycle. */
export interface Sitting {
  cycle: Cycle;
  items: QuestionItem[];
  answers: Answers;
  answered: number;
  report: Report | undefined;
}

export interface QuestionnaireState {
  open: Sitting | null;
  /** While no cycle is open: the last one, if it closed on answers that were never submitted. */
  unsent: Sitting | null;
  next: Cycle | null;
}

export function useQuestionnaire(): QuestionnaireState {
  const cycles = useRows('cycles');
  const unordered = useRows('items');
  const reports = useRows('reports');
  const answerRows = useTable('answers');
  const { cycle: openCycle, previous, next } = useTimely((now) => cyclesAround(cycles, now));

  return useMemo(() => {
    const cycle = openCycle ?? previous;
    if (!cycle) return { open: null, unsent: null, next };

    const items = ascending(unordered, ({ order }) => order);
    const given = items.flatMap(({ id }) => answerRows.get(itemRowId(cycle.id, id)) ?? []);
    const sitting: Sitting = {
      cycle,
      items,
      answers: Object.fromEntries(given.map(({ itemId, value }) => [itemId, value])),
      answered: given.length,
      report: reports.find(({ cycleId }) => cycleId === cycle.id),
    };
    if (openCycle) return { open: sitting, unsent: null, next };
    return { open: null, unsent: given.length > 0 && !sitting.report ? sitting : null, next };
  }, [openCycle, previous, next, unordered, reports, answerRows]);
}

/** Answers that were refused as late count again if their cycle is extended, and go once another opens. */
export function useLateAnswers({ id, closesAt }: Cycle): void {
  const { records } = useStudent();
  useEffect(() => {
    const inThisCycle = editsOf('answers', id);
    records.resendRefused(inThisCycle);
    void records.discard(
      (edit) => edit.table === 'answers' && Boolean(edit.refusal) && !inThisCycle(edit),
    );
  }, [records, id, closesAt]);
}

/** The index of the first statement with no answer, or -1. */
export function firstUnanswered({ items, answers }: Sitting): number {
  return items.findIndex(({ id }) => !answers[id]);
}

export function minutesToFinish({ items, answered }: Sitting): number {
  return Math.ceil(((items.length - answered) * SECONDS_PER_STATEMENT) / 60);
}

export function giveAnswer(
  { records }: Student,
  cycleId: string,
  itemId: string,
  value: ScalePoint,
): Promise<void> {
  return records.edit('answers', { id: itemRowId(cycleId, itemId), cycleId, itemId, value });
}

/** Never queues. Resolves once the device holds the cycle's Report. */
export async function submitAnswers(
  { api, records }: Student,
  cycleId: string,
  answers: Answers,
): Promise<void> {
  const reports = await api.submit({ cycleId, answers }).then(
    (report) => [report],
    (error: unknown) => {
      if (isRefusal(error, 'already_submitted')) return api.reports();
      if (isRefusal(error, 'cycle_closed')) void records.sync();
      throw error;
    },
  );
  await records.accept({ reports });
  await records.discard(editsOf('answers', cycleId));
}
