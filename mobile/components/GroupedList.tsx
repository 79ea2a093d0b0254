import { memo, useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useDockClearance } from '../navigation/dockLayout';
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
    <View
      className={`border-x border-line bg-card px-3.5 ${first ? 'rounded-t-card border-t' : ''} ${last ? 'mb-2 rounded-b-card border-b' : ''}`}>
      {!first && <View className="h-px bg-line" />}
      <Row item={item} />
    </View>
  );
});

interface Cell {
  key: string;
  draw: () => ReactElement;
}

function cellsOf(
  { title, pill, progress, items, Row, preview }: ListGroup,
  showAll: (() => void) | null,
): Cell[] {
  if (items.length === 0) return [];
  const shown = showAll ? items.slice(0, preview) : items;
  const heading: Cell = {
    key: `title ${title}`,
    draw: () => (
      <View className={progress ? 'pb-3' : ''}>
        <SectionTitle title={title} pill={pill} />
        {progress && <ProgressBar {...progress} />}
      </View>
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

const drawCell = ({ item }: { item: Cell }): ReactElement => item.draw();

interface GroupedListProps {
  groups: ListGroup[];
  header?: ReactElement;
  className: string;
}

/** Titled cards of rows. Only those near the screen are drawn, so years of them stay quick. */
export default function GroupedList({ groups, header, className }: GroupedListProps): ReactElement {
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
  return (
    <FlatList
      data={cells}
      renderItem={drawCell}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={{ height: useDockClearance() }} />}
      contentContainerClassName={className}
      refreshControl={usePullToRefresh()}
      initialNumToRender={10}
      maxToRenderPerBatch={5}
      windowSize={5}
    />
  );
}
