import Type from 'typebox';
import { Id } from '@fivefold/core/shapes/common';
import {
  Draft,
  DraftSave,
  QuestionnaireResponse,
  Report,
  Submission,
} from '@fivefold/core/shapes/questionnaire';
import type { Routes } from '../parts';
import { STATEMENTS } from '../programme/statements';
import { findResponse } from './responses';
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
      schema: {
        summary: 'Merge answers into the draft, one by one',
        body: DraftSave,
        // PostgreSQL writes this JSON, and it is passed on as it comes.
        response: { 200: Type.Unsafe<string>(QuestionnaireResponse) },
      },
    },
    async ({ student, body }, reply) =>
      reply
        .type('application/json; charset=utf-8')
        .send(await saveDraft(parts, student, body, clock())),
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
