import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export interface ScrollerProps extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  /** Names what it shows. When that changes, it goes back to the top. */
  page?: string;
  /** Names what has been added at the end. When that changes, it goes there. */
  latest?: string;
}

/** Fills its place and scrolls up and down. */
export default function Scroller({ page, latest, ...rest }: ScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [page]);
  useEffect(() => {
    if (latest) requestAnimationFrame(() => scroller.current?.scrollToEnd({ animated: false }));
  }, [latest]);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      {...rest}
    />
  );
}
