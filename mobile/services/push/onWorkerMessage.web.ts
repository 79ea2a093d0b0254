import type { PushMessage } from '@fivefold/core/notifications';
import type { WorkerMessage } from './workerMessages';

export function onWorkerMessage(
  event: WorkerMessage['event'],
  handler: (message: PushMessage) => void,
): () => void {
  const hear = ({ data }: MessageEvent<WorkerMessage>): void => {
    if (data.event === event) handler(data.message);
  };
  navigator.serviceWorker?.addEventListener('message', hear);
  return () => navigator.serviceWorker?.removeEventListener('message', hear);
}
