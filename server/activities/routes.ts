import Type from 'typebox';
import { Activities, ActivityEdit, ActivityProgress } from '@fivefold/core/shapes/activities';
import { Key } from '@fivefold/core/shapes/common';
import type { Routes } from '../parts';
import { ACTIVITIES } from '../programme/activities';
import { listProgress, saveProgress } from './progress';

export const activityRoutes: Routes = async (api, { db, clock }) => {
  api.get(
    '/activities',
    {
      schema: {
        summary: 'Every activity, and the student’s progress',
        response: { 200: Activities },
      },
    },
    async ({ student }) => ({
      activities: ACTIVITIES,
      progress: await listProgress(db, student.id),
    }),
  );

  api.put(
    '/activity-progress/:activityId',
    {
      schema: {
        summary: 'Save reflections and state; gives the record that won',
        params: Type.Object({ activityId: Key }),
        body: ActivityEdit,
        response: { 200: ActivityProgress },
      },
    },
    ({ student, params, body }) => saveProgress(db, student.id, params.activityId, body, clock()),
  );
};
