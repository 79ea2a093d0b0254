import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { createStore } from 'zustand/vanilla';
import { ShownContext } from '../stores/useWhileShown';
import Curtain from './Curtain';

/** A screen out of sight keeps its state, but neither redraws nor takes the keyboard's focus. */
export default function WhileShown({ children }: PropsWithChildren): ReactElement {
  const focused = useIsFocused();
  const [shown] = useState(() => createStore(() => focused));
  useLayoutEffect(() => shown.setState(focused), [shown, focused]);
  return (
    <ShownContext value={shown}>
      <Curtain open={focused}>{children}</Curtain>
    </ShownContext>
  );
}
