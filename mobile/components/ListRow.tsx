import type { ReactElement, ReactNode } from 'react';
import type { HueName } from '../config/theme';
import { useLayout, useTheme } from '../hooks/display';
import AppText from './AppText';
import Box from './Box';
import Icon from './Icon';
import Tappable from './Tappable';

interface ListRowProps {
  title: string;
  detail?: string;
  detailHue?: HueName;
  detailLines?: 2;
  /** Decoration, which gives way to large text. */
  leading?: ReactNode;
  /** A row that can be pressed has a chevron here by default. */
  trailing?: ReactNode;
  struckOut?: boolean;
  onPress?: () => void;
}

export default function ListRow({
  title,
  detail,
  detailHue,
  detailLines,
  leading,
  trailing,
  struckOut,
  onPress,
}: ListRowProps): ReactElement {
  const theme = useTheme();
  const { cramped } = useLayout();
  const frame = 'min-h-15 flex-row items-center gap-3 py-3';
  const content = (
    <>
      {!cramped && leading}
      <Box className="flex-1 items-start gap-0.5">
        <AppText
          variant="strong"
          muted={struckOut}
          className={`max-w-full ${struckOut ? 'line-through' : ''}`}>
          {title}
        </AppText>
        {detail && (
          <AppText
            variant="caption"
            muted
            color={detailHue && theme[detailHue].text}
            numberOfLines={detailLines}
            className="max-w-full">
            {detail}
          </AppText>
        )}
        {cramped && trailing}
      </Box>
      {(!cramped && trailing) || (onPress && <Icon name="chevron-right" color={theme.muted} />)}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} className={`${frame} rounded-md`}>
      {content}
    </Tappable>
  ) : (
    <Box className={frame}>{content}</Box>
  );
}
