import { useState, type ReactElement } from 'react';
import { relativeDay } from '@fivefold/core/dateWords';
import { nextReviewDay } from '@fivefold/core/revision';
import AppText from '../../components/AppText';
import ConfirmModal from '../../components/ConfirmModal';
import { SECTION_LOOKS } from '../../config/looks';
import { useStudent } from '../../stores/context';
import { closeEditor } from '../../stores/editor';
import { saveTopic, useLatest, type Topic } from '../../stores/planning';
import { useToday } from '../../stores/time';
import ConfidencePicker from './ConfidencePicker';

interface ReviewModalProps {
  topic: Topic;
}

export default function ReviewModal({ topic }: ReviewModalProps): ReactElement {
  const { records } = useStudent();
  const today = useToday();
  const [confidence, setConfidence] = useState(topic.confidence);
  const reviewed = { ...useLatest('topics', topic), confidence, lastReviewedAt: today };

  function save(): void {
    void saveTopic(records, reviewed);
    closeEditor();
  }

  return (
    <ConfirmModal
      look={SECTION_LOOKS.Revision}
      title="How sure are you now?"
      detail={`${topic.subject}: ${topic.topic}`}
      confirmLabel="Save"
      cancelLabel="Cancel"
      onConfirm={save}
      onCancel={closeEditor}>
      <ConfidencePicker value={confidence} onChange={setConfidence} />
      <AppText variant="caption" muted>
        Next visit: {relativeDay(nextReviewDay(reviewed, today), today)}
      </AppText>
    </ConfirmModal>
  );
}
