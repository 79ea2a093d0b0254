import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Box from './Box';

/** Keeps a screen clear of the status bar, the notch and the keyboard. */
export default function ScreenFrame({ children }: PropsWithChildren): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android is edge to edge, so it needs the padding too.
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <Box
        role="main"
        className="flex-1"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        {children}
      </Box>
    </KeyboardAvoidingView>
  );
}
