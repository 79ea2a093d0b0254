import type { FastifyInstance } from 'fastify';
import { Refusal } from '@fivefold/core/refusals';
import type { Parts } from '../parts';
import { digest } from './secrets';
import { resumeSession, type Session, type Student } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who else may call a route. Without this, only a rostered student of a licensed school. */
    openTo?: 'anyone' | 'anySession';
  }
  interface FastifyRequest {
    session: Session;
    student: Student;
  }
}

export function guardRoutes(api: FastifyInstance, parts: Parts): void {
  api.decorateRequest('session').decorateRequest('student');

  api.addHook('onRequest', async (request) => {
    const { openTo } = request.routeOptions.config;
    if (openTo === 'anyone') return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await resumeSession(parts, digest(token), parts.clock()));
    if (!session) throw new Refusal('no_session');
    request.session = session;
    if (openTo === 'anySession') return;

    if (typeof session.access === 'string') throw new Refusal(session.access);
    request.student = session.access;
  });
}
