import { useIsFocused } from '@react-navigation/native';
import { Activity, type PropsWithChildren, type ReactElement } from 'react';

/** A section out of sight keeps its state, but neither redraws nor takes the keyboard's focus. */
export default function WhileShown({ children }: PropsWithChildren): ReactElement {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
