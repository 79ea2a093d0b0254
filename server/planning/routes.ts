import Type from 'typebox';
import { Instant, Key } from '@fivefold/core/shapes/common';
import { Tombstone } from '@fivefold/core/shapes/planning';
import type { Routes } from '../parts';
import { changeRecord, liveRecords, TASKS, TOPICS } from './lists';

export const planningRoutes: Routes = async (api, { db, clock }) => {
  for (const [path, list] of Object.entries({ '/tasks': TASKS, '/revision-topics': TOPICS })) {
    const change = {
      params: Type.Object({ id: Key }),
      response: { 200: Type.Union([Tombstone, list.record]) },
    };

    api.get(
      path,
      { schema: { summary: 'The live records', response: { 200: Type.Array(list.record) } } },
      ({ student }) => liveRecords(db, list, student.id),
    );

    api.put(
      `${path}/:id`,
      {
        schema: {
          ...change,
          summary: 'Create or change; gives the record that won',
          body: Type.Unsafe<{ updatedAt: string }>(list.edit),
        },
      },
      ({ student, params: { id }, body }) =>
        changeRecord(
          db,
          list,
          { id, studentId: student.id, fields: body, updatedAt: body.updatedAt },
          clock(),
        ),
    );

    api.delete(
      `${path}/:id`,
      {
        schema: {
          ...change,
          summary: 'Delete; gives the record that won',
          querystring: Type.Object({ updatedAt: Instant }),
        },
      },
      ({ student, params: { id }, query: { updatedAt } }) =>
        changeRecord(db, list, { id, studentId: student.id, fields: null, updatedAt }, clock()),
    );
  }
};
