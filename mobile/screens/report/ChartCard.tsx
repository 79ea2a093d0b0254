import type { ReactElement } from 'react';
import type { Report } from '@fivefold/core/shapes/questionnaire';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Card from '../../components/Card';
import Pill from '../../components/Pill';
import ScoreChart from '../../components/ScoreChart';
import { DIMENSION_LOOKS } from '../../config/looks';
import { useLayout } from '../../hooks/display';
import type { ReportWords } from './reportWords';

interface ChartCardProps {
  report: Report;
  earlier: Report | undefined;
  words: ReportWords;
}

export default function ChartCard({ report, earlier, words }: ChartCardProps): ReactElement {
  const { wide } = useLayout();
  const strongest = words.dimensions.find(({ standing }) => standing === 'strongest');
  return (
    <Card className="grow justify-center gap-3 px-2 py-4">
      <ScoreChart scores={report.scores} earlier={earlier?.scores} height={wide ? 190 : 116} />
      <Box className="flex-row flex-wrap items-center justify-center gap-x-3 gap-y-2">
        {strongest && (
          <Pill
            label={`Strongest: ${strongest.name}`}
            hue={DIMENSION_LOOKS[strongest.dimension].hue}
          />
        )}
        {words.earlierName && (
          <Box className="max-w-full flex-row items-center gap-1.5">
            <Box className="h-3 w-2 rounded-sm bg-faint" />
            <AppText variant="caption" muted className="shrink">
              {words.earlierName}, for comparison
            </AppText>
          </Box>
        )}
      </Box>
    </Card>
  );
}
