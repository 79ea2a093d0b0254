import { useCallback, useState, type ReactElement } from 'react';
import type { Attempt } from '../../hooks/useAttempt';
import { firstUnanswered, useLateAnswers, type Sitting } from '../../stores/questionnaire';
import OpeningStep from './OpeningStep';
import ReviewStep from './ReviewStep';
import StatementStep from './StatementStep';

const OPENING = -1;

interface Place {
  /** A statement's index. Before the first comes the opening, and after the last, the review. */
  index: number;
  fromReview?: boolean;
}

function whereTheyStopped(sitting: Sitting): Place {
  if (sitting.answered === 0) return { index: OPENING };
  const firstGap = firstUnanswered(sitting);
  return { index: firstGap < 0 ? sitting.items.length : firstGap };
}

interface StepsProps {
  sitting: Sitting;
  submit: Attempt<[Sitting]>;
  onClose: () => void;
}

export default function Steps({ sitting, submit, onClose }: StepsProps): ReactElement {
  useLateAnswers(sitting.cycle);
  // Until the student acts, the place follows the draft, which another device may have moved on.
  const [chosen, setPlace] = useState<Place>();
  const place = chosen ?? whereTheyStopped(sitting);
  const revisit = useCallback((index: number) => setPlace({ index, fromReview: true }), []);

  const { index, fromReview } = place;
  const item = sitting.items[index];
  const back = (): void => setPlace({ index: index - 1 });
  const next = (): void => setPlace({ index: fromReview ? sitting.items.length : index + 1 });

  if (index === OPENING) return <OpeningStep sitting={sitting} onStart={next} onClose={onClose} />;
  if (!item)
    return <ReviewStep sitting={sitting} submit={submit} onRevisit={revisit} onBack={back} />;
  return (
    <StatementStep
      sitting={sitting}
      item={item}
      nextLabel={fromReview ? 'Done' : 'Next'}
      onAnswer={() => setPlace(place)}
      onBack={back}
      onNext={next}
      onClose={onClose}
    />
  );
}
