import { memo, useState, type ReactElement } from 'react';
import { plural } from '@fivefold/core/text';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmModal from '../../components/ConfirmModal';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import NumberSquare from '../../components/NumberSquare';
import ProblemNotice from '../../components/ProblemNotice';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { OFFLINE_LOOK, type Look } from '../../config/looks';
import type { Attempt } from '../../hooks/useAttempt';
import { Unreachable } from '../../services/api/Api';
import { firstUnanswered, type Sitting } from '../../stores/questionnaire';
import { useRecords, useSaveState } from '../../stores/useRecords';
import { AGREEMENT } from './agreement';

const SEND_LOOK: Look = { hue: 'amber', icon: 'send' };

interface AnswerListProps {
  sitting: Sitting;
  onRevisit: (index: number) => void;
}

const AnswerList = memo(function AnswerList({ sitting, onRevisit }: AnswerListProps): ReactElement {
  return (
    <RowCard>
      {sitting.items.map(({ id, order, text }, index) => {
        const answer = sitting.answers[id];
        return (
          <ListRow
            key={id}
            leading={<NumberSquare number={order} />}
            title={text}
            detail={answer ? AGREEMENT[answer] : 'Not answered yet'}
            detailHue={answer ? 'amber' : 'red'}
            onPress={() => onRevisit(index)}
          />
        );
      })}
    </RowCard>
  );
});

interface ReviewStepProps extends AnswerListProps {
  submit: Attempt<[Sitting]>;
  onBack: () => void;
}

export default function ReviewStep({
  sitting,
  submit,
  onRevisit,
  onBack,
}: ReviewStepProps): ReactElement {
  const { cycle, items, answered } = sitting;
  const [confirming, setConfirming] = useState(false);
  const offline =
    useRecords(({ connection }) => connection === 'offline') || submit.error instanceof Unreachable;
  const deviceFull = useSaveState('answers', cycle.id) === 'noRoom';
  const firstGap = firstUnanswered(sitting);

  const footer = (
    <>
      {offline ? (
        <Notice
          {...OFFLINE_LOOK}
          title="Connect to submit"
          detail={
            deviceFull
              ? 'This device is full, so keep Fivefold open until you do.'
              : 'Your answers are safe on this device.'
          }
        />
      ) : (
        <ProblemNotice error={submit.error} />
      )}
      {firstGap >= 0 && (
        <Button
          label={`${plural(items.length - answered, 'statement')} to go`}
          kind="tinted"
          onward
          onPress={() => onRevisit(firstGap)}
        />
      )}
      <Button
        label="Submit"
        disabled={firstGap >= 0}
        busy={submit.busy}
        onPress={() => setConfirming(!submit.busy)}
      />
    </>
  );
  return (
    <Screen footer={footer} long>
      <ScreenHeader
        eyebrow={`${answered} of ${items.length} answered`}
        title="Check and send"
        look={SEND_LOOK}
        onBack={onBack}
      />
      <AppText muted>Tap an answer to change it. Once you submit, your answers are locked.</AppText>
      <AnswerList sitting={sitting} onRevisit={onRevisit} />
      {confirming && (
        <ConfirmModal
          look={SEND_LOOK}
          title="Send your answers?"
          detail="You can’t change them afterwards. Your report will be ready straight away."
          confirmLabel="Yes, submit"
          cancelLabel="Not yet"
          onCancel={() => setConfirming(false)}
          onConfirm={() => {
            setConfirming(false);
            void submit.run(sitting);
          }}
        />
      )}
    </Screen>
  );
}
