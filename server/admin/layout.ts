/** Rows in aligned columns under their headings. */
export function columns(headings: string[], rows: (string | number | null)[][]): string[] {
  if (rows.length === 0) return ['None yet.'];
  const table = [headings, ...rows].map((row) => row.map((cell) => String(cell ?? '-')));
  const widths = headings.map((_, at) =>
    table.reduce((widest, row) => Math.max(widest, row[at]?.length ?? 0), 0),
  );
  return table.map((row) =>
    row
      .map((cell, at) => cell.padEnd(widths[at] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}

export function examples(...commands: string[]): string {
  return `\nExamples:\n${commands.map((command) => `  npm run admin -- ${command}`).join('\n')}`;
}
