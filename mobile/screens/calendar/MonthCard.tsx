import moment from 'moment';
import type { ReactElement } from 'react';
import { monthName } from '@fivefold/core/dateWords';
import type { Day } from '@fivefold/core/schoolClock';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import { useTheme } from '../../hooks/display';
import type { AgendaItem, CycleWindow } from '../../stores/agenda';
import { DOT_SHAPES, type MonthDayProps } from './MonthDay';
import MonthGrid from './MonthGrid';

const [SUNDAY, MONDAY] = [0, 1];

const KEY = [
  { label: 'Cycle', hue: 'amber', shape: null },
  { label: 'Task', hue: 'blue', shape: DOT_SHAPES.task },
  { label: 'Homework', hue: 'green', shape: DOT_SHAPES.homework },
] as const;

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

interface MonthCardProps {
  today: Day;
  selected: Day;
  itemsOn: (day: Day) => AgendaItem[];
  windowOn: (day: Day) => CycleWindow | undefined;
  onSelect: (day: Day) => void;
}

export default function MonthCard({
  today,
  selected,
  itemsOn,
  windowOn,
  onSelect,
}: MonthCardProps): ReactElement {
  const theme = useTheme();
  const month = firstOfMonth(selected);

  function turn(months: number): void {
    const first = moment.utc(month).add(months, 'months').format('YYYY-MM-DD');
    onSelect(first === firstOfMonth(today) ? today : first);
  }

  function describe(day: Day): MonthDayProps {
    const band = windowOn(day);
    const weekday = new Date(day).getUTCDay();
    const count = (kind: AgendaItem['kind']): number =>
      itemsOn(day).filter((item) => item.kind === kind).length;
    return {
      day,
      isToday: day === today,
      selected: day === selected,
      tasks: count('task'),
      homework: count('homework'),
      inCycle: Boolean(band),
      bandStarts: day === band?.first || weekday === MONDAY || day === month,
      bandEnds: day === band?.last || weekday === SUNDAY,
      onSelect,
    };
  }

  return (
    <Card className="gap-3 px-2 py-3.5">
      <Box className="flex-row items-center gap-2 px-1.5">
        <IconButton icon="chevron-left" label="Previous month" onPress={() => turn(-1)} />
        <AppText variant="heading" level={2} aria-live="polite" className="flex-1 text-center">
          {monthName(month)} {month.slice(0, 4)}
        </AppText>
        <IconButton icon="chevron-right" label="Next month" onPress={() => turn(1)} />
      </Box>
      <MonthGrid month={month} describe={describe} />
      <Box aria-hidden className="flex-row flex-wrap justify-center gap-1.5">
        {KEY.map(({ label, hue, shape }) => (
          <Box
            key={label}
            className="flex-row items-center gap-1.5 rounded-2xl px-3 py-1.5"
            style={{ backgroundColor: theme[hue].tint }}>
            {shape && <Box className={shape} style={{ backgroundColor: theme[hue].text }} />}
            <AppText variant="tag" color={theme[hue].text}>
              {label}
            </AppText>
          </Box>
        ))}
      </Box>
    </Card>
  );
}
