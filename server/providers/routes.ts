import Type from 'typebox';
import {
  Provider,
  Providers,
  ProviderStart,
  SignedIn,
  TicketSignIn,
} from '@fivefold/core/shapes/auth';
import { NoContent } from '@fivefold/core/shapes/common';
import type { Routes } from '../parts';
import { signInFlow } from './flow';

export const providerRoutes: Routes = async (api, parts) => {
  const config = { openTo: 'anyone' } as const;

  api.get(
    '/auth/providers',
    { config, schema: { summary: 'Which providers are set up', response: { 200: Providers } } },
    async () => ({
      microsoft: Boolean(parts.providers.microsoft),
      google: Boolean(parts.providers.google),
    }),
  );

  for (const name of Provider.enum) {
    const flow = signInFlow(parts, name);

    api.get(
      `/auth/${name}/start`,
      {
        config,
        schema: {
          summary: 'Send a browser to the provider',
          querystring: ProviderStart,
          response: { 302: NoContent },
        },
      },
      async ({ query }, reply) => reply.redirect(await flow.start(query)),
    );

    api.get(
      `/auth/${name}/callback`,
      {
        config,
        schema: {
          summary: 'Send the browser on to returnTo, with #ticket or #problem',
          querystring: Type.Record(Type.String(), Type.String()),
          response: { 302: NoContent },
        },
      },
      async ({ query }, reply) => reply.redirect(await flow.finish(new URLSearchParams(query))),
    );

    api.post(
      `/auth/${name}`,
      {
        config,
        schema: {
          summary: 'Exchange a ticket for a session',
          body: TicketSignIn,
          response: { 200: SignedIn },
        },
      },
      ({ body }) => flow.redeem(body),
    );
  }
};
