import type { ReactElement } from 'react';
import { relativeDay } from '@fivefold/core/dateWords';
import { plural, unbroken } from '@fivefold/core/text';
import Box from '../../components/Box';
import IconSquare from '../../components/IconSquare';
import ListRow from '../../components/ListRow';
import Pill, { type PillProps } from '../../components/Pill';
import ProgressBar from '../../components/ProgressBar';
import { HOMEWORK_LOOK } from '../../config/looks';
import { useGo } from '../../navigation/useGo';
import { isOverdue, type HomeworkEntry } from '../../stores/assignments';
import { useStudent } from '../../stores/context';
import { useTimely, useToday } from '../../stores/time';

interface HomeworkRowProps {
  item: HomeworkEntry;
}

function pillFor({ answered, xp }: HomeworkEntry, overdue: boolean): PillProps {
  if (overdue) return { label: 'Overdue', hue: 'red' };
  return answered > 0 ? { label: `${xp} XP`, hue: 'green' } : { label: 'New', hue: 'amber' };
}

export default function HomeworkRow({ item }: HomeworkRowProps): ReactElement {
  const go = useGo();
  const { clock } = useStudent();
  const today = useToday();
  const overdue = useTimely((now) => isOverdue(item, now));
  const { id, set, answered, finished, waiting, correct } = item;
  const total = set.items.length;

  const due = set.dueAt
    ? `Due ${relativeDay(clock.lastDayBefore(set.dueAt), today)}`
    : 'No due date';
  const size = answered > 0 ? `${answered} of ${total}` : plural(total, 'question');
  const toDo = `${due} · ${unbroken(size)}`;
  const result = waiting > 0 ? 'Waiting to be marked' : `${correct} of ${total} right`;

  return (
    <>
      <ListRow
        leading={<IconSquare {...HOMEWORK_LOOK} {...(finished && { icon: 'check' })} />}
        title={set.title}
        detail={finished ? result : toDo}
        trailing={<Pill {...pillFor(item, overdue)} />}
        onPress={() => go.open('Homework', { id })}
      />
      {answered > 0 && !finished && (
        <Box className="pb-3.5">
          <ProgressBar
            hue="green"
            label={`${set.title}: questions answered`}
            done={answered}
            total={total}
          />
        </Box>
      )}
    </>
  );
}
