import { ascending } from '@fivefold/core/sorting';

export interface RowProblem {
  /** As a spreadsheet numbers it. */
  row?: number;
  words: string;
}

export function describeProblems(problems: RowProblem[]): string {
  const lines = ascending(problems, ({ row = 0 }) => row).map(({ row, words }) =>
    row ? `Row ${row}: ${words}` : words,
  );
  return [...lines, 'Nothing was changed.'].join('\n');
}
