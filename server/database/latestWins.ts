/**
 * The one rule for records that devices edit, as SQL for an `insert into <table> as stored`.
 *
 * The later stamp wins, and a tie goes to the greater content. A stamp from the future is stored as
 * the time it arrived, so that a fast clock cannot block later edits. It is also remembered in
 * `future_stamp`, so that neither the same edit sent again, nor one that the same fast clock made
 * just before it, is taken for a new one.
 */

/** The values for `updated_at, future_stamp`. */
export function stampValues(claimed: string, now: string): string {
  return `least(${claimed}, ${now}), case when ${claimed} > ${now} then ${claimed} end`;
}

/** Updates even when the edit loses, so that `returning` always gives the record that won. */
export function onConflictLatestWins(key: string[], content: string[]): string {
  const claimed = 'coalesce(excluded.future_stamp, excluded.updated_at)';
  const contentOf = (row: string): string => content.map((name) => `${row}.${name}`).join(', ');
  const rank = (stamp: string, row: string): string =>
    `(${stamp}, row(${contentOf(row)})::text collate "C")`;
  const overtaken = `${claimed} > excluded.updated_at + '1 min'
    and ${claimed} between stored.future_stamp - interval '10 min' and stored.future_stamp`;
  const wins = `${claimed} is distinct from stored.future_stamp and (${overtaken}) is not true
    and ${rank(claimed, 'excluded')} > ${rank('stored.updated_at', 'stored')}`;

  const whenWon: Record<string, string> = {
    ...Object.fromEntries(content.map((name) => [name, `excluded.${name}`])),
    updated_at: `least(${claimed}, greatest(excluded.updated_at, stored.updated_at + '1 ms'))`,
    future_stamp: 'coalesce(excluded.future_stamp, stored.future_stamp)',
  };
  const assignments = Object.entries(whenWon).map(
    ([name, value]) => `${name} = case when ${wins} then ${value} else stored.${name} end`,
  );
  return `on conflict (${key.join(', ')}) do update set ${assignments.join(', ')}`;
}
