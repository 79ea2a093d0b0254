import type { PerDimension } from '@fivefold/core/dimensions';
import type { IconName } from './icons';
import type { HueName } from './theme';

export interface Look {
  hue: HueName;
  icon: IconName;
}

export const DIMENSION_LOOKS: PerDimension<Look> = {
  V: { hue: 'violet', icon: 'telescope' },
  E: { hue: 'orange', icon: 'fire' },
  S: { hue: 'blue', icon: 'view-dashboard' },
  P: { hue: 'green', icon: 'bullseye' },
  A: { hue: 'pink', icon: 'white-balance-sunny' },
};

/** The app's sections, in the side rail's order. */
export const SECTION_LOOKS = {
  Hub: { hue: 'amber', icon: 'home' },
  Report: { hue: 'violet', icon: 'chart-box' },
  Activities: { hue: 'orange', icon: 'lightbulb-on' },
  Assignments: { hue: 'green', icon: 'clipboard-text' },
  Planner: { hue: 'blue', icon: 'checkbox-marked' },
  Calendar: { hue: 'pink', icon: 'calendar-month' },
  Revision: { hue: 'cyan', icon: 'brain' },
  Settings: { hue: 'amber', icon: 'cog' },
  Menu: { hue: 'amber', icon: 'view-grid' },
} satisfies Record<string, Look>;

export type SectionName = keyof typeof SECTION_LOOKS;
export const SECTION_NAMES = Object.keys(SECTION_LOOKS) as SectionName[];

export const QUESTIONNAIRE_LOOK: Look = { hue: 'amber', icon: 'clipboard-edit' };
export const OFFLINE_LOOK: Look = { hue: 'amber', icon: 'cloud-off-outline' };
export const PROBLEM_LOOK: Look = { hue: 'red', icon: 'alert-circle-outline' };
export const HOMEWORK_LOOK: Look = { hue: 'green', icon: 'book-open-page-variant' };
export const COMMENT_LOOK: Look = { hue: 'violet', icon: 'message-text' };
export const PRIVACY_LOOK: Look = { hue: 'blue', icon: 'shield-check-outline' };
