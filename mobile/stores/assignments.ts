import { useMemo } from 'react';
import { badgeCount } from '@fivefold/core/badge';
import type { HomeworkSet, Mark } from '@fivefold/core/shapes/assignments';
import { ascending, groupBy } from '@fivefold/core/sorting';
import { SEEN_ROW } from '../services/sync/studySync';
import { itemRowId } from '../services/sync/tables';
import { derive } from './derive';
import type { Records } from './records';
import { useTimely } from './time';
import { tableIn, useRecords, useRow, useTable } from './useRecords';

export interface HomeworkEntry {
  id: string;
  set: HomeworkSet;
  /** Marked, or waiting to be. */
  answered: number;
  finished: boolean;
  waiting: number;
  correct: number;
  xp: number;
}

const homeworkEntries = derive(
  ['homework', 'homeworkMarks', 'homeworkAnswers'],
  (sets, marked, unsent) => {
    const unsentBySet = groupBy([...unsent.values()], ({ setId }) => setId);
    const entries = [...sets.values()].map((set): HomeworkEntry => {
      const progress = marked.get(set.id);
      const marks = progress?.marks ?? {};
      const waiting = unsentBySet.get(set.id)?.filter(({ itemId }) => !marks[itemId]).length ?? 0;
      const answered = Object.keys(marks).length + waiting;
      return {
        id: set.id,
        set,
        answered,
        waiting,
        finished: answered === set.items.length,
        correct: progress?.correctCount ?? 0,
        xp: progress?.xpEarned ?? 0,
      };
    });
    return ascending(entries, ({ set }) => set.dueAt ?? `undated ${set.assignedAt}`);
  },
);

/** By due date, with undated sets last. */
export const useHomework = (): HomeworkEntry[] => useRecords(homeworkEntries);

const badge = derive(
  ['homework', 'homeworkMarks', 'homeworkAnswers', 'comments', 'readMarks', 'assignmentsSeen'],
  (sets, marked, unsent, comments, readMarks, seen) => {
    const startedHere = new Set([...unsent.values()].map(({ setId }) => setId));
    return badgeCount({
      unreadComments: [...comments.keys()].filter((id) => !readMarks.has(id)).length,
      unstartedAssignedAt: [...sets.values()]
        .filter(({ id }) => !marked.has(id) && !startedHere.has(id))
        .map(({ assignedAt }) => assignedAt),
      seenAt: seen.get(SEEN_ROW)?.seenAt ?? null,
    });
  },
);

export const useBadge = (): number => useRecords(badge);

export interface HomeworkQuestion {
  id: string;
  prompt: string;
  /** What the student answered, marked or not. */
  given: string | undefined;
  mark: Mark | undefined;
}

export function useQuestions(set: HomeworkSet): HomeworkQuestion[] {
  const marks = useRow('homeworkMarks', set.id)?.marks;
  const unsent = useTable('homeworkAnswers');
  return set.items.map((item) => {
    const mark = marks?.[item.id];
    return { ...item, mark, given: mark?.given ?? unsent.get(itemRowId(set.id, item.id))?.text };
  });
}

export function answerQuestion(
  records: Records,
  setId: string,
  itemId: string,
  text: string,
): Promise<void> {
  return records.edit('homeworkAnswers', { id: itemRowId(setId, itemId), setId, itemId, text });
}

export async function markCommentRead(records: Records, id: string): Promise<void> {
  if (!tableIn(records.store.getState(), 'readMarks').has(id))
    await records.edit('readMarks', { id });
}

/** Records that these sets have been shown, which takes them off the badge. */
export async function markSeen(records: Records, shown: HomeworkEntry[]): Promise<void> {
  const seenAt = shown.reduce(
    (newest, { set }) => (set.assignedAt > newest ? set.assignedAt : newest),
    '',
  );
  const before = tableIn(records.store.getState(), 'assignmentsSeen').get(SEEN_ROW)?.seenAt ?? '';
  if (seenAt > before) await records.edit('assignmentsSeen', { id: SEEN_ROW, seenAt });
}

export function isOverdue({ set, finished }: HomeworkEntry, now: number): boolean {
  return !finished && set.dueAt !== null && Date.parse(set.dueAt) <= now;
}

/** The unfinished sets by due date, and how many at their front are overdue. */
export function useHomeworkToDo(): { toDo: HomeworkEntry[]; overdue: number } {
  const homework = useHomework();
  const toDo = useMemo(() => homework.filter(({ finished }) => !finished), [homework]);
  const overdue = useTimely((now) => toDo.filter((entry) => isOverdue(entry, now)).length);
  return { toDo, overdue };
}
