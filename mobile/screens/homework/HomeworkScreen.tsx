import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import MissingItem from '../../components/MissingItem';
import type { StudentParams } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useHomework, useQuestions, type HomeworkEntry } from '../../stores/assignments';
import FinishStep from './FinishStep';
import QuestionStep from './QuestionStep';

function Player({ entry }: { entry: HomeworkEntry }): ReactElement {
  const go = useGo();
  const questions = useQuestions(entry.set);
  // Once the student starts on a question it stays, with its mark, until they go on.
  const [heldId, hold] = useState<string>();
  const question = questions.find(({ id, given }) => (heldId ? id === heldId : !given));
  const close = (): void => go.back('Assignments');

  if (!question) return <FinishStep entry={entry} questions={questions} onClose={close} />;
  return (
    <QuestionStep
      key={question.id}
      entry={entry}
      question={question}
      number={questions.indexOf(question) + 1}
      onType={() => hold(question.id)}
      onNext={() => hold(undefined)}
      onClose={close}
    />
  );
}

export default function HomeworkScreen({
  route,
}: NativeStackScreenProps<StudentParams, 'Homework'>): ReactElement {
  const entry = useHomework().find(({ id }) => id === route.params.id);
  return entry ? (
    <Player key={entry.id} entry={entry} />
  ) : (
    <MissingItem title="Homework" section="Assignments" />
  );
}
