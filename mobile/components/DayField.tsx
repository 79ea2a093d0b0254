import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { Day } from '@fivefold/core/schoolClock';
import Box from './Box';
import ChipGroup from './ChipGroup';
import DayPicker from './DayPicker';

export interface DayPickerProps {
  label: string;
  value: Day | null;
  onChange: (day: Day | null) => void;
  error: string | undefined;
  latest?: Day;
}

interface DayFieldProps<Values extends FieldValues> extends Pick<
  DayPickerProps,
  'label' | 'latest'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Day | null>;
  /** The days that take one tap, with their names. */
  shortcuts: Map<Day | null, string>;
}

export default function DayField<Values extends FieldValues>({
  control,
  name,
  shortcuts,
  ...picker
}: DayFieldProps<Values>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Box className="gap-2">
      <DayPicker {...picker} value={value} onChange={onChange} error={error?.message} />
      <ChipGroup<Day | null>
        label="Quick dates"
        options={[...shortcuts.keys()]}
        value={value}
        onChange={onChange}
        chipOf={(day) => ({ label: shortcuts.get(day) ?? '' })}
      />
    </Box>
  );
}
