import { randomUUID } from 'expo-crypto';
import type { Tombstone } from '@fivefold/core/shapes/planning';
import type { Rows, Stamped } from '../services/sync/tables';
import { derive } from './derive';
import type { Records } from './records';
import { showToast } from './toast';
import { tableIn, useRecords, useRow } from './useRecords';

export type Task = Exclude<Rows['tasks'], Tombstone>;
export type Topic = Exclude<Rows['topics'], Tombstone>;

/** A record's content, with the id left out when it is new. */
type Draft<Row> = Omit<Row, keyof Stamped> & { id?: string };

const isLive = <Row extends object>(row: Row): row is Exclude<Row, Tombstone> =>
  !('deleted' in row);

const liveTasks = derive(['tasks'], (tasks) => [...tasks.values()].filter(isLive));
const liveTopics = derive(['topics'], (topics) => [...topics.values()].filter(isLive));

export const useTasks = (): Task[] => useRecords(liveTasks);
export const useTopics = (): Topic[] => useRecords(liveTopics);

/** A record as it is now, for a row or dialog that was handed it a while ago. */
export function useLatest<Held extends Partial<Task> | Topic>(
  table: 'tasks' | 'topics',
  held: Held,
): Held {
  const latest = useRow(table, held.id ?? '');
  return latest && isLive(latest) ? (latest as Held) : held;
}

export function saveTask(records: Records, task: Draft<Task>): Promise<void> {
  return records.edit('tasks', { ...task, id: task.id ?? randomUUID() });
}

export function saveTopic(records: Records, topic: Draft<Topic>): Promise<void> {
  return records.edit('topics', { ...topic, id: topic.id ?? randomUUID() });
}

export function deleteWithUndo(records: Records, table: 'tasks' | 'topics', id: string): void {
  const row = tableIn(records.store.getState(), table).get(id);
  if (!row) return;
  void records.edit(table, { id, deleted: true });
  showToast(table === 'tasks' ? 'Task deleted' : 'Topic deleted', {
    label: 'Undo',
    onPress: () => void records.edit(table, row),
  });
}
