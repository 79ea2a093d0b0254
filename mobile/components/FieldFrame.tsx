import type { ReactElement, ReactNode } from 'react';
import type { IconName } from '../config/icons';
import { withAlpha } from '../config/theme';
import { useLayout, useTheme } from '../hooks/display';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Box from './Box';
import Icon from './Icon';

interface FieldFrameProps {
  label?: string;
  icon?: IconName;
  focused?: boolean;
  error?: string;
  errorId?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The amber frame around any kind of input, with its label inside and its error below. */
export default function FieldFrame({
  label,
  icon,
  focused,
  error,
  errorId,
  trailing,
  children,
}: FieldFrameProps): ReactElement {
  const { amber, red } = useTheme();
  const { cramped } = useLayout();
  useAnnouncement(error);
  const hue = error ? red : amber;
  const frame = {
    backgroundColor: withAlpha(amber.gradient[0], 0.07),
    borderColor: focused || error ? hue.text : withAlpha(amber.gradient[1], 0.55),
    boxShadow: focused ? `0 0 0 1.5px ${hue.text}` : undefined,
  };
  return (
    <Box className="gap-1.5">
      <Box
        className="min-h-16 flex-row items-center gap-3 rounded-card border py-2 pl-3.5 pr-2"
        style={frame}>
        {icon && !cramped && (
          <Box
            className="size-9 items-center justify-center rounded-full"
            style={{ backgroundColor: hue.tint }}>
            <Icon name={icon} color={hue.text} size={18} />
          </Box>
        )}
        <Box className="flex-1">
          {label && (
            <AppText variant="eyebrow" color={hue.text} aria-hidden>
              {label}
            </AppText>
          )}
          {children}
        </Box>
        {trailing}
      </Box>
      {error && (
        <AppText id={errorId} role="alert" variant="caption" color={red.text} className="px-3.5">
          {error}
        </AppText>
      )}
    </Box>
  );
}
