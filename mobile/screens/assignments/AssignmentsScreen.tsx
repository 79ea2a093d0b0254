import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { descending } from '@fivefold/core/sorting';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FigureStrip from '../../components/FigureStrip';
import GradientPanel from '../../components/GradientPanel';
import { listGroup } from '../../components/GroupedList';
import ListScreen from '../../components/ListScreen';
import { SECTION_LOOKS } from '../../config/looks';
import { useGo } from '../../navigation/useGo';
import { markSeen, useBadge, useHomework, useHomeworkToDo } from '../../stores/assignments';
import { useStudent } from '../../stores/context';
import { useRows, useTable } from '../../stores/useRecords';
import CommentRow from './CommentRow';
import HomeworkRow from './HomeworkRow';

const PREVIEW = 4;

export default function AssignmentsScreen(): ReactElement {
  const go = useGo();
  const { records } = useStudent();
  const homework = useHomework();
  const comments = useRows('comments');
  const readMarks = useTable('readMarks');
  const badge = useBadge();
  useFocusEffect(useCallback(() => void markSeen(records, homework), [records, homework]));

  const { toDo, overdue } = useHomeworkToDo();

  const current = useMemo(
    () => [
      listGroup({
        title: 'To catch up',
        items: toDo.slice(0, overdue).reverse(),
        Row: HomeworkRow,
        preview: PREVIEW,
      }),
      listGroup({
        title: 'Homework',
        items: toDo.slice(overdue),
        Row: HomeworkRow,
        preview: 5 * PREVIEW,
      }),
    ],
    [toDo, overdue],
  );
  const past = useMemo(() => {
    const newestFirst = descending(comments, ({ createdAt }) => createdAt);
    const lastUnread = newestFirst.findLastIndex(({ id }) => !readMarks.has(id));
    const finished = descending(
      homework.filter((entry) => entry.finished),
      ({ set }) => set.assignedAt,
    );
    return [
      listGroup({
        title: 'Comments',
        items: newestFirst,
        Row: CommentRow,
        preview: Math.max(PREVIEW, lastUnread + 1),
      }),
      listGroup({ title: 'Finished', items: finished, Row: HomeworkRow, preview: PREVIEW }),
    ];
  }, [comments, readMarks, homework]);

  const totals = (
    <GradientPanel hue="green" icon="trophy">
      <FigureStrip
        hue="green"
        figures={[
          { value: homework.reduce((sum, { xp }) => sum + xp, 0), label: 'XP earned' },
          { value: toDo.length, label: 'to do' },
          { value: homework.length - toDo.length, label: 'done' },
        ]}
      />
    </GradientPanel>
  );
  return (
    <ListScreen
      section="Assignments"
      eyebrow={badge > 0 ? `${badge} new` : 'From your teachers'}

      lead={homework.length > 0 ? totals : undefined}
      columns={[current, past]}
      empty={
        <EmptyState
          look={SECTION_LOOKS.Assignments}
          title="Nothing set yet"
          detail="Homework and comments from your teachers will arrive here.">
          <Button label="Try an activity" onward onPress={() => go.to('Activities')} />
        </EmptyState>
      }
    />
  );
}
