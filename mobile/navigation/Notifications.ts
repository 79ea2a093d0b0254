import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { notifier } from '../services/push/notifier';
import { stopPush } from '../services/push/stopPush';
import { onWake } from '../services/wakeups';
import { useApp, useStudent } from '../stores/context';
import { checkPermission, startNotifying, useNotificationsAllowed } from '../stores/notifications';
import { showToast } from '../stores/toast';

/** Keeps this device's notifications in step with the setting, and opens what a tap on one names. */
export default function Notifications(): null {
  const { push } = useApp();
  const { profile, api, records, kept } = useStudent();
  const allowed = useNotificationsAllowed();
  const wanted = profile.notificationsEnabled && allowed;
  const open = useLinkTo();

  useEffect(() => {
    void checkPermission();
    // The student may be coming back from the system's settings.
    return onWake(checkPermission);
  }, []);

  useEffect(() => {
    if (wanted) return startNotifying({ api, records, kept }, push);
    if (wanted === false) stopPush(push);
  }, [wanted, api, records, kept, push]);

  useEffect(() => notifier.onTap(open), [open]);

  useEffect(
    () =>
      push.onReceive(({ title, path }) => {
        void records.sync();
        showToast(title, { label: 'Open', onPress: () => open(path) });
      }),
    [push, records, open],
  );

  return null;
}
