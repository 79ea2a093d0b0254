import Type from 'typebox';
import { Refusal } from '@fivefold/core/refusals';
import type { Routes } from '../parts';

export const healthRoutes: Routes = async (api, { pool }) => {
  api.get(
    '/health',
    {
      config: { openTo: 'anyone' },
      schema: {
        summary: 'Whether the database answers',
        response: { 200: Type.Object({ ok: Type.Boolean() }) },
      },
    },
    async () => {
      await pool.query('select 1').catch(() => {
        throw new Refusal('unavailable');
      });
      return { ok: true };
    },
  );
};
