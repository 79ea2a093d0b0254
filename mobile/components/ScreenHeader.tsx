import type { ReactElement, ReactNode } from 'react';
import type { Look } from '../config/looks';
import { useLayout } from '../hooks/display';
import AppText from './AppText';
import Box from './Box';
import IconButton from './IconButton';
import TiltedIcon from './TiltedIcon';

export interface ScreenHeaderProps {
  eyebrow: string;
  title: string;
  look?: Look;
  onBack?: () => void;
  /** Stands in place of the tilted icon. */
  trailing?: ReactNode;
}

export default function ScreenHeader({
  eyebrow,
  title,
  look,
  onBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { cramped, wide } = useLayout();
  const long = !wide && title.length > (onBack ? 10 : 16);
  const usual = long ? 'statement' : 'title';
  return (
    <Box className={cramped ? 'gap-2' : 'min-h-14 flex-row items-center gap-3'}>
      {onBack && <IconButton icon="arrow-left" label="Go back" onPress={onBack} />}
      <Box className={cramped ? '' : 'flex-1'}>
        <AppText variant="eyebrow" muted>
          {eyebrow}
        </AppText>
        <AppText variant={title.length > 40 ? 'heading' : usual} level={1}>
          {title}
        </AppText>
      </Box>
      {!cramped && (trailing ?? (look && <TiltedIcon {...look} />))}
    </Box>
  );
}
