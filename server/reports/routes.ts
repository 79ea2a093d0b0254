import Type from 'typebox';
import { Report } from '@fivefold/core/shapes/questionnaire';
import type { Routes } from '../parts';
import { listReports } from './reports';

export const reportRoutes: Routes = async (api, { db }) => {
  api.get(
    '/reports',
    {
      schema: {
        summary: 'The student’s Reports, newest first',
        response: { 200: Type.Array(Report) },
      },
    },
    ({ student }) => listReports(db, student.id),
  );
};
