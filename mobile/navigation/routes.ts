import type { NavigatorScreenParams } from '@react-navigation/native';

export type SectionParams = {
  Hub: undefined;
  Report: { cycle?: number } | undefined;
  Menu: undefined;
};

export type StudentParams = {
  Sections: NavigatorScreenParams<SectionParams>;
  Questionnaire: undefined;
};

export type SignedOutParams = {
  SignIn: undefined;
};
