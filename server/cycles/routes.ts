import Type from 'typebox';
import { cyclesAround } from '@fivefold/core/cycles';
import { CurrentCycles, Cycle } from '@fivefold/core/shapes/questionnaire';
import type { Routes } from '../parts';
import { listCycles } from './cycles';

export const cycleRoutes: Routes = async (api, { db, clock }) => {
  api.get(
    '/cycles',
    {
      schema: {
        summary: 'The school’s cycles, oldest first',
        response: { 200: Type.Array(Cycle) },
      },
    },
    ({ student }) => listCycles(db, student.schoolId, clock()),
  );

  api.get(
    '/cycles/current',
    { schema: { summary: 'The open cycle and the next one', response: { 200: CurrentCycles } } },
    async ({ student }) => {
      const now = clock();
      return cyclesAround(await listCycles(db, student.schoolId, now), now.getTime());
    },
  );
};
