import { memo, useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { MAX_LENGTH } from '@fivefold/core/limits';
import type { Activity } from '@fivefold/core/shapes/activities';
import { plural } from '@fivefold/core/text';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Field from '../../components/Field';
import { responsesIn, writeReflection } from '../../stores/activities';
import { useStudent } from '../../stores/context';

const WARN_WITHIN = 200;

interface ReflectionFieldProps {
  activity: Activity;
  prompt: string;
  index: number;
}

/** Saves on every keystroke. */
export default memo(function ReflectionField({
  activity,
  prompt,
  index,
}: ReflectionFieldProps): ReactElement {
  const { records } = useStudent();
  const { control, getValues, setValue } = useForm({
    defaultValues: { text: responsesIn(records.store.getState(), activity.id)[index] ?? '' },
  });
  const left = useWatch({
    control,
    compute: ({ text }) => Math.min(MAX_LENGTH.reflection - text.length, WARN_WITHIN),
  });

  // Shows what was written in another tab or on another device.
  useEffect(
    () =>
      records.store.subscribe((state) => {
        const text = responsesIn(state, activity.id)[index] ?? '';
        if (text !== getValues('text')) setValue('text', text);
      }),
    [records, activity.id, index, getValues, setValue],
  );

  return (
    <Box className="gap-2">
      <AppText variant="strong" aria-hidden>
        {prompt}
      </AppText>
      <Field
        control={control}
        name="text"
        label={prompt}
        labelledAbove
        multiline
        maxLength={MAX_LENGTH.reflection}
        placeholder="A few words are enough"
        onChangeText={(text) => void writeReflection(records, activity, index, text)}
      />
      {left < WARN_WITHIN && (
        <AppText variant="caption" muted aria-live="polite" className="text-right">
          {plural(left, 'character')} left
        </AppText>
      )}
    </Box>
  );
});
