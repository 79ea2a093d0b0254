import { useMemo } from 'react';
import type { Report } from '@fivefold/core/shapes/questionnaire';
import { descending } from '@fivefold/core/sorting';
import { useRows } from './useRecords';

/** Newest first. */
export function useReports(): Report[] {
  const reports = useRows('reports');
  return useMemo(() => descending(reports, ({ createdAt }) => createdAt), [reports]);
}
