import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Look } from '../config/looks';
import { useLayout, useTheme } from '../hooks/display';
import { usePageEvent } from '../hooks/usePageEvent';
import Box from './Box';
import IconHeading from './IconHeading';

const MARGIN = 16;
const WIDEST = 460;

interface AppModalProps {
  title: string;
  look: Look;
  onDismiss: () => void;
  /** The buttons. They stay in view while the rest scrolls, unless large text needs the room. */
  actions: ReactNode;
  children: ReactNode;
}

/** A dialog, shown for as long as it is rendered. */
export default function AppModal({
  title,
  look,
  onDismiss,
  actions,
  children,
}: AppModalProps): ReactElement {
  const { card } = useTheme();
  const { cramped } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [aboveKeyboard, setAboveKeyboard] = useState(height);
  // The browser's Back.
  usePageEvent('popstate', onDismiss);

  // In points, because on iOS Paper shares these styles between two views, which breaks percentages.
  const frame = {
    width: Math.min(WIDEST, width - 2 * MARGIN),
    maxHeight: aboveKeyboard - top - bottom - 2 * MARGIN,
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: 28,
    backgroundColor: card,
  } as const;

  const footer = <Box className="gap-3 px-5 pb-5 pt-2.5">{actions}</Box>;
  const dialog = (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <View
        className="flex-1"
        onLayout={({ nativeEvent }) => setAboveKeyboard(nativeEvent.layout.height)}>
        <Dialog visible onDismiss={onDismiss} style={frame}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Box className="gap-4 px-5 pb-1.5">
              <IconHeading {...look} title={title} />
              {children}
            </Box>
            {cramped && footer}
          </ScrollView>
          {!cramped && footer}
        </Dialog>
      </View>
    </KeyboardAvoidingView>
  );

  // In a browser, Modal holds the keyboard's focus and hears Escape.
  return Platform.OS === 'web' ? (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      {dialog}
    </Modal>
  ) : (
    <Portal>{dialog}</Portal>
  );
}
