import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { SECTION_NAMES, type SectionName } from '../config/looks';
import type { SignedOutParams, StudentParams } from './routes';
import { keepWantedPath, takeWantedPath } from './wantedPath';

export const sectionPath = (section: SectionName): string =>
  section === 'Hub' ? '' : section.toLowerCase();

const SIGN_IN_PATH = /^\/?sign-in/;

export const signedOutLinks = (): LinkingOptions<SignedOutParams> => ({
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'SignIn',
    screens: { SignIn: 'sign-in', SetPassword: 'sign-in/set-password', Privacy: 'privacy' },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    if (!state) keepWantedPath(path);
    return state;
  },
});

export const studentLinks = (wanted = takeWantedPath()): LinkingOptions<StudentParams> => ({
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Sections',
    screens: {
      Sections: {
        screens: {
          ...Object.fromEntries(SECTION_NAMES.map((name) => [name, sectionPath(name)])),
          Report: { path: sectionPath('Report'), parse: { cycle: Number } },
        },
      },
      Questionnaire: 'questionnaire',
      Activity: 'activities/:id',
      Homework: 'homework/:id',
      Comment: 'comments/:id',
      ChangePassword: 'settings/password',
      Privacy: 'privacy',
    },
  },
  // A link that had to wait for sign-in opens once the student is in: on a phone, then on the web.
  ...(wanted && { getInitialURL: () => createURL(wanted) }),
  getStateFromPath: (path, config) =>
    getStateFromPath(SIGN_IN_PATH.test(path) ? (wanted ?? '/') : path, config),
});
