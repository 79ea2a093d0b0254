import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform } from 'react-native';
import WhileShown from './WhileShown';

export const screenLayout = ({ children }: PropsWithChildren): ReactElement => (
  <WhileShown>{children}</WhileShown>
);

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // On the web, a card would throw away the layout of the screens beneath it.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};
