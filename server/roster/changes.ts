import type { RosterEntry } from './enrol';

export interface RosterLine extends Omit<RosterEntry, 'yearGroup'> {
  /** Undefined leaves a student's year as it is. */
  yearGroup: string | null | undefined;
  /** Its row, where it came from a file. */
  row?: number;
}

interface KnownStudent extends RosterEntry {
  schoolId: string;
  rostered: boolean;
}

export type Change = 'added' | 'restored' | 'changed' | 'unchanged';

const nameWords = (name: string): string[] =>
  name
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/[\p{L}\d]+/gu) ?? [];

const yearNumber = (yearGroup?: string | null): number => Number(/\d+/.exec(yearGroup ?? '')?.[0]);

/** One shared name is not enough: schools reissue addresses such as j.smith. */
function looksLikeSameStudent(line: RosterLine, known: KnownStudent): boolean {
  const [before, after] = [nameWords(known.displayName), nameWords(line.displayName)];
  const [first = '', newFirst = ''] = [before[0], after[0]];
  const yearsOn = yearNumber(line.yearGroup) - yearNumber(known.yearGroup);
  if (yearsOn < 0) return before.join() === after.join();
  if (first === newFirst) return true;
  if (!after.some((word) => before.includes(word))) return false;
  return yearsOn >= 0 || first.startsWith(newFirst) || newFirst.startsWith(first);
}

/** Why the line may not be taken, where it would hand one child's work to another. */
export function objectionTo(
  line: RosterLine,
  known: KnownStudent,
  schoolId: string,
  mayRename: boolean,
): string | null {
  const { email, displayName } = line;
  if (known.schoolId !== schoolId) return `${email} is on another school’s roster.`;
  const remedy = 'If this is a new student, first use "roster erase" on the old one.';

  if (!known.rostered && nameWords(known.displayName).join() !== nameWords(displayName).join()) {
    return `${email} belongs to a leaver, ${known.displayName}, not to ${displayName}. ${remedy} If it is the same student, put them back under their old name first.`;
  }
  if (!mayRename && !looksLikeSameStudent(line, known)) {
    return `${email} belongs to ${known.displayName}, not to ${displayName}. ${remedy} If it is the same student, rename them with "roster add".`;
  }
  return null;
}

export function changeFor(entry: RosterEntry, known: KnownStudent | undefined): Change {
  if (!known) return 'added';
  if (!known.rostered) return 'restored';
  return known.displayName === entry.displayName && known.yearGroup === entry.yearGroup
    ? 'unchanged'
    : 'changed';
}
