import type { ReactElement } from 'react';
import { byDueDate } from '@fivefold/core/planner';
import IconSquare from '../../components/IconSquare';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import SectionTitle from '../../components/SectionTitle';
import { useGo } from '../../navigation/useGo';
import { useStudent } from '../../stores/context';
import { editTask } from '../../stores/editor';
import { useTasks } from '../../stores/planning';
import { useToday } from '../../stores/time';
import TaskRow from '../planner/TaskRow';

const MOST_SHOWN = 5;

export default function TodayTasks(): ReactElement {
  const go = useGo();
  const { clock } = useStudent();
  const today = useToday();
  // What was ticked today stays where it is, so that a slip of the thumb can be undone.
  const due = useTasks().filter(
    ({ dueAt, done, updatedAt }) =>
      dueAt && clock.dayOf(dueAt) <= today && (!done || clock.dayOf(updatedAt) === today),
  );
  // Today's come last, and matter more than the long overdue.
  const shown = byDueDate(due).slice(-MOST_SHOWN);

  return (
    <>
      <SectionTitle title="Today" pill="Planner" onPress={() => go.to('Planner')} />
      <RowCard>
        {shown.map((task) => (
          <TaskRow key={task.id} item={task} />
        ))}
        {due.length > shown.length && (
          <ListRow
            title={`${due.length - shown.length} more in your Planner`}
            onPress={() => go.to('Planner')}
          />
        )}
        {due.length === 0 && (
          <ListRow
            leading={<IconSquare hue="blue" icon="plus" />}
            title="No tasks for today"
            detail="Add one"
            onPress={() => editTask({ dueAt: clock.middayOn(today) })}
          />
        )}
      </RowCard>
    </>
  );
}
