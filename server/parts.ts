import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './database/connection';

export type Clock = () => Date;

/** Everything outside the server's own code. An entry point hands these in. */
export interface Parts extends Database {
  clock: Clock;
  log: FastifyBaseLogger;
}

export type Routes = FastifyPluginAsyncTypebox<Parts>;
