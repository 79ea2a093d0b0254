import { memo, useMemo, useState, type ComponentType, type ReactElement } from 'react';
import Box from './Box';
import LongList, { type Cell, type LongListProps } from './LongList';
import ProgressBar, { type ProgressBarProps } from './ProgressBar';
import SectionTitle from './SectionTitle';
import TextLink from './TextLink';

interface Identified {
  id: string;
}

export interface ListGroup<Item = Identified> {
  title: string;
  pill?: string;
  progress?: ProgressBarProps;
  items: Item[];
  Row: ComponentType<{ item: Item }>;
  /** How many rows to show until the student asks for them all. */
  preview?: number;
}

/** Checks that a group's row suits its items, so that one list can hold groups of several kinds. */
export function listGroup<Item extends Identified>(group: ListGroup<Item>): ListGroup {
  return group as unknown as ListGroup;
}

interface RowCellProps extends Pick<ListGroup, 'Row'> {
  item: Identified;
  first: boolean;
  last: boolean;
}

/** One slice of a group's card. */
const RowCell = memo(function RowCell({ Row, item, first, last }: RowCellProps): ReactElement {
  return (
    <Box
      className={`border-x border-line bg-card px-3.5 ${first ? 'rounded-t-card border-t' : ''} ${last ? 'mb-2 rounded-b-card border-b' : ''}`}>
      {!first && <Box className="h-px bg-line" />}
      <Row item={item} />
    </Box>
  );
});

function cellsOf(
  { title, pill, progress, items, Row, preview }: ListGroup,
  showAll: (() => void) | null,
): Cell[] {
  if (items.length === 0) return [];
  const shown = showAll ? items.slice(0, preview) : items;
  const heading: Cell = {
    key: `title ${title}`,
    draw: () => (
      <Box className={progress ? 'pb-3' : ''}>
        <SectionTitle title={title} pill={pill} />
        {progress && <ProgressBar {...progress} />}
      </Box>
    ),
  };
  const rows = shown.map((item, index): Cell => ({
    key: item.id,
    draw: () => (
      <RowCell Row={Row} item={item} first={index === 0} last={index === shown.length - 1} />
    ),
  }));
  if (showAll && shown.length < items.length) {
    rows.push({
      key: `more ${title}`,
      draw: () => (
        <TextLink label={`Show all ${items.length}`} onPress={showAll} className="self-center" />
      ),
    });
  }
  return [heading, ...rows];
}

interface GroupedListProps extends Omit<LongListProps, 'cells'> {
  groups: ListGroup[];
}

/** Titled cards of rows. */
export default function GroupedList({ groups, ...list }: GroupedListProps): ReactElement {
  const [opened, setOpened] = useState<string[]>([]);
  const cells = useMemo(
    () =>
      groups.flatMap((group) =>
        cellsOf(
          group,
          opened.includes(group.title) ? null : () => setOpened([...opened, group.title]),
        ),
      ),
    [groups, opened],
  );
  return <LongList cells={cells} {...list} />;
}
