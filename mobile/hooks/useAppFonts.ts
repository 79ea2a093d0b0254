import { useFonts } from 'expo-font';
import { FONT_FILES } from '../config/fontFiles';

/** True once the fonts have loaded or failed to: the system's font beats a blank screen. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}
