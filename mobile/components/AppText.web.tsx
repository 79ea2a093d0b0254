import type { ReactElement } from 'react';
import { textClasses } from '../config/typography';
import type { AppTextProps } from './AppText';

/** Plain HTML, since text is most of every screen and React Native's Text costs several times more. */
export default function AppText({
  variant = 'body',
  muted,
  color,
  level,
  numberOfLines,
  className,
  ...rest
}: AppTextProps): ReactElement {
  const Tag = level ? (`h${level}` as const) : 'span';
  return (
    <Tag
      dir="auto"
      tabIndex={level === 1 ? -1 : undefined}
      className={`words ${numberOfLines ? 'web:line-clamp-2' : ''} ${textClasses(variant, muted, className)}`}
      style={{ color }}
      {...rest}
    />
  );
}
