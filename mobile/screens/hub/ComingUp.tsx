import type { ReactElement } from 'react';
import { relativeDay, shortDate } from '@fivefold/core/dateWords';
import type { Day } from '@fivefold/core/schoolClock';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import IconSquare from '../../components/IconSquare';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import SectionTitle from '../../components/SectionTitle';
import { SECTION_LOOKS } from '../../config/looks';
import { useLayout, useTheme } from '../../hooks/display';
import { useGo, type Go } from '../../navigation/useGo';
import { useUpcoming, type AgendaItem } from '../../stores/agenda';
import { editTask } from '../../stores/editor';
import { useToday } from '../../stores/time';

const DAYS_AHEAD = 365;
const MOST_SHOWN = 3;
const HUES = { task: 'blue', homework: 'green', cycle: 'amber' } as const;

function describe(item: AgendaItem, go: Go): { detail: string; open: () => void } {
  switch (item.kind) {
    case 'task':
      return { detail: 'Task', open: () => editTask(item.task) };
    case 'homework':
      return {
        detail: `Homework · ${item.entry.answered} of ${item.entry.set.items.length} answered`,
        open: () => go.open('Homework', { id: item.id }),
      };
    case 'cycle':
      return { detail: item.detail, open: () => go.open('Questionnaire') };
  }
}

function UpcomingRow({ item, today }: { item: AgendaItem; today: Day }): ReactElement {
  const { tint, text } = useTheme()[HUES[item.kind]];
  const { cramped } = useLayout();
  const { detail, open } = describe(item, useGo());
  const [date, month] = shortDate(item.day).split(/\s/);

  const leaf = (
    <Box
      className="min-h-11 min-w-11 items-center justify-center rounded-xl"
      style={{ backgroundColor: tint }}>
      <AppText variant="label" color={text}>
        {date}
      </AppText>
      <AppText variant="tag" color={text} className="-mt-0.5 uppercase">
        {month}
      </AppText>
    </Box>
  );
  return (
    <ListRow
      leading={leaf}
      title={item.title}
      detail={cramped ? `${detail}, ${relativeDay(item.day, today)}` : detail}
      onPress={open}
    />
  );
}

export default function ComingUp(): ReactElement {
  const go = useGo();
  const today = useToday();
  // Today's tasks have a card of their own.
  const items = useUpcoming(DAYS_AHEAD)
    .filter(({ kind, day }) => kind !== 'task' || day > today)
    .slice(0, MOST_SHOWN);

  return (
    <>
      <SectionTitle title="Coming up" pill="Calendar" onPress={() => go.to('Calendar')} />
      <RowCard>
        {items.map((item) => (
          <UpcomingRow key={item.id} item={item} today={today} />
        ))}
        {items.length === 0 && (
          <ListRow
            leading={<IconSquare {...SECTION_LOOKS.Calendar} />}
            title="Nothing coming up"
            detail="Due dates will show here."
          />
        )}
      </RowCard>
    </>
  );
}
