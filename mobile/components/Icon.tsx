import createIconSet from '@expo/vector-icons/createIconSet';
import { memo, type ReactElement } from 'react';
import glyphs from '../assets/icons.json';
import { FONT_FILES, ICON_FONT } from '../config/fontFiles';
import type { IconName } from '../config/icons';

const Glyph = createIconSet(glyphs, ICON_FONT, FONT_FILES[ICON_FONT]);

export interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Always decoration: what it means is said by the text or label beside it. */
export default memo(function Icon({ name, color, size = 22 }: IconProps): ReactElement {
  return <Glyph name={name} color={color} size={size} aria-hidden />;
});
