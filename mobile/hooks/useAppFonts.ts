import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_900Black } from '@expo-google-fonts/figtree/900Black';
import { useFonts } from 'expo-font';
import { ICON_FONT } from '../components/Icon';
import { FONTS } from '../config/theme';

/** True once the fonts have loaded or failed to: the system's font beats a blank screen. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [FONTS.medium]: Figtree_500Medium,
    [FONTS.bold]: Figtree_700Bold,
    [FONTS.black]: Figtree_900Black,
    ...ICON_FONT,
  });
  return loaded || error !== null;
}
