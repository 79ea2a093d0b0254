import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { parse, type CsvError, type Options } from 'csv-parse/sync';
import type { RowProblem } from '../../roster/rowProblems';

const MAX_MEGABYTES = 20;
const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN = 50;
const UNCLOSED = 'A quotation mark is opened and never closed.';

const LENIENT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

/** A row's cells by heading, with each heading in `plainHeading` form. */
export type Cells = ReadonlyMap<string, string>;

interface TableShape<Item> {
  isHeader(headings: string[]): boolean;
  /** Finishes the sentence "It needs …". */
  needs: string;
  /** Gives null to pass over a row, and throws to report it. */
  read(cells: Cells, row: number): Item | null;
}

export interface Table<Item> {
  items: Item[];
  passedOver: number;
  problems: RowProblem[];
}

/** "Email Address [Required]" becomes "emailaddress", and "Name [displayName] Required" "displayname". */
function plainHeading(heading: string): string {
  // Entra's template gives this heading a property, accountEnabled, that means the opposite.
  if (/^\s*block sign.?in/i.test(heading)) return 'blocksignin';
  const property = /\[([a-z][A-Za-z]{0,60})\]/.exec(
    heading.replace(/\[(required|optional)\]/i, ''),
  )?.[1];
  return (property ?? heading.split('[')[0] ?? '').toLowerCase().replace(/[^a-z0-9]/g, '');
}

async function readText(path: string): Promise<string> {
  const limit = MAX_MEGABYTES * 2 ** 20;
  const bytes = await buffer(createReadStream(path, { end: limit })).catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw new Error(
        code === 'ENOENT' ? `There is no file at ${path}.` : `${path} cannot be read (${code}).`,
      );
    },
  );
  if (bytes.length > limit) throw new Error(`The file is larger than ${MAX_MEGABYTES} MB.`);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error('The file is not UTF-8 text. In Excel, choose Save As and then "CSV UTF-8".');
  }
}

function readRows(content: string, delimiter: string): string[][] {
  try {
    return parse(content, { ...LENIENT, delimiter });
  } catch (error) {
    throw new Error(`Row ${Number((error as CsvError).records) + 1}: ${UNCLOSED}`);
  }
}

/** Reads a CSV file as people save them: any usual separator, with titles and empty rows around it. */
export async function readTable<Item>(path: string, shape: TableShape<Item>): Promise<Table<Item>> {
  const content = await readText(path);
  const isHeader = (cells: string[]): boolean => shape.isHeader(cells.map(plainHeading));
  const delimiter = SEPARATORS.find((candidate) =>
    parse(content, {
      ...LENIENT,
      delimiter: candidate,
      to: HEADER_WITHIN,
      skip_records_with_error: true,
    }).some(isHeader),
  );
  if (!delimiter) throw new Error(`The file has no header row. It needs ${shape.needs}.`);

  const rows = readRows(content, delimiter).map((cells) =>
    cells.map((cell) => cell.replaceAll('\u200b', '').trim()),
  );
  const headerAt = rows.findIndex(isHeader);
  const header = rows[headerAt] ?? [];
  const headings = header.slice(0, header.findLastIndex(Boolean) + 1).map(plainHeading);

  const table: Table<Item> = { items: [], passedOver: 0, problems: [] };
  rows.forEach((cells, index) => {
    // A report of several pages repeats its header.
    if (index <= headerAt || cells.every((cell, at) => !cell || cell === header[at])) return;
    const row = index + 1;
    try {
      // A stray quotation mark pairs up with a later one, and swallows the rows between them.
      if (cells.some((cell) => /^".*[\r\n]/.test(cell))) throw new Error(UNCLOSED);
      if (cells.slice(headings.length).some(Boolean)) {
        throw new Error(
          `It has more cells than the header. Put quotation marks around text that holds ${JSON.stringify(delimiter)}.`,
        );
      }
      // Reversed, so that the first of two columns with one heading is the one that counts.
      const item = shape.read(
        new Map(headings.map((heading, at) => [heading, cells[at] ?? ''] as const).reverse()),
        row,
      );
      if (item) table.items.push(item);
      else table.passedOver++;
    } catch (error) {
      table.problems.push({ row, words: (error as Error).message });
    }
  });
  return table;
}
