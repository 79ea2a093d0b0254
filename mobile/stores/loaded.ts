import type { SectionName } from '../config/looks';
import type { TableName } from '../services/sync/tables';
import { useRecords } from './useRecords';

/** The tables without which a section has nothing to draw. */
export const SECTION_NEEDS: Record<SectionName, TableName[]> = {
  Hub: [],
  Report: ['reports', 'cycles'],
  Activities: ['activities'],
  Assignments: ['homework'],
  Planner: ['tasks'],
  Calendar: ['cycles', 'tasks', 'homework'],
  Revision: ['topics'],
  Settings: [],
  Menu: [],
};

export function useLoaded(names: TableName[]): boolean {
  return useRecords(({ tables }) => names.every((name) => name in tables));
}

/** A section's summary, held back until it can be true: "not here yet" must never read as "none". */
export function useOnceLoaded(section: SectionName, summary: string): string {
  return useLoaded(SECTION_NEEDS[section]) ? summary : 'Not loaded yet';
}
