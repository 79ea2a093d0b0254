import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { FastifyBaseLogger } from 'fastify';
import type { Provider } from '@fivefold/core/shapes/auth';
import type { Database } from './database/connection';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './notifications/PushSender';
import type { IdentityProvider } from './providers/identity';

export type Clock = () => Date;

/** Everything outside the server's own code. An entry point hands these in. */
export interface Parts extends Database {
  clock: Clock;
  log: FastifyBaseLogger;
  publicUrl: URL;
  mailer: Mailer;
  push: PushSender;
  providers: Partial<Record<Provider, IdentityProvider>>;
}

export type Routes = FastifyPluginAsyncTypebox<Parts>;
