import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import { Refusal } from '@fivefold/core/refusals';

/** Answers every failure as `{ code, message }`, and keeps the causes of our own to the log. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message } = asRefusal(error);
  if (code === 'server_error') request.log.error({ err: error }, 'request failed');
  void reply.code(status).send({ code, message });
}

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large');
  // To the app, 403 means only that the roster or licence check failed.
  if (status === 403 || status === 404) return new Refusal('not_found');
  return status < 500 ? new Refusal('invalid', error.message, status) : new Refusal('server_error');
}

export function explainInvalid([problem]: FastifySchemaValidationError[], part: string): Error {
  const field = problem?.instancePath.slice(1, 100).replaceAll('/', '.') || part;
  const allowed = problem?.params.allowedValues;
  if (Array.isArray(allowed)) return new Error(`${field} must be one of ${allowed.join(', ')}`);
  if (problem?.keyword === 'pattern') return new Error(`${field} is blank or not in a valid form`);
  return new Error(`${field} ${problem?.message ?? 'is not valid'}`);
}
