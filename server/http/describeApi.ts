import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { ErrorBody } from '@fivefold/core/shapes/common';

/** Serves an OpenAPI description of the routes added after it, from the schemas that check them. */
export async function describeApi(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fivefold', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: {
        ...schema,
        hide: !schema,
        security: route.config?.openTo === 'anyone' ? [] : [{ session: [] }],
        response: { ...(schema?.response as object), '4xx': ErrorBody },
      },
    }),
  });
  api.get('/openapi.json', { config: { openTo: 'anyone' } }, () => api.swagger());
}
