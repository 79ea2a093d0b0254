import { create } from 'zustand';
import type { Task, Topic } from './planning';

/** The dialog that is open. It lives above the lists, so a row may scroll or move away beneath it. */
type Editing =
  | { kind: 'task'; task: Partial<Task> }
  | { kind: 'topic'; topic: Topic | undefined }
  | { kind: 'review'; topic: Topic };

export const useEditor = create<{ editing: Editing | null }>(() => ({ editing: null }));

const show = (editing: Editing | null): void => useEditor.setState({ editing });

/** A task with no id is a new one, and its fields are the form's starting values. */
export const editTask = (task: Partial<Task> = {}): void => show({ kind: 'task', task });
export const editTopic = (topic?: Topic): void => show({ kind: 'topic', topic });
export const reviewTopic = (topic: Topic): void => show({ kind: 'review', topic });
export const closeEditor = (): void => show(null);
