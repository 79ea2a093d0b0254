import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TEXT_VARIANTS, textClasses, type TextVariant } from '../config/typography';

export interface AppTextProps extends Pick<
  TextProps,
  'id' | 'className' | 'children' | 'aria-hidden' | 'aria-live'
> {
  variant?: TextVariant;
  muted?: boolean;
  /** A colour from the theme, where neither ink nor muted will do. */
  color?: string;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2;
  role?: 'alert';
  numberOfLines?: 2;
}

export default function AppText({
  variant = 'body',
  muted,
  color,
  level,
  role,
  className,
  ...rest
}: AppTextProps): ReactElement {
  return (
    <Text
      role={level ? 'heading' : role}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].grows}
      className={textClasses(variant, muted, className)}
      style={color ? { color } : undefined}
      {...rest}
    />
  );
}
