import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../config/icons';
import type { SectionName } from '../config/looks';

export const DOCKED: { section: SectionName; restingIcon: IconName }[] = [
  { section: 'Hub', restingIcon: 'home-outline' },
  { section: 'Report', restingIcon: 'chart-box-outline' },
  { section: 'Assignments', restingIcon: 'clipboard-text-outline' },
  { section: 'Menu', restingIcon: 'view-grid-outline' },
];

export const isDocked = (name: string): boolean => DOCKED.some(({ section }) => section === name);

/** The room to leave under a section, for the dock or a floating button. */
export function useDockClearance(): number {
  return useSafeAreaInsets().bottom + 104;
}
