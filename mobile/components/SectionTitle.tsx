import type { ReactElement } from 'react';
import AppText from './AppText';
import Box from './Box';
import Pill from './Pill';
import Tappable from './Tappable';

interface SectionTitleProps {
  title: string;
  pill?: string;
  /** Makes the pill a way to somewhere else. */
  onPress?: () => void;
}

export default function SectionTitle({ title, pill, onPress }: SectionTitleProps): ReactElement {
  return (
    <Box className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <AppText variant="heading" level={2} className="max-w-full py-1">
        {title}
      </AppText>
      {pill && onPress ? (
        <Tappable
          aria-label={`Open ${pill}`}
          onPress={onPress}
          className="min-h-11 justify-center rounded-2xl py-1.5">
          <Pill label={pill} />
        </Tappable>
      ) : (
        pill && (
          <Box className="py-1.5">
            <Pill label={pill} />
          </Box>
        )
      )}
    </Box>
  );
}
