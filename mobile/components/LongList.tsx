import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useDockClearance } from '../navigation/dockLayout';
import Box from './Box';

export interface Cell {
  key: string;
  draw: () => ReactElement;
}

export interface LongListProps {
  cells: Cell[];
  header?: ReactElement;
  /** For the column that holds the header and the cells. */
  className: string;
}

const drawCell = ({ item }: { item: Cell }): ReactElement => item.draw();

/** Draws only the cells near the screen, so that years of them stay quick. */
export default function LongList({ cells, header, className }: LongListProps): ReactElement {
  return (
    <FlatList
      data={cells}
      renderItem={drawCell}
      ListHeaderComponent={header}
      ListFooterComponent={<Box style={{ height: useDockClearance() }} />}
      contentContainerClassName={className}
      refreshControl={usePullToRefresh()}
      initialNumToRender={10}
      maxToRenderPerBatch={5}
      windowSize={5}
    />
  );
}
