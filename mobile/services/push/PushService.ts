import type { PushMessage } from '@fivefold/core/notifications';
import type { DeviceToken, PushSetup } from '@fivefold/core/shapes/account';

/** How messages from the server reach this device. */
export interface PushService {
  /** Gives the token to send to, or null where push is not set up. `kept`: the sign-in outlasts the browser. */
  register(setup: PushSetup, kept: boolean): Promise<DeviceToken | null>;
  unregister(): Promise<void>;
  /** Hears messages that arrive while the app is open, until the returned function is called. */
  onReceive(handler: (message: PushMessage) => void): () => void;
}

/** The system's own notifications: its permission, showing one, and taps on them. */
export interface Notifier {
  isAllowed(): Promise<boolean>;
  /** Must be called from a tap. */
  askPermission(): Promise<boolean>;
  show(message: PushMessage): Promise<void>;
  onTap(open: (path: string) => void): () => void;
  /** What to do after a refusal. */
  howToAllow: string;
  openSettings?: () => Promise<void>;
}
