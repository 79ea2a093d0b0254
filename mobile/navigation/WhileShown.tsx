import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { Activity, type PropsWithChildren, type ReactElement } from 'react';
import { Platform } from 'react-native';

/** A section out of sight keeps its state, but neither redraws nor takes the keyboard's focus. */
export default function WhileShown({ children }: PropsWithChildren): ReactElement {
  const { key } = useRoute();
  const current = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const uncovered = useIsFocused();
  // On a phone, the current section shows beneath a screen as that slides in and out.
  const shown = Platform.OS === 'web' ? uncovered : current;
  return <Activity mode={shown ? 'visible' : 'hidden'}>{children}</Activity>;
}
