import type { ReactNode } from 'react';

export interface CurtainProps {
  open: boolean;
  children: ReactNode;
}

/** On a phone, the navigators hide screens and move the screen reader themselves. */
export default function Curtain({ children }: CurtainProps): ReactNode {
  return children;
}
