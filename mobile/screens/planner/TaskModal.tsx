import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { mixed, object } from 'yup';
import { DIMENSIONS, type Dimension } from '@fivefold/core/dimensions';
import { MAX_LENGTH } from '@fivefold/core/limits';
import { addDays } from '@fivefold/core/schoolClock';
import AppText from '../../components/AppText';
import ChipGroup, { dimensionChip } from '../../components/ChipGroup';
import DayField from '../../components/DayField';
import Field from '../../components/Field';
import FormModal from '../../components/FormModal';
import { dayRule, filledText } from '../../config/formRules';
import { SECTION_LOOKS } from '../../config/looks';
import { useAttempt } from '../../hooks/useAttempt';
import { useStudent } from '../../stores/context';
import { closeEditor } from '../../stores/editor';
import { deleteWithUndo, saveTask, useLatest, type Task } from '../../stores/planning';
import { useToday } from '../../stores/time';
import { showToast } from '../../stores/toast';

const resolver = yupResolver(
  object({
    title: filledText(MAX_LENGTH.taskTitle, 'Give the task a title'),
    day: dayRule,
    dimension: mixed<Dimension>().nullable().defined(),
  }),
);

interface TaskModalProps {
  task: Partial<Task>;
}

export default function TaskModal({ task }: TaskModalProps): ReactElement {
  const { records, clock } = useStudent();
  const today = useToday();
  const { id, title = '', dueAt, dimension = null, done = false } = useLatest('tasks', task);
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { title, day: dueAt ? clock.dayOf(dueAt) : null, dimension },
  });

  const save = useAttempt(
    handleSubmit(({ day, ...fields }) => {
      void saveTask(records, { ...fields, id, done, dueAt: day && clock.middayOn(day) });
      closeEditor();
      if (!id) showToast('Added to your Planner');
    }),
  );

  return (
    <FormModal
      title={id ? 'Edit task' : 'New task'}
      look={SECTION_LOOKS.Planner}
      control={control}
      onSave={save.run}
      onDelete={id ? () => deleteWithUndo(records, 'tasks', id) : undefined}
      onClose={closeEditor}>
      <Field
        control={control}
        name="title"
        label="Title"
        icon="pencil-outline"
        placeholder="What needs doing?"
        autoFocus={!title}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => save.run()}
      />
      <DayField
        control={control}
        name="day"
        label="Due date"
        shortcuts={
          new Map([
            [today, 'Today'],
            [addDays(today, 1), 'Tomorrow'],
            [null, 'No date'],
          ])
        }
      />
      <AppText variant="eyebrow" muted className="-mb-2" aria-hidden>
        Helps with
      </AppText>
      <Controller
        control={control}
        name="dimension"
        render={({ field: { value, onChange } }) => (
          <ChipGroup
            label="Helps with"
            options={[null, ...DIMENSIONS]}
            value={value}
            onChange={onChange}
            chipOf={(option) => (option ? dimensionChip(option) : { label: 'No tag' })}
          />
        )}
      />
    </FormModal>
  );
}
