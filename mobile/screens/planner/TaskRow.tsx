import { memo, type ReactElement } from 'react';
import { relativeDay } from '@fivefold/core/dateWords';
import { DIMENSION_NAMES } from '@fivefold/core/dimensions';
import { groupOfTask } from '@fivefold/core/planner';
import { capitalised } from '@fivefold/core/text';
import Box from '../../components/Box';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import Tappable from '../../components/Tappable';
import TickBox from '../../components/TickBox';
import { DIMENSION_LOOKS } from '../../config/looks';
import { useStudent } from '../../stores/context';
import { editTask } from '../../stores/editor';
import { saveTask, useLatest, type Task } from '../../stores/planning';
import { useToday } from '../../stores/time';
import { useRefusal } from '../../stores/useRecords';

interface TaskRowProps {
  item: Task;
}

export default memo(function TaskRow({ item }: TaskRowProps): ReactElement {
  const { records, clock } = useStudent();
  const today = useToday();
  const task = useLatest('tasks', item);
  const refusal = useRefusal('tasks', task.id);
  const { title, dueAt, dimension, done } = task;

  const group = groupOfTask(task, clock, today);
  const day = dueAt ? relativeDay(clock.dayOf(dueAt), today) : 'no date';
  const when = group === 'Overdue' || group === 'Today' ? `Due ${day}` : capitalised(day);

  return (
    <Box className="flex-row items-center">
      <Tappable
        role="checkbox"
        aria-label={title}
        aria-checked={done}
        onPress={() => void saveTask(records, { ...task, done: !done })}
        className="-ml-2 mr-1 size-11 items-center justify-center rounded-xl">
        <TickBox ticked={done} />
      </Tappable>
      <Box className="flex-1">
        <ListRow
          title={title}
          struckOut={done}
          detail={refusal ? `Not sent: ${refusal}` : when}
          detailHue={refusal || group === 'Overdue' ? 'red' : undefined}
          trailing={
            dimension && (
              <Pill label={DIMENSION_NAMES[dimension]} hue={DIMENSION_LOOKS[dimension].hue} />
            )
          }
          onPress={() => editTask(task)}
        />
      </Box>
    </Box>
  );
});
