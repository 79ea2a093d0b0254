import { useState, type ReactElement } from 'react';
import { addDays, type Day } from '@fivefold/core/schoolClock';
import { groupBy } from '@fivefold/core/sorting';
import Columns from '../../components/Columns';
import SectionScreen from '../../components/SectionScreen';
import { cycleWindow, useAgenda, type AgendaItem, type CycleWindow } from '../../stores/agenda';
import { useStudent } from '../../stores/context';
import { useToday } from '../../stores/time';
import { useRows } from '../../stores/useRecords';
import { useCalendarSummary } from '../menu/summaries';
import DayList from './DayList';
import MonthCard, { firstOfMonth } from './MonthCard';

export default function CalendarScreen(): ReactElement {
  const { clock } = useStudent();
  const today = useToday();
  const [chosen, choose] = useState<Day>();
  const selected = chosen ?? today;
  const month = firstOfMonth(selected);

  const byDay = groupBy(useAgenda(month, addDays(month, 30)), ({ day }) => day);
  const windows = useRows('cycles').map((cycle) => cycleWindow(cycle, clock));
  const itemsOn = (day: Day): AgendaItem[] => byDay.get(day) ?? [];
  const windowOn = (day: Day): CycleWindow | undefined =>
    windows.find(({ first, last }) => first <= day && day <= last);

  return (
    <SectionScreen section="Calendar" eyebrow={useCalendarSummary()}>
      <Columns>
        <MonthCard
          today={today}
          selected={selected}
          itemsOn={itemsOn}
          windowOn={windowOn}
          onSelect={choose}
        />
        <DayList day={selected} items={itemsOn(selected)} band={windowOn(selected)} />
      </Columns>
    </SectionScreen>
  );
}
