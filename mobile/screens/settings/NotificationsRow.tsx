import { useState, type ReactElement } from 'react';
import Box from '../../components/Box';
import IconSquare from '../../components/IconSquare';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import ProblemNotice from '../../components/ProblemNotice';
import TextLink from '../../components/TextLink';
import Toggle from '../../components/Toggle';
import { useAttempt } from '../../hooks/useAttempt';
import { notifier } from '../../services/push/notifier';
import { useStudent } from '../../stores/context';
import { setNotifications, useNotificationsAllowed } from '../../stores/notifications';

export default function NotificationsRow(): ReactElement {
  const student = useStudent();
  const allowed = useNotificationsAllowed();
  const [refused, setRefused] = useState(false);
  const change = useAttempt(async (on: boolean) =>
    setRefused(!(await setNotifications(student, on))),
  );

  const toggle = (
    <Toggle
      label="Allow notifications"
      on={Boolean(allowed) && student.profile.notificationsEnabled}
      onChange={change.run}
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
