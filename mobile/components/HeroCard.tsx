import type { ReactElement, ReactNode } from 'react';
import type { Look } from '../config/looks';
import { useLayout, useTheme } from '../hooks/display';
import AppText from './AppText';
import Box from './Box';
import GradientPanel from './GradientPanel';
import IconSquare from './IconSquare';

interface HeroCardProps extends Look {
  eyebrow: string;
  title: string;
  subtitle?: string;
  detail?: string;
  trailing?: ReactNode;
  /** Fills the height of a row that it shares with another card. */
  fill?: boolean;
  children?: ReactNode;
}

export default function HeroCard({
  hue,
  icon,
  eyebrow,
  title,
  subtitle,
  detail,
  trailing,
  fill,
  children,
}: HeroCardProps): ReactElement {
  const { onGradient } = useTheme()[hue];
  const { cramped } = useLayout();
  return (
    <GradientPanel hue={hue} icon={icon} className={fill ? 'grow justify-between' : ''}>
      <Box className={cramped ? 'gap-1' : 'flex-row items-center gap-3'}>
        {!cramped && <IconSquare hue={hue} icon={icon} glass />}
        <Box className={cramped ? '' : 'flex-1'}>
          <AppText variant="eyebrow" color={onGradient}>
            {eyebrow}
          </AppText>
          <AppText variant="heading" level={2} color={onGradient}>
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="caption" color={onGradient}>
              {subtitle}
            </AppText>
          )}
        </Box>
        {trailing}
      </Box>
      {detail && <AppText color={onGradient}>{detail}</AppText>}
      {children}
    </GradientPanel>
  );
}
