import { ascending, groupBy } from '@fivefold/core/sorting';
import type { Topic } from '../../stores/planning';

interface Subject {
  name: string;
  topics: Topic[];
}

/** In alphabetical order, with "maths" and "Maths" as one subject. */
export function bySubject(topics: Topic[]): Subject[] {
  const groups = groupBy(topics, ({ subject }) => subject.toLowerCase());
  return ascending([...groups], ([key]) => key).map(([, own]) => ({
    name: own.reduce((first, { subject }) => (subject < first ? subject : first), own[0].subject),
    topics: ascending(own, ({ topic }) => topic.toLowerCase()),
  }));
}
