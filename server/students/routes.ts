import { Access } from '@fivefold/core/shapes/account';
import type { Routes } from '../parts';
import { describeSchool } from '../schools/schools';
import { callersProfile } from './profiles';

export const studentRoutes: Routes = async (api, { db, clock }) => {
  api.get(
    '/me/access',
    { schema: { summary: 'Check the roster and the licence', response: { 200: Access } } },
    async (request) => ({
      profile: await callersProfile(db, request),
      school: await describeSchool(db, request.student.schoolId, clock()),
      serverTime: clock().toISOString(),
    }),
  );
};
