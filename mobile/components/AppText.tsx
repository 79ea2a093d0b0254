import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { FONTS } from '../config/theme';

const face = (name: string): { fontFamily: string } => ({
  fontFamily: Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name,
});

export const faces = StyleSheet.create({
  medium: face(FONTS.medium),
  bold: face(FONTS.bold),
  black: face(FONTS.black),
});

// Headings are large already, so they grow by less than body text when the text size is raised.
const VARIANTS = {
  title: {
    face: faces.black,
    grows: 1.2,
    classes: 'text-[30px] leading-[1.15] tracking-[-0.6px] web:text-[calc(24px+0.375rem)]',
  },
  statement: {
    face: faces.black,
    grows: 1.4,
    classes: 'text-[26px] leading-[1.2] tracking-[-0.4px] web:text-[calc(18px+0.5rem)]',
  },
  heading: {
    face: faces.black,
    grows: 1.6,
    classes: 'text-[20px] leading-[1.25] tracking-[-0.2px] web:text-[calc(8px+0.75rem)]',
  },
  label: { face: faces.bold, grows: 2, classes: 'text-[1rem] leading-[1.3]' },
  body: { face: faces.medium, grows: 2, classes: 'text-[0.9375rem] leading-[1.45]' },
  strong: { face: faces.bold, grows: 2, classes: 'text-[0.9375rem] leading-[1.3]' },
  day: {
    face: faces.bold,
    grows: 1.5,
    classes: 'text-[15px] leading-[1.2] web:text-[calc(7px+0.5rem)]',
  },
  caption: { face: faces.medium, grows: 2, classes: 'text-[0.8125rem] leading-[1.35]' },
  tag: { face: faces.bold, grows: 2, classes: 'text-[0.75rem] leading-[1.35]' },
  eyebrow: {
    face: faces.bold,
    grows: 2,
    classes: 'text-[0.75rem] uppercase leading-[1.35] tracking-[1.3px]',
  },
};

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  muted?: boolean;
  /** A colour from the theme, where neither ink nor muted will do. */
  color?: string;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
  ref?: Ref<Text>;
}

export default function AppText({
  variant = 'body',
  muted,
  color,
  level,
  className = '',
  style,
  ...rest
}: AppTextProps): ReactElement {
  const { face, grows, classes } = VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={grows}
      className={`${classes} ${muted ? 'text-muted' : 'text-ink'} ${className}`}
      style={[face, color ? { color } : null, style]}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
    />
  );
}
