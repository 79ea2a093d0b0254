import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Switch } from 'react-native-paper';
import Box from '../../components/Box';
import IconSquare from '../../components/IconSquare';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import ProblemNotice from '../../components/ProblemNotice';
import TextLink from '../../components/TextLink';
import { WHITE } from '../../config/theme';
import { useTheme } from '../../hooks/display';
import { useAttempt } from '../../hooks/useAttempt';
import { notifier } from '../../services/push/notifier';
import { useStudent } from '../../stores/context';
import { setNotifications, useNotificationsAllowed } from '../../stores/notifications';

// Left alone, the web's switch is small and has a teal thumb.
const ON_THE_WEB = Platform.OS === 'web' && {
  activeThumbColor: WHITE,
  style: { height: 28, width: 52 },
};

export default function NotificationsRow(): ReactElement {
  const student = useStudent();
  const { green, faint } = useTheme();
  const allowed = useNotificationsAllowed();
  const [refused, setRefused] = useState(false);
  const change = useAttempt(async (on: boolean) =>
    setRefused(!(await setNotifications(student, on))),
  );

  const toggle = (
    <Switch
      aria-label="Allow notifications"
      value={Boolean(allowed) && student.profile.notificationsEnabled}
      onValueChange={change.run}
      thumbColor={WHITE}
      trackColor={{ true: green.gradient[0], false: faint }}
      {...ON_THE_WEB}
    />
  );
  return (
    <>
      <ListRow
        leading={<IconSquare hue="amber" icon="bell-outline" />}
        title="Allow notifications"
        detail={change.busy ? 'One moment…' : 'New homework and comments'}
        trailing={toggle}
      />
      {refused && !allowed && (
        <Box className="pb-3">
          <Notice
            hue="amber"
            icon="bell-outline"
            title="Notifications are blocked here"
            detail={notifier.howToAllow}
          />
          {notifier.openSettings && (
            <TextLink label="Open system settings" onward onPress={notifier.openSettings} />
          )}
        </Box>
      )}
      {change.error !== null && (
        <Box className="pb-3">
          <ProblemNotice error={change.error} />
        </Box>
      )}
    </>
  );
}
