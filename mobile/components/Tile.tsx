import type { ReactElement } from 'react';
import type { Look } from '../config/looks';
import { INK } from '../config/theme';
import { useLayout, useTheme } from '../hooks/display';
import AppText from './AppText';
import Box from './Box';
import GradientPanel from './GradientPanel';
import IconSquare from './IconSquare';
import Tappable from './Tappable';

interface TileProps extends Look {
  title: string;
  summary: string;
  flag?: string;
  onPress: () => void;
}

export default function Tile({
  hue,
  icon,
  title,
  summary,
  flag,
  onPress,
}: TileProps): ReactElement {
  const { onGradient } = useTheme()[hue];
  const { narrow } = useLayout();
  return (
    <Tappable onPress={onPress} className="grow rounded-card">
      <GradientPanel hue={hue} icon={icon} className="min-h-38 grow justify-between">
        <Box className="flex-row flex-wrap items-center justify-between">
          <IconSquare hue={hue} icon={icon} glass />
          {flag && (
            <Box className="rounded-full bg-white px-2.5 py-1">
              <AppText variant="tag" color={INK}>
                {flag}
              </AppText>
            </Box>
          )}
        </Box>
        <Box className="-mr-2.5">
          <AppText variant={narrow ? 'label' : 'heading'} color={onGradient}>
            {title}
          </AppText>
          <AppText variant="caption" color={onGradient}>
            {summary}
          </AppText>
        </Box>
      </GradientPanel>
    </Tappable>
  );
}
