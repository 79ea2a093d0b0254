import type { ReactElement } from 'react';
import { OFFLINE_LOOK, PROBLEM_LOOK } from '../config/looks';
import { Unreachable } from '../services/api/Api';
import { problemWords } from '../services/api/problemWords';
import Notice from './Notice';

interface ProblemNoticeProps {
  error: unknown;
}

export default function ProblemNotice({ error }: ProblemNoticeProps): ReactElement | null {
  if (!error) return null;
  const look = error instanceof Unreachable ? OFFLINE_LOOK : PROBLEM_LOOK;
  return <Notice {...look} title={problemWords(error)} />;
}
