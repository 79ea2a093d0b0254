import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { SECOND } from '@fivefold/core/durations';
import { hideToast, useToast } from '../stores/toast';

const styles = StyleSheet.create({
  // Above the dock and the floating button.
  wrapper: { bottom: 84, maxWidth: 460, alignSelf: 'center', paddingHorizontal: 12 },
});

export default function Toast(): ReactElement | null {
  const { toast } = useToast();
  // One student's message is never left for the next.
  useEffect(() => hideToast, []);

  return (
    toast && (
      <Snackbar
        key={toast.id}
        visible
        duration={(toast.action ? 8 : 3) * SECOND}
        action={toast.action}
        onDismiss={hideToast}
        wrapperStyle={styles.wrapper}>
        {toast.message}
      </Snackbar>
    )
  );
}
