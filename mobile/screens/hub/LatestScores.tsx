import type { ReactElement } from 'react';
import { DIMENSIONS } from '@fivefold/core/dimensions';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Card from '../../components/Card';
import IconSquare from '../../components/IconSquare';
import ScoreChart from '../../components/ScoreChart';
import SectionTitle from '../../components/SectionTitle';
import { DIMENSION_LOOKS } from '../../config/looks';
import { useLayout } from '../../hooks/display';
import { useGo } from '../../navigation/useGo';
import { useReports } from '../../stores/reports';

export default function LatestScores(): ReactElement {
  const go = useGo();
  const { wide } = useLayout();
  const [latest] = useReports();

  return (
    <>
      <SectionTitle
        title="Latest scores"
        pill={latest && 'Report'}
        onPress={() => go.to('Report')}
      />
      <Card className="grow justify-center px-2 py-3">
        {latest ? (
          <ScoreChart scores={latest.scores} height={wide ? 135 : 54} />
        ) : (
          <Box className="gap-3 py-2">
            <Box className="flex-row justify-center gap-1.5">
              {DIMENSIONS.map((dimension) => (
                <IconSquare key={dimension} {...DIMENSION_LOOKS[dimension]} />
              ))}
            </Box>
            <AppText muted className="px-2 text-center">
              Your five scores will appear here after your first questionnaire.
            </AppText>
          </Box>
        )}
      </Card>
    </>
  );
}
