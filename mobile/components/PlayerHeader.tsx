import type { ReactElement, ReactNode } from 'react';
import { useLayout } from '../hooks/display';
import AppText from './AppText';
import Box from './Box';
import IconButton from './IconButton';
import ProgressBar, { type ProgressBarProps } from './ProgressBar';

/** For the item's words, so that a screen reader says them with the title. */
export const ITEM_ID = 'item';

interface PlayerHeaderProps {
  eyebrow: string;
  title: string;
  trailing: ReactNode;
  progress: ProgressBarProps;
  onClose: () => void;
}

/** The top of a screen that shows one item at a time. */
export default function PlayerHeader({
  eyebrow,
  title,
  trailing,
  progress,
  onClose,
}: PlayerHeaderProps): ReactElement {
  const { cramped } = useLayout();
  return (
    <Box className="gap-3">
      <Box className="flex-row items-center gap-3">
        <IconButton icon="close" label="Close" onPress={onClose} />
        <Box className="flex-1">
          <AppText variant="eyebrow" muted numberOfLines={2}>
            {eyebrow}
          </AppText>
          <AppText variant="heading" level={1} aria-describedby={ITEM_ID}>
            {title}
          </AppText>
        </Box>
        {!cramped && trailing}
      </Box>
      {cramped && <Box className="items-start">{trailing}</Box>}
      <ProgressBar {...progress} />
    </Box>
  );
}
