import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/display';
import { SECTION_NEEDS } from '../stores/loaded';
import Box from './Box';
import Button, { type ButtonProps } from './Button';
import GroupedList, { type ListGroup } from './GroupedList';
import ScreenFrame from './ScreenFrame';
import SectionHeader, { type SectionHeaderProps } from './SectionHeader';
import { sectionColumn } from './SectionScreen';
import WhenLoaded from './WhenLoaded';

interface ListScreenProps extends Pick<SectionHeaderProps, 'section' | 'eyebrow'> {
  /** The groups of a wide screen's two columns. A phone shows one column after the other. */
  columns: [ListGroup[], ListGroup[]];
  /** Stands across both columns. */
  tools?: ReactNode;
  /** Heads the first column. */
  lead?: ReactElement;
  empty?: ReactNode;
  add?: Pick<ButtonProps, 'label' | 'onPress'>;
}

const hasRows = (groups: ListGroup[]): boolean => groups.some(({ items }) => items.length > 0);

/** A section whose content is a long list. */
export default function ListScreen({
  columns,
  tools,
  lead,
  empty,
  add,
  ...header
}: ListScreenProps): ReactElement {
  const { wide } = useLayout();
  const { bottom, right } = useSafeAreaInsets();
  const [first, second] = columns;
  const everything = useMemo(() => [...first, ...second], [first, second]);
  const addButton = add && <Button {...add} icon="plus" />;

  const top = (
    <Box className="gap-4 pb-3">
      <SectionHeader {...header} trailing={wide ? addButton : undefined} />
      <WhenLoaded tables={SECTION_NEEDS[header.section]}>
        {tools}
        {!wide && lead}
        {!hasRows(everything) && empty}
      </WhenLoaded>
    </Box>
  );

  if (wide) {
    return (
      <ScreenFrame>
        <Box className={`${sectionColumn(wide)} flex-1`}>
          {top}
          <Box className="-mx-3 flex-1 flex-row">
            {(lead || hasRows(first)) && (
              <Box className="flex-1">
                <GroupedList
                  groups={first}
                  header={lead && <Box className="pb-3 pt-2">{lead}</Box>}
                  className="px-3"
                />
              </Box>
            )}
            {hasRows(second) && (
              <Box className="flex-1">
                <GroupedList groups={second} className="px-3" />
              </Box>
            )}
          </Box>
        </Box>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame>
      {/* Before the list, so that a keyboard or screen reader reaches it without passing every row. */}
      {addButton && (
        <Box className="absolute z-10" style={{ bottom: bottom + 24, right: right + 24 }}>
          {addButton}
        </Box>
      )}
      <GroupedList groups={everything} header={top} className={sectionColumn(wide)} />
    </ScreenFrame>
  );
}
