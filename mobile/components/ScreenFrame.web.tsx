import type { PropsWithChildren, ReactElement } from 'react';

/** The browser makes room for the keyboard itself, and index.html's styles keep clear of the notch. */
export default function ScreenFrame({ children }: PropsWithChildren): ReactElement {
  return <main className="box relative flex-1">{children}</main>;
}
