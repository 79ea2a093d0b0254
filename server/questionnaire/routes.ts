import Type from 'typebox';
import { Id } from '@fivefold/core/shapes/common';
import {
  Draft,
  DraftSave,
  QuestionnaireResponse,
  Report,
  Submission,
} from '@fivefold/core/shapes/questionnaire';
import { admit, tokenHashOf } from '../auth/guard';
import type { Routes } from '../parts';
import { STATEMENTS } from '../programme/statements';
import { findResponse, submittedOrRefuse } from './responses';
import { saveDraft } from './saveDraft';
import { submit } from './submit';

export const questionnaireRoutes: Routes = async (api, parts) => {
  const { db, clock } = parts;

  api.get(
    '/questionnaire/draft',
    {
      schema: {
        summary: 'The statements, and the student’s answers so far',
        querystring: Type.Object({ cycleId: Id }),
        response: { 200: Draft },
      },
    },
    async ({ student, query: { cycleId } }) => ({
      items: STATEMENTS,
      response: await findResponse(db, student, cycleId),
    }),
  );

  api.put(
    '/questionnaire/draft',
    {
      config: { guardsItself: true },
      // As on every route, someone who may not call it is told that before anything else.
      errorHandler: (error, request) => admit(request, parts).then(() => Promise.reject(error)),
      schema: {
        summary: 'Merge answers into the draft, one by one',
        body: DraftSave,
        // PostgreSQL writes this JSON, and it is passed on as it comes.
        response: { 200: Type.Unsafe<string>(QuestionnaireResponse) },
      },
    },
    async (request, reply) => {
      const now = clock();
      const save = (): Promise<string | undefined> =>
        saveDraft(parts, tokenHashOf(request), request.body, now);
      // Admitting renews a session that was due for it, and the save then goes through.
      const saved = (await save()) ?? (await admit(request, parts).then(save));
      const json =
        saved ?? JSON.stringify(await submittedOrRefuse(db, request.student, request.body.cycleId));
      return reply.type('application/json; charset=utf-8').send(json);
    },
  );

  api.post(
    '/questionnaire/submit',
    {
      schema: {
        summary: 'Submit every answer and get the Report',
        body: Submission,
        response: { 200: Report },
      },
    },
    ({ student, body }) => submit(parts, student, body, clock()),
  );
};
