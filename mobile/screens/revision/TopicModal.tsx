import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm, Watch } from 'react-hook-form';
import { mixed, object } from 'yup';
import { MAX_LENGTH, SCALE, type ScalePoint } from '@fivefold/core/limits';
import { addDays } from '@fivefold/core/schoolClock';
import ChipGroup from '../../components/ChipGroup';
import DayField from '../../components/DayField';
import Field from '../../components/Field';
import FormModal from '../../components/FormModal';
import { dayRule, filledText } from '../../config/formRules';
import { SECTION_LOOKS } from '../../config/looks';
import { useAttempt } from '../../hooks/useAttempt';
import { useStudent } from '../../stores/context';
import { closeEditor } from '../../stores/editor';
import { deleteWithUndo, saveTopic, useTopics, type Topic } from '../../stores/planning';
import { useToday } from '../../stores/time';
import ConfidencePicker from './ConfidencePicker';
import { bySubject } from './subjects';

const MOST_SUBJECT_CHIPS = 10;

const resolver = yupResolver(
  object({
    subject: filledText(MAX_LENGTH.subject, 'Which subject is it?'),
    topic: filledText(MAX_LENGTH.topic, 'Give the topic a name'),
    confidence: mixed<ScalePoint>().oneOf(SCALE).required(),
    lastReviewedAt: dayRule.test(
      'past',
      'That day hasn’t happened yet',
      (day, { options }) => !day || day <= options.context?.today,
    ),
  }),
);

interface TopicModalProps {
  topic: Topic | undefined;
}

export default function TopicModal({ topic: existing }: TopicModalProps): ReactElement {
  const { records } = useStudent();
  const today = useToday();
  const subjects = bySubject(useTopics())
    .slice(0, MOST_SUBJECT_CHIPS)
    .map(({ name }) => name);
  const { id, subject = '', topic = '', confidence = 3, lastReviewedAt = null } = existing ?? {};
  const { control, handleSubmit, setFocus, setValue } = useForm({
    resolver,
    context: { today },
    defaultValues: { subject, topic, confidence, lastReviewedAt },
  });

  const save = useAttempt(
    handleSubmit((fields) => {
      void saveTopic(records, { ...fields, id });
      closeEditor();
    }),
  );

  return (
    <FormModal
      title={id ? 'Edit topic' : 'New topic'}
      look={SECTION_LOOKS.Revision}
      control={control}
      onSave={save.run}
      onDelete={id ? () => deleteWithUndo(records, 'topics', id) : undefined}
      onClose={closeEditor}>
      <Field
        control={control}
        name="subject"
        label="Subject"
        icon="school"
        placeholder="Such as Biology"
        autoFocus={!id}
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('topic')}
      />
      {!id && subjects.length > 0 && (
        <Watch
          control={control}
          name="subject"
          render={(typed) => (
            <ChipGroup
              label="Your subjects"
              options={subjects}
              value={typed}
              onChange={(name) => setValue('subject', name, { shouldValidate: true })}
              chipOf={(label) => ({ label, hue: 'cyan' })}
            />
          )}
        />
      )}
      <Field
        control={control}
        name="topic"
        label="Topic"
        icon="pencil-outline"
        placeholder="Such as Enzymes"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => save.run()}
      />
      <Controller
        control={control}
        name="confidence"
        render={({ field: { value, onChange } }) => (
          <ConfidencePicker value={value} onChange={onChange} />
        )}
      />
      <DayField
        control={control}
        name="lastReviewedAt"
        label="Last reviewed"
        latest={today}
        shortcuts={
          new Map([
            [today, 'Today'],
            [addDays(today, -1), 'Yesterday'],
            [null, 'Not yet'],
          ])
        }
      />
    </FormModal>
  );
}
