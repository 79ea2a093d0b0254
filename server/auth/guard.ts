import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '@fivefold/core/refusals';
import type { Parts } from '../parts';
import { digest } from './secrets';
import { resumeSession, type Session, type Student } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who else may call a route. Without this, only a rostered student of a licensed school. */
    openTo?: 'anyone' | 'anySession';
    /** Set on a route whose own statement checks the session, and which calls `admit` if that fails. */
    guardsItself?: true;
  }
  interface FastifyRequest {
    session: Session;
    student: Student;
  }
}

export function tokenHashOf({ headers }: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('no_session');
  return digest(token);
}

/** Refuses the request, or gives it its session and student. */
export async function admit(request: FastifyRequest, parts: Parts): Promise<void> {
  const session = await resumeSession(parts, tokenHashOf(request), parts.clock());
  if (!session) throw new Refusal('no_session');
  request.session = session;

  if (request.routeOptions.config.openTo === 'anySession') return;
  if (typeof session.access === 'string') throw new Refusal(session.access);
  request.student = session.access;
}

export function guardRoutes(api: FastifyInstance, parts: Parts): void {
  api.decorateRequest('session').decorateRequest('student');

  api.addHook('onRequest', async (request) => {
    const { openTo, guardsItself } = request.routeOptions.config;
    if (openTo !== 'anyone' && !guardsItself) await admit(request, parts);
  });
}
