import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Card from '../../components/Card';
import IconSquare from '../../components/IconSquare';
import TextLink from '../../components/TextLink';
import { DIMENSION_LOOKS } from '../../config/looks';
import { useLayout, useTheme } from '../../hooks/display';
import { useGo } from '../../navigation/useGo';
import type { DimensionWords } from './reportWords';
import ScoreOutOfTen from './ScoreOutOfTen';
import ThinkAbout from './ThinkAbout';

export default function CoachingCard({
  dimension,
  name,
  score,
  change,
  coaching,
  question,
}: DimensionWords): ReactElement {
  const go = useGo();
  const look = DIMENSION_LOOKS[dimension];
  const { text, tint } = useTheme()[look.hue];
  const { cramped } = useLayout();

  return (
    <Card className="grow gap-3 p-3.5">
      <Box className="flex-row items-center gap-3">
        {!cramped && <IconSquare {...look} />}
        <Box className="flex-1">
          <AppText variant="heading" level={2}>
            {name}
          </AppText>
          {change && (
            <AppText variant="caption" muted>
              {change}
            </AppText>
          )}
        </Box>
        <ScoreOutOfTen score={score} color={text} />
      </Box>
      <AppText className="grow">{coaching}</AppText>
      <ThinkAbout question={question} ground={tint} accent={text} />
      <TextLink
        label={`${name} activities`}
        color={text}
        onward
        className="-my-2 self-start"
        onPress={() => go.to('Activities', { dimension })}
      />
    </Card>
  );
}
