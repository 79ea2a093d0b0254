import type { ReactElement } from 'react';
import { OFFLINE_LOOK, PROBLEM_LOOK } from '../config/looks';
import { useRecords } from '../stores/useRecords';
import Notice from './Notice';

export default function SyncNotice(): ReactElement | null {
  const connection = useRecords((state) => state.connection);
  const full = useRecords(({ unsent }) => unsent.some(({ onDevice }) => onDevice === 'noRoom'));

  if (full) {
    return (
      <Notice
        {...PROBLEM_LOOK}
        title="Not saved: this device is full"
        detail="Keep Fivefold open and connect, so that your changes can be sent."
      />
    );
  }
  if (connection === 'online') return null;
  return (
    <Notice
      {...OFFLINE_LOOK}
      title={connection === 'offline' ? 'You’re offline' : 'Fivefold is having trouble'}
      detail="Carry on. Your work is kept on this device."
    />
  );
}
