import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { MAX_LENGTH } from '@fivefold/core/limits';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import PlayerHeader, { ITEM_ID } from '../../components/PlayerHeader';
import SaveStatus from '../../components/SaveStatus';
import Screen from '../../components/Screen';
import { filledText } from '../../config/formRules';
import { INK } from '../../config/theme';
import {
  answerQuestion,
  type HomeworkEntry,
  type HomeworkQuestion,
} from '../../stores/assignments';
import { useStudent } from '../../stores/context';
import MarkCard from './MarkCard';

const resolver = yupResolver(
  object({ text: filledText(MAX_LENGTH.homeworkAnswer, 'Type an answer. A guess is fine.') }),
);

const LONG_PROMPT = 120;

interface QuestionStepProps {
  entry: HomeworkEntry;
  question: HomeworkQuestion;
  number: number;
  onType: () => void;
  onNext: () => void;
  onClose: () => void;
}

export default function QuestionStep({
  entry,
  question,
  number,
  onType,
  onNext,
  onClose,
}: QuestionStepProps): ReactElement {
  const { records } = useStudent();
  const { set, answered, finished, xp } = entry;
  const { prompt, given, mark } = question;
  const { control, handleSubmit } = useForm({ resolver, values: { text: given ?? '' } });

  const check = handleSubmit(({ text }) => answerQuestion(records, set.id, question.id, text));
  const act = given ? onNext : () => void check();
  const nextLabel = finished ? 'Finish' : 'Next question';

  const runningXp = (
    <Gradient hue="amber" glow className="min-h-10 flex-row items-center gap-1 rounded-xl px-3">
      <Icon name="lightning-bolt" color={INK} size={18} />
      <AppText variant="strong" color={INK}>
        {xp} XP
      </AppText>
    </Gradient>
  );
  const footer = (
    <>
      {given && <SaveStatus table="homeworkAnswers" id={set.id} />}
      <Button label={given ? nextLabel : 'Check my answer'} onward={Boolean(given)} onPress={act} />
    </>
  );
  return (
    <Screen footer={footer} latest={mark ? 'mark' : given && 'answer'}>
      <PlayerHeader
        eyebrow={set.title}
        title={`${number} of ${set.items.length}`}
        trailing={runningXp}
        progress={{
          hue: 'green',
          label: 'Questions answered',
          done: answered,
          total: set.items.length,
        }}
        onClose={onClose}
      />
      <Box className="min-h-32 justify-center">
        <AppText
          variant={prompt.length > LONG_PROMPT ? 'label' : 'statement'}
          level={2}
          id={ITEM_ID}>
          {prompt}
        </AppText>
      </Box>
      <Field
        control={control}
        name="text"
        label="Your answer"
        describedBy={ITEM_ID}
        accessibilityHint={prompt}
        icon="pencil-outline"
        autoFocus
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={Boolean(given)}
        enterKeyHint="done"
        blurOnSubmit={false}
        onChangeText={onType}
        onSubmitEditing={act}
      />
      {given ? (
        <MarkCard entry={entry} mark={mark} />
      ) : (
        <AppText variant="caption" muted>
          Your first answer is the one that counts.
        </AppText>
      )}
    </Screen>
  );
}
