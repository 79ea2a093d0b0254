import type { ReactElement } from 'react';
import glyphs from '../assets/icons.json';
import { ICON_FONT } from '../config/fontFiles';
import type { IconProps } from './Icon';

/** One element, where the icon set draws six components. */
export default function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  return (
    <span
      aria-hidden
      className="shrink-0 select-none"
      style={{ color, font: `${size}px/1 ${ICON_FONT}` }}>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
