import { createContext, useMemo, type ReactElement } from 'react';
import { Calendar, type DateData } from 'react-native-calendars';
import type { Day } from '@fivefold/core/schoolClock';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import { useProvided } from '../../stores/context';
import MonthDay, { type MonthDayProps } from './MonthDay';

type DescribeDay = (day: Day) => MonthDayProps;

// The library redraws a day only when its own markings change, so ours reach it by context.
const DayContext = createContext<DescribeDay | null>(null);

function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const describe = useProvided(DayContext);

  return date ? <MonthDay {...describe(date.dateString)} /> : null;
}

function Weekdays(): ReactElement {
  return (
    <Box aria-hidden className="flex-row pb-1">
      {[...'MTWTFSS'].map((letter, index) => (
        <AppText key={index} variant="caption" muted className="flex-1 text-center">
          {letter}
        </AppText>
      ))}
    </Box>
  );
}

// It holds no colours, because the library reads its theme only once.
const LAYOUT = {
  calendarBackground: 'transparent',
  'stylesheet.calendar.main': { container: {}, week: { flexDirection: 'row', marginVertical: 2 } },
};

interface MonthGridProps {
  /** The month's first day. */
  month: Day;
  describe: DescribeDay;
}

export default function MonthGrid({ month, describe }: MonthGridProps): ReactElement {
  const grid = useMemo(
    () => (
      <Calendar
        initialDate={month}
        firstDay={1}
        hideExtraDays
        customHeader={Weekdays}
        dayComponent={DayCell}
        theme={LAYOUT}
      />
    ),
    [month],
  );
  return <DayContext value={describe}>{grid}</DayContext>;
}
