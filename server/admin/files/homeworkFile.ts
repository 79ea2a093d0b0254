import { MAX_HOMEWORK_ITEMS, MAX_LENGTH } from '@fivefold/core/limits';
import type { Question } from '../../assignments/setting';
import { describeProblems } from '../../roster/rowProblems';
import { text } from '../values';
import { readTable } from './readTable';

export async function readHomeworkFile(path: string): Promise<Question[]> {
  const { items, problems } = await readTable(path, {
    needs: 'the columns "prompt" and "answer"',
    isHeader: (headings) =>
      headings.includes('answer') && (headings.includes('prompt') || headings.includes('question')),
    read: (cells) => ({
      prompt: text(
        'prompt',
        MAX_LENGTH.homeworkPrompt,
      )(cells.get('prompt') ?? cells.get('question') ?? ''),
      answer: text('answer', MAX_LENGTH.homeworkAnswer)(cells.get('answer') ?? ''),
    }),
  });
  if (problems.length > 0) throw new Error(describeProblems(problems));
  if (items.length === 0 || items.length > MAX_HOMEWORK_ITEMS) {
    throw new Error(
      `The file has ${items.length} questions. A set needs 1 to ${MAX_HOMEWORK_ITEMS}.`,
    );
  }
  return items;
}
