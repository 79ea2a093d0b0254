import Type from 'typebox';
import { Assignments, HomeworkAnswers, HomeworkProgress } from '@fivefold/core/shapes/assignments';
import { Id, Instant, NoContent } from '@fivefold/core/shapes/common';
import type { Routes } from '../parts';
import { listComments, markRead } from './comments';
import { lastSeen, listHomework, markAnswers, markSeen } from './homework';

export const assignmentRoutes: Routes = async (api, { db, clock }) => {
  api.get(
    '/assignments',
    {
      schema: {
        summary: 'Homework with its progress, and comments',
        response: { 200: Assignments },
      },
    },
    async ({ student }) => ({
      homework: await listHomework(db, student.id),
      comments: await listComments(db, student.id),
      seenAt: await lastSeen(db, student.id),
    }),
  );

  api.post(
    '/assignments/seen',
    {
      schema: {
        summary: 'Record the newest assignedAt that was shown',
        body: Type.Object({ seenAt: Instant }),
        response: { 204: NoContent },
      },
    },
    async ({ student, body }, reply) => {
      await markSeen(db, student.id, body.seenAt);
      return reply.code(204).send(null);
    },
  );

  api.put(
    '/homework-progress/:setId',
    {
      schema: {
        summary: 'Have answers marked; the first answer to an item stands',
        params: Type.Object({ setId: Id }),
        body: HomeworkAnswers,
        response: { 200: HomeworkProgress },
      },
    },
    ({ student, params, body }) => markAnswers(db, student.id, params.setId, body),
  );

  api.post(
    '/comments/:id/read',
    {
      schema: {
        summary: 'Mark a comment as read',
        params: Type.Object({ id: Id }),
        response: { 204: NoContent },
      },
    },
    async ({ student, params }, reply) => {
      await markRead(db, student.id, params.id, clock());
      return reply.code(204).send(null);
    },
  );
};
