import { useEffect, type ReactElement } from 'react';
import { SECOND } from '@fivefold/core/durations';
import { FLOATING_SHADOW, inverseOf } from '../config/theme';
import { useTheme } from '../hooks/display';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useDockClearance } from '../navigation/dockLayout';
import { hideToast, useToast, type ToastContent } from '../stores/toast';
import AppText from './AppText';
import Box from './Box';
import TextLink from './TextLink';

// Not Paper's Snackbar, which insists on the native animation driver that browsers lack.
function Bar({ message, action }: ToastContent): ReactElement {
  const inverse = inverseOf(useTheme());
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(hideToast, (action ? 10 : 3) * SECOND);
    return () => clearTimeout(timer);
  }, [message, action]);

  return (
    <Box
      className="min-h-13 flex-row items-center gap-2 rounded-2xl bg-ink py-1 pl-4 pr-1"
      style={{ boxShadow: FLOATING_SHADOW }}>
      <AppText variant="strong" color={inverse.ink} className="flex-1">
        {message}
      </AppText>
      {action && (
        <TextLink
          label={action.label}
          color={inverse.amber.text}
          className="px-3"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </Box>
  );
}

/** A short message above the dock. One with no action lets taps through. */
export default function Toast(): ReactElement {
  const { toast } = useToast();
  // One student's message is never left for the next.
  useEffect(() => hideToast, []);
  return (
    <Box
      role="status"
      className={`absolute w-[90%] max-w-[440px] self-center ${toast?.action ? '' : 'pointer-events-none'}`}
      style={{ bottom: useDockClearance() - 12 }}>
      {toast && <Bar {...toast} />}
    </Box>
  );
}
