import { memo, useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { DIMENSION_NAMES, DIMENSIONS } from '@fivefold/core/dimensions';
import type { Scores } from '@fivefold/core/scoring';
import { DIMENSION_LOOKS } from '../config/looks';
import { useLayout, useTheme } from '../hooks/display';
import AppText from './AppText';
import Box from './Box';

interface ScoreChartProps {
  scores: Scores;
  earlier?: Scores;
  /** The height of a bar that scores 10. */
  height: number;
}

interface BarProps {
  width: number;
  height: number;
  colours: readonly [string, string];
}

function Bar({ width, height, colours }: BarProps): ReactElement {
  const id = useId();
  const radius = Math.min(10, width / 2);
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colours[0]} />
          <Stop offset="1" stopColor={colours[1]} />
        </LinearGradient>
      </Defs>
      {/* Taller than its canvas, which cuts off the lower corners. */}
      <Rect width={width} height={height + radius * 2} rx={radius} fill={`url(#${id})`} />
    </Svg>
  );
}

function inWords(scores: Scores, earlier?: Scores): string {
  return DIMENSIONS.map(
    (d) => `${DIMENSION_NAMES[d]} ${scores[d]} out of 10${earlier ? `, was ${earlier[d]}` : ''}`,
  ).join('. ');
}

export default memo(function ScoreChart({
  scores,
  earlier,
  height,
}: ScoreChartProps): ReactElement {
  const theme = useTheme();
  const { cramped } = useLayout();
  return (
    <Box
      accessible
      role="img"
      aria-label={inWords(scores, earlier)}
      className="flex-row items-end"
      style={{ minHeight: height + 48 }}>
      {DIMENSIONS.map((dimension) => {
        const { gradient, text } = theme[DIMENSION_LOOKS[dimension].hue];
        return (
          <Box key={dimension} className="flex-1 gap-1.5">
            <Box className="flex-row items-end justify-center gap-1 border-b border-line">
              {earlier && (
                <Bar
                  width={8}
                  height={(earlier[dimension] * height) / 10}
                  colours={[theme.faint, theme.faint]}
                />
              )}
              <Box className="items-center gap-0.5">
                <AppText variant="label" color={text}>
                  {scores[dimension]}
                </AppText>
                <Bar
                  width={32}
                  height={(scores[dimension] * height) / 10}
                  colours={theme.scheme === 'dark' ? [text, text] : gradient}
                />
              </Box>
            </Box>
            <AppText variant="tag" className="text-center">
              {cramped ? dimension : DIMENSION_NAMES[dimension]}
            </AppText>
          </Box>
        );
      })}
    </Box>
  );
});
