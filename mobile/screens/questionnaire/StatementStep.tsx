import type { ReactElement } from 'react';
import { shortDate } from '@fivefold/core/dateWords';
import type { ScalePoint } from '@fivefold/core/limits';
import type { QuestionItem } from '@fivefold/core/shapes/questionnaire';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Pill from '../../components/Pill';
import PlayerHeader, { ITEM_ID } from '../../components/PlayerHeader';
import SaveStatus from '../../components/SaveStatus';
import Screen from '../../components/Screen';
import TextLink from '../../components/TextLink';
import { useLayout } from '../../hooks/display';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStudent } from '../../stores/context';
import { giveAnswer, type Sitting } from '../../stores/questionnaire';
import AgreementScale from './AgreementScale';
import { useAnswerKeys } from './useAnswerKeys';

interface StatementStepProps {
  sitting: Sitting;
  item: QuestionItem;
  nextLabel: string;
  onAnswer: () => void;
  onBack: () => void;
  onNext: () => void;
  onClose: () => void;
}

export default function StatementStep({
  sitting,
  item,
  nextLabel,
  onAnswer,
  onBack,
  onNext,
  onClose,
}: StatementStepProps): ReactElement {
  const student = useStudent();
  const { wide, cramped, short } = useLayout();
  const { cycle, items, answers, answered } = sitting;
  const answer = answers[item.id];

  useAnnouncement(item.text);

  function choose(value: ScalePoint): void {
    onAnswer();
    void giveAnswer(student, cycle.id, item.id, value);
  }

  useAnswerKeys(choose, answer && onNext);

  const footer = (
    <>
      {answered > 0 && <SaveStatus table="answers" id={cycle.id} />}
      <Box className={`gap-3 ${cramped ? 'flex-col-reverse' : 'flex-row'}`}>
        <Button label="Back" kind="quiet" onPress={onBack} className="min-w-26" />
        <Button label={nextLabel} onward disabled={!answer} onPress={onNext} className="grow" />
      </Box>
    </>
  );
  return (
    <Screen footer={footer} page={item.id}>
      <PlayerHeader
        eyebrow={`Cycle ${cycle.number}`}
        title={`${item.order} of ${items.length}`}
        trailing={
          <Pill label={`Closes ${shortDate(student.clock.lastDayBefore(cycle.closesAt))}`} />
        }
        progress={{
          hue: 'amber',
          label: 'Statements answered',
          done: answered,
          total: items.length,
        }}
        onClose={onClose}
      />
      {/* Room for three lines, so that the scale stays under the thumb from one statement to the next. */}
      <Box
        className={`justify-center gap-2 ${short ? 'min-h-19' : 'min-h-30'} ${wide || cramped ? '' : 'max-h-44 grow'}`}>
        {!short && (
          <AppText variant="eyebrow" muted>
            Thinking about this term
          </AppText>
        )}
        <AppText
          variant={short ? 'heading' : 'statement'}
          level={2}
          aria-live="polite"
          id={ITEM_ID}>
          {item.text}
        </AppText>
      </Box>
      <Box>
        <AgreementScale statement={item.text} value={answer} onChange={choose} />
        <Box
          className={`min-h-11 flex-row items-center ${wide ? 'justify-between' : 'justify-center'}`}>
          {wide && (
            <AppText variant="caption" muted>
              You can press 1 to 5, then Enter.
            </AppText>
          )}
          {!answer && <TextLink label="Skip for now" onPress={onNext} />}
        </Box>
      </Box>
    </Screen>
  );
}
