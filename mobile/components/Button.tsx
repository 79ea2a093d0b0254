import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { IconName } from '../config/icons';
import { INK, THEMES, WHITE, type HueName, type Theme } from '../config/theme';
import { useTheme } from '../hooks/display';
import AppText from './AppText';
import Gradient from './Gradient';
import Icon from './Icon';
import Tappable, { type TappableProps } from './Tappable';

/** `hero` sits on a gradient card of the same hue. */
type Kind = 'primary' | 'hero' | 'tinted' | 'quiet' | 'outline';

export interface ButtonProps extends Pick<
  TappableProps,
  'onPress' | 'disabled' | 'className' | 'aria-label'
> {
  label: string;
  kind?: Kind;
  hue?: HueName;
  icon?: IconName;
  /** Ends with an arrow, for a button that leads on. */
  onward?: boolean;
  busy?: boolean;
}

function coloursOf(kind: Kind, hue: HueName, theme: Theme): { text: string; ground?: string } {
  switch (kind) {
    case 'primary':
      return { text: theme[hue].onGradient };
    case 'hero':
      return hue === 'amber'
        ? { text: WHITE, ground: INK }
        : { text: THEMES.light[hue].text, ground: WHITE };
    case 'tinted':
      return { text: theme[hue].text, ground: theme[hue].tint };
    case 'quiet':
      return { text: theme.ink, ground: theme.well };
    case 'outline':
      return { text: theme.ink, ground: theme.card };
  }
}

export default function Button({
  label,
  kind = 'primary',
  hue = 'amber',
  icon,
  onward,
  busy,
  className = '',
  ...rest
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { text, ground } = rest.disabled
    ? { text: theme.faint, ground: theme.well }
    : coloursOf(kind, hue, theme);
  const frame = `${kind === 'hero' ? 'min-h-12' : 'min-h-13'} ${kind === 'outline' ? 'border-2 border-line' : ''}`;

  return (
    <Tappable aria-busy={busy} className={`rounded-card ${className}`} {...rest}>
      <Gradient
        hue={ground ? undefined : hue}
        glow
        className={`grow flex-row items-center justify-center gap-2 rounded-card px-4 py-2 ${frame}`}
        style={{ backgroundColor: ground }}>
        {busy ? (
          <ActivityIndicator color={text} aria-hidden />
        ) : (
          icon && <Icon name={icon} color={text} />
        )}
        <AppText variant="label" color={text} className="shrink text-center">
          {label}
        </AppText>
        {onward && !busy && <Icon name="arrow-right" color={text} size={20} />}
      </Gradient>
    </Tappable>
  );
}
