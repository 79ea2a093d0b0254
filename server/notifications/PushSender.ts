import type { PushMessage } from '@fivefold/core/notifications';
import type { DeviceToken } from '@fivefold/core/shapes/account';

/** Gives `dead` for a token that will never work again. Rejects when it is worth another try. */
export type SendPush = (device: DeviceToken, message: PushMessage) => Promise<'sent' | 'dead'>;

/** The ways of pushing that the operator has set up. */
export interface PushSender {
  web?: { publicKey: string; send: SendPush };
  phones?: { send: SendPush };
}
