import { memo, type ReactElement } from 'react';
import { longDate } from '@fivefold/core/dateWords';
import type { Day } from '@fivefold/core/schoolClock';
import { plural } from '@fivefold/core/text';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Tappable from '../../components/Tappable';
import { inverseOf } from '../../config/theme';
import { useTheme } from '../../hooks/display';

/** Tasks and homework differ in shape as well as colour. */
export const DOT_SHAPES = { task: 'size-1.5 rounded-full', homework: 'h-1.5 w-3 rounded-full' };

export interface MonthDayProps {
  day: Day;
  isToday: boolean;
  selected: boolean;
  tasks: number;
  homework: number;
  inCycle: boolean;
  bandStarts: boolean;
  bandEnds: boolean;
  onSelect: (day: Day) => void;
}

export default memo(function MonthDay({
  day,
  isToday,
  selected,
  tasks,
  homework,
  inCycle,
  bandStarts,
  bandEnds,
  onSelect,
}: MonthDayProps): ReactElement {
  const theme = useTheme();
  const marks = selected ? inverseOf(theme) : theme;
  const label = [
    longDate(day),
    isToday && 'today',
    tasks && plural(tasks, 'task'),
    homework && `${homework} homework`,
    inCycle && 'questionnaire open',
  ];

  return (
    <Tappable
      aria-label={label.filter(Boolean).join(', ')}
      selected={selected}
      onPress={() => onSelect(day)}
      className={`w-full items-center ${bandStarts ? 'rounded-l-xl' : ''} ${bandEnds ? 'rounded-r-xl' : ''}`}
      ground={inCycle ? theme.amber.tint : undefined}>
      <Box
        className={`relative min-h-11 w-full max-w-11 items-center justify-center rounded-xl ${selected ? 'bg-ink' : ''} ${isToday ? 'border-2 border-ink' : ''}`}>
        <AppText variant="day" color={marks.ink}>
          {Number(day.slice(8))}
        </AppText>
        {tasks + homework > 0 && (
          <Box className={`absolute flex-row gap-0.5 ${isToday ? 'bottom-0.5' : 'bottom-1'}`}>
            {tasks > 0 && (
              <Box className={DOT_SHAPES.task} style={{ backgroundColor: marks.blue.text }} />
            )}
            {homework > 0 && (
              <Box className={DOT_SHAPES.homework} style={{ backgroundColor: marks.green.text }} />
            )}
          </Box>
        )}
      </Box>
    </Tappable>
  );
});
