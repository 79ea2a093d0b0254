import medium from '@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf';
import bold from '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf';
import black from '@expo-google-fonts/figtree/900Black/Figtree_900Black.ttf';
import icons from '../assets/icons.ttf';
import { FONTS } from './theme';

export const ICON_FONT = 'FivefoldIcons';

export const FONT_FILES = {
  [FONTS.medium]: medium,
  [FONTS.bold]: bold,
  [FONTS.black]: black,
  [ICON_FONT]: icons,
};
