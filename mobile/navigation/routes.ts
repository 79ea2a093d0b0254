import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Dimension } from '@fivefold/core/dimensions';

export type SectionParams = {
  Hub: undefined;
  Report: { cycle?: number } | undefined;
  Activities: { dimension?: Dimension } | undefined;
  Assignments: undefined;
  Planner: undefined;
  Calendar: undefined;
  Revision: undefined;
  Settings: undefined;
  Menu: undefined;
};

export type StudentParams = {
  Sections: NavigatorScreenParams<SectionParams>;
  Questionnaire: undefined;
  Activity: { id: string };
  Homework: { id: string };
  Comment: { id: string };
  ChangePassword: undefined;
  Privacy: undefined;
};

export type SignedOutParams = {
  SignIn: undefined;
  SetPassword: undefined;
  Privacy: undefined;
};
