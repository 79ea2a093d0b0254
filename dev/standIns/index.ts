import escape from 'escape-html';
import type { FastifyPluginAsync } from 'fastify';
import type { PushMessage } from '@fivefold/core/notifications';
import { smtpMailer, type Mail } from '@fivefold/server/mail/mailer';
import type { SendPush } from '@fivefold/server/notifications/PushSender';
import type { Parts } from '@fivefold/server/parts';
import { startIdentityProvider } from './identityProvider';
import { startMailbox } from './mailbox';
import { page } from './page';

interface StandIns {
  parts: Pick<Parts, 'mailer' | 'push' | 'providers'>;
  /** Shows the mail, and hands pushes to the app's local PushService. */
  routes: FastifyPluginAsync;
}

export async function startStandIns(publicUrl: URL): Promise<StandIns> {
  const mails: Mail[] = [];
  const smtpUrl = await startMailbox((mail) => {
    mails.unshift(mail);
    console.log(`\nMail to ${mail.to}:\n${mail.text}`);
  });

  const pushes = new Map<string, PushMessage[]>();
  const send: SendPush = async ({ token }, message) => {
    pushes.set(token, [...(pushes.get(token) ?? []), message]);
    return 'sent';
  };

  return {
    parts: {
      mailer: smtpMailer(smtpUrl, 'Fivefold <fivefold@larkfield.example>'),
      push: { web: { publicKey: 'local', send }, phones: { send } },
      providers: {
        microsoft: await startIdentityProvider('microsoft', publicUrl),
        google: await startIdentityProvider('google', publicUrl),
      },
    },
    async routes(app) {
      app.get('/dev/mail', (_request, reply) => {
        const shown = mails.map(
          ({ to, text }) => `<h2>To ${escape(to)}</h2><pre>${escape(text)}</pre>`,
        );
        return reply.type('text/html').send(page('Mail', shown.join('') || '<p>Nothing yet.</p>'));
      });
      app.get<{ Params: { token: string } }>(
        '/dev/push/:token',
        ({ params }) => pushes.get(params.token)?.splice(0) ?? [],
      );
    },
  };
}
