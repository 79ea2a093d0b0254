import {
  CommonActions,
  NavigationContainerRefContext,
  useNavigation,
} from '@react-navigation/native';
import { use, useMemo } from 'react';
import type { SectionName } from '../config/looks';
import type { SectionParams, StudentParams } from './routes';

type DetailName = Exclude<keyof StudentParams, 'Sections'>;

export interface Go {
  /** Shows a section, closing whatever was open above the sections. */
  to<Name extends SectionName>(section: Name, params?: SectionParams[Name]): void;
  /** Opens a screen above the current one. */
  open<Name extends DetailName>(screen: Name, params?: StudentParams[Name]): void;
  /** Goes back or, for a screen that a link opened, to the section given. */
  back(otherwise: SectionName): void;
}

export function useGo(): Go {
  const navigation = useNavigation();
  const root = use(NavigationContainerRefContext);
  return useMemo(() => {
    const to: Go['to'] = (screen, params) => {
      // With nothing to close, the tabs are told directly: by way of the stack, everything redraws twice.
      if (root?.getRootState()?.index === 0) root.dispatch(CommonActions.navigate(screen, params));
      else
        navigation.dispatch(CommonActions.navigate('Sections', { screen, params }, { pop: true }));
    };
    return {
      to,
      open: (screen, params) => navigation.dispatch(CommonActions.navigate(screen, params)),
      back: (otherwise) => (navigation.canGoBack() ? navigation.goBack() : to(otherwise)),
    };
  }, [navigation, root]);
}
