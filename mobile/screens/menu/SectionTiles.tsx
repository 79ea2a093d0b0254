import { memo, type ReactElement } from 'react';
import { groupBy } from '@fivefold/core/sorting';
import Columns from '../../components/Columns';
import Tile from '../../components/Tile';
import { SECTION_LOOKS } from '../../config/looks';
import { useLayout } from '../../hooks/display';
import { useGo } from '../../navigation/useGo';
import { useBadge } from '../../stores/assignments';
import { useOnceLoaded } from '../../stores/loaded';
import {
  useActivitiesSummary,
  useAssignmentsSummary,
  useCalendarSummary,
  usePlannerSummary,
  useReportSummary,
  useRevisionSummary,
} from './summaries';

const SUMMARIES = {
  Report: useReportSummary,
  Activities: useActivitiesSummary,
  Assignments: useAssignmentsSummary,
  Planner: usePlannerSummary,
  Calendar: useCalendarSummary,
  Revision: useRevisionSummary,
};

type TileName = keyof typeof SUMMARIES;

const SectionTile = memo(function SectionTile({ section }: { section: TileName }): ReactElement {
  const go = useGo();
  const badge = useBadge();
  const useSummary = SUMMARIES[section];
  return (
    <Tile
      {...SECTION_LOOKS[section]}
      title={section}
      summary={useOnceLoaded(section, useSummary())}
      flag={section === 'Assignments' && badge > 0 ? `${badge} new` : undefined}
      onPress={() => go.to(section)}
    />
  );
});

interface SectionTilesProps {
  sections: TileName[];
}

export default function SectionTiles({ sections }: SectionTilesProps): ReactElement[] {
  const { wide, cramped } = useLayout();
  const rows = groupBy(sections, (section) =>
    Math.floor(sections.indexOf(section) / (wide ? 3 : 2)),
  );
  return [...rows].map(([row, inRow]) => (
    <Columns key={row} beside={!cramped}>
      {inRow.map((section) => (
        <SectionTile key={section} section={section} />
      ))}
    </Columns>
  ));
}
