import { memo, startTransition, useEffect, useState, type ReactElement } from 'react';
import { SECOND } from '@fivefold/core/durations';
import { groupTasks } from '@fivefold/core/planner';
import EmptyState from '../../components/EmptyState';
import { listGroup } from '../../components/GroupedList';
import ListScreen from '../../components/ListScreen';
import { SECTION_LOOKS } from '../../config/looks';
import { useDeferredList } from '../../hooks/useDeferredList';
import { useStudent } from '../../stores/context';
import { editTask } from '../../stores/editor';
import { useTasks, type Task } from '../../stores/planning';
import { useToday } from '../../stores/time';
import TaskRow from './TaskRow';

const SETTLING_TIME = 1.5 * SECOND;

const TaskList = memo(function TaskList({ tasks }: { tasks: Task[] }): ReactElement {
  const groups = groupTasks(tasks, useStudent().clock, useToday()).map(({ title, items }) =>
    listGroup({
      title,
      items,
      pill: String(items.length),
      Row: TaskRow,
      preview: title === 'Today' || title === 'Later' ? undefined : 10,
    }),
  );
  const dueToday = groups.find(({ title }) => title === 'Today')?.items.length;

  return (
    <ListScreen
      section="Planner"
      eyebrow={`${dueToday || 'Nothing'} due today`}

      columns={[groups.slice(0, 2), groups.slice(2)]}
      add={{ label: 'Add task', onPress: editTask }}
      empty={
        <EmptyState
          look={SECTION_LOOKS.Planner}
          title="A clear page"
          detail="Add the first thing on your mind, and let the Planner remember it for you."
        />
      }
    />
  );
});

export default function PlannerScreen(): ReactElement {
  const tasks = useTasks();
  // A ticked task shows its tick where it is before it moves. Adding and deleting show at once.
  const [settled, settle] = useState(tasks);
  if (settled.length !== tasks.length) settle(tasks);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => settle(tasks)), SETTLING_TIME);
    return () => clearTimeout(timer);
  }, [tasks]);

  return <TaskList tasks={useDeferredList(settled)} />;
}
