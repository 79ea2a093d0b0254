import compress from '@fastify/compress';
import etag from '@fastify/etag';
import { Refusal } from '@fivefold/core/refusals';
import { activityRoutes } from '../activities/routes';
import { assignmentRoutes } from '../assignments/routes';
import { guardRoutes } from '../auth/guard';
import { authRoutes } from '../auth/routes';
import { cycleRoutes } from '../cycles/routes';
import { deletionRoutes } from '../deletion/routes';
import { notificationRoutes } from '../notifications/routes';
import type { Routes } from '../parts';
import { planningRoutes } from '../planning/routes';
import { providerRoutes } from '../providers/routes';
import { questionnaireRoutes } from '../questionnaire/routes';
import { reportRoutes } from '../reports/routes';
import { studentRoutes } from '../students/routes';
import { describeApi } from './describeApi';
import { healthRoutes } from './health';

const FEATURES: Routes[] = [
  healthRoutes,
  authRoutes,
  providerRoutes,
  studentRoutes,
  notificationRoutes,
  deletionRoutes,
  cycleRoutes,
  questionnaireRoutes,
  reportRoutes,
  activityRoutes,
  assignmentRoutes,
  planningRoutes,
];

// School computers are shared, so no answer may rest in a browser's cache.
const PRIVATE_DATA = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

export const apiRoutes: Routes = async (api, parts) => {
  // Many clients name JSON on every request, even one with no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null)),
  );

  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers(PRIVATE_DATA);
    done();
  });
  guardRoutes(api, parts);
  await api.register(etag, { weak: true });
  await api.register(compress, { threshold: 4096, globalDecompression: false });

  await describeApi(api);
  for (const routes of FEATURES) await api.register(routes, parts);
  api.all('/*', { config: { openTo: 'anyone' } }, () => {
    throw new Refusal('not_found');
  });
};
