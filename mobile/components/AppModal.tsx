import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import type { Look } from '../config/looks';
import { useLayout, useTheme } from '../hooks/display';
import AppText from './AppText';
import IconSquare from './IconSquare';

interface AppModalProps {
  title: string;
  look: Look;
  onDismiss: () => void;
  children: ReactNode;
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 460,
    maxHeight: '94%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: 28,
  },
});

/** A dialog, shown for as long as it is rendered. The native modal around it holds the focus. */
export default function AppModal({
  title,
  look,
  onDismiss,
  children,
}: AppModalProps): ReactElement {
  const { card } = useTheme();
  const { cramped } = useLayout();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="flex-1">
          <Dialog visible onDismiss={onDismiss} style={[styles.dialog, { backgroundColor: card }]}>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-4 px-5 pb-5">
                <View className="flex-row items-center gap-3">
                  {!cramped && <IconSquare {...look} />}
                  <AppText variant="heading" level={2} className="flex-1">
                    {title}
                  </AppText>
                </View>
                {children}
              </View>
            </ScrollView>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
