import createIconSet from '@expo/vector-icons/createIconSet';
import { memo, type ReactElement } from 'react';
import glyphs from '../assets/icons.json';
import iconFont from '../assets/icons.ttf';
import type { IconName } from '../config/icons';

const Glyph = createIconSet(glyphs, 'FivefoldIcons', iconFont);

export const ICON_FONT = Glyph.font;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Always decoration: what it means is said by the text or label beside it. */
export default memo(function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  return <Glyph name={name} color={color} size={size} aria-hidden />;
});
