import type { Queries } from '../database/connection';
import type { Clock } from '../parts';

/** What the commands work with. */
export interface Admin {
  /** Connects on first use, so that help needs no database. */
  database(): Promise<Queries>;
  clock: Clock;
  /** The folder that the command was typed in. */
  folder: string;
  print(line: string): void;
  /** Prints what must be the whole of the output, byte for byte. */
  printFile(content: string): void;
}
