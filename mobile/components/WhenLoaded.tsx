import type { ReactNode } from 'react';
import { OFFLINE_LOOK } from '../config/looks';
import { useAttempt } from '../hooks/useAttempt';
import type { TableName } from '../services/sync/tables';
import { useApp } from '../stores/context';
import { useLoaded } from '../stores/loaded';
import { useRecords } from '../stores/useRecords';
import Button from './Button';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

interface WhenLoadedProps {
  tables: TableName[];
  children: ReactNode;
}

/** Holds a screen back until the device has its data, so that "not here yet" never reads as "none". */
export default function WhenLoaded({ tables, children }: WhenLoadedProps): ReactNode {
  const loaded = useLoaded(tables);
  const connection = useRecords((state) => state.connection);
  const retry = useAttempt(useApp().session.refresh);

  if (loaded) return children;
  if (connection === 'online') return <Skeleton />;
  return (
    <EmptyState
      look={OFFLINE_LOOK}
      title="This hasn’t loaded yet"
      detail={
        connection === 'offline'
          ? 'Connect once, and after that it will open offline too.'
          : 'The problem is at our end. Try again in a minute.'
      }>
      <Button label="Try again" icon="refresh" busy={retry.busy} onPress={retry.run} />
    </EmptyState>
  );
}
