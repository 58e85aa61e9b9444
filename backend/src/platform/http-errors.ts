import type { FastifyError } from 'fastify';

import { isRefusalCode } from '@/locales/refusals';

import { Refusal } from './refusal';

export const MAX_BODY_MEGABYTES = 1;

/** The refusal for an error that the caller caused. Any other error is the server's own. */
export function asRefusal(error: FastifyError | Refusal): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const [problem] = error.validation ?? [];
  if (problem) {
    const code = isRefusalCode(problem.message) ? problem.message : 'server.invalid';
    return error.validationContext === 'params'
      ? new Refusal(404, 'server.notFound')
      : new Refusal(400, code, { field: problem.instancePath.slice(1) });
  }
  if (error.statusCode === 413) return new Refusal(413, 'server.tooLarge', { megabytes: MAX_BODY_MEGABYTES });
  if (error.statusCode && error.statusCode < 500) return new Refusal(error.statusCode, 'server.unreadable');
  return undefined;
}
