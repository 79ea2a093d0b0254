import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { MINUTE } from '@fivefold/core/durations';
import { apiRoutes } from './http/api';
import { answerError, explainInvalid } from './http/errors';
import type { Parts } from './parts';

const MAX_BODY_BYTES = 64 * 1024;

export function buildServer(parts: Parts): FastifyInstance {
  const app = Fastify({
    loggerInstance: parts.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    return503OnClosing: false,
    requestTimeout: MINUTE,
    // Otherwise null would pass as 0, and true as 1.
    ajv: { customOptions: { coerceTypes: false } },
    schemaErrorFormatter: explainInvalid,
    frameworkErrors: answerError,
  });

  app.setErrorHandler(answerError);
  // The route's pattern, never the address asked for or the caller's: those identify a child.
  app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
    const ms = Math.round(reply.elapsedTime);
    log.info({ method, route: routeOptions.url, status: reply.statusCode, ms }, 'request');
    done();
  });
  void app.register(async (api) => api.register(apiRoutes, parts), { prefix: '/api' });
  return app;
}
