import type { ReactElement } from 'react';
import { longDate, shortDate } from '@fivefold/core/dateWords';
import type { Day } from '@fivefold/core/schoolClock';
import Box from '../../components/Box';
import Button from '../../components/Button';
import IconSquare from '../../components/IconSquare';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import SectionTitle from '../../components/SectionTitle';
import { QUESTIONNAIRE_LOOK } from '../../config/looks';
import { useGo } from '../../navigation/useGo';
import type { AgendaItem, CycleWindow } from '../../stores/agenda';
import { useStudent } from '../../stores/context';
import { editTask } from '../../stores/editor';
import { useReports } from '../../stores/reports';
import HomeworkRow from '../assignments/HomeworkRow';
import TaskRow from '../planner/TaskRow';

interface DayListProps {
  day: Day;
  items: AgendaItem[];
  band: CycleWindow | undefined;
}

export default function DayList({ day, items, band }: DayListProps): ReactElement {
  const go = useGo();
  const { clock } = useStudent();
  const report = useReports().find(({ cycleId }) => cycleId === band?.cycle.id);
  const midCycle = band && day !== band.first && day !== band.last;

  const cycleRow = (title: string, detail: string): ReactElement => (
    <ListRow
      key={title + detail}
      leading={<IconSquare {...QUESTIONNAIRE_LOOK} />}
      title={title}
      detail={detail}
      onPress={() =>
        report ? go.to('Report', { cycle: report.cycleNumber }) : go.open('Questionnaire')
      }
    />
  );

  return (
    <Box>
      <SectionTitle title={longDate(day)} />
      <RowCard>
        {items.map((item) => {
          if (item.kind === 'task') return <TaskRow key={item.id} item={item.task} />;
          if (item.kind === 'homework') return <HomeworkRow key={item.id} item={item.entry} />;
          return cycleRow(item.title, item.detail);
        })}
        {midCycle && cycleRow('Questionnaire open', `Until ${shortDate(band.last)}`)}
        {!band && items.length === 0 && (
          <ListRow title="Nothing on this day" detail="Keep it free, or plan something." />
        )}
      </RowCard>
      <Button
        label="Add a task on this day"
        kind="tinted"
        icon="plus"
        className="mt-3"
        onPress={() => editTask({ dueAt: clock.middayOn(day) })}
      />
    </Box>
  );
}
