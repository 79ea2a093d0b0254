import { StudentProfile } from '@fivefold/core/shapes/account';
import type { Routes } from '../parts';
import { callersProfile } from '../students/profiles';
import { cancelDeletion, requestDeletion } from './requests';

export const deletionRoutes: Routes = async (api, { db, clock }) => {
  const response = { 200: StudentProfile };

  api.post(
    '/me/deletion-request',
    { schema: { summary: 'Ask for the account to be deleted', response } },
    async (request) => {
      await requestDeletion(db, request.student.id, clock());
      return callersProfile(db, request);
    },
  );

  api.delete(
    '/me/deletion-request',
    { schema: { summary: 'Cancel that request', response } },
    async (request) => {
      await cancelDeletion(db, request.student.id);
      return callersProfile(db, request);
    },
  );
};
