import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { Refusal } from '@fivefold/core/refusals';

interface WebAppOptions {
  /** The folder that the web build wrote. */
  root: string;
}

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const FILE_NAME = /\.\w+$/;

/** Serves the built web app: its files as they are, and its page for every screen's address. */
export const webApp: FastifyPluginAsync<WebAppOptions> = async (app, { root }) => {
  await app.register(helmet, {
    // The session token is in browser storage, so no script but our own may run.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  await app.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) => {
      const forGood = HASHED_NAME.test(path.slice(root.length));
      reply.header('cache-control', forGood ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.setNotFoundHandler(({ method, url }, reply) => {
    const [path = ''] = url.split('?');
    const isScreen = ['GET', 'HEAD'].includes(method) && !FILE_NAME.test(path);
    if (!isScreen) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
};
