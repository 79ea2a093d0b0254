import {
  DeviceToken,
  PushSetup,
  StudentProfile,
  StudentSettings,
} from '@fivefold/core/shapes/account';
import { NoContent } from '@fivefold/core/shapes/common';
import type { Routes } from '../parts';
import { callersProfile } from '../students/profiles';
import { registerDevice, removeDevice, setNotifications } from './devices';

export const notificationRoutes: Routes = async (api, { db, push }) => {
  api.get(
    '/push',
    { schema: { summary: 'Which kinds of push are set up', response: { 200: PushSetup } } },
    async () => ({
      webPushKey: push.web?.publicKey ?? null,
      phones: Boolean(push.phones),
    }),
  );

  api.put(
    '/me/settings',
    {
      schema: {
        summary: 'Turn notifications on, or off and delete every token',
        body: StudentSettings,
        response: { 200: StudentProfile },
      },
    },
    async (request) => {
      await setNotifications(db, request.student.id, request.body.notificationsEnabled);
      return callersProfile(db, request);
    },
  );

  const aboutToken = { body: DeviceToken, response: { 204: NoContent } };

  api.post(
    '/me/device-tokens',
    { schema: { ...aboutToken, summary: 'Register this session’s device' } },
    async ({ student, session, body }, reply) => {
      await registerDevice(db, student.id, session.tokenHash, body);
      return reply.code(204).send(null);
    },
  );

  api.delete(
    '/me/device-tokens',
    { config: { openTo: 'anySession' }, schema: { ...aboutToken, summary: 'Remove a device' } },
    async ({ session, body }, reply) => {
      await removeDevice(db, session.tokenHash, body.token);
      return reply.code(204).send(null);
    },
  );
};
