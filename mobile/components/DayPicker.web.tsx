import { useDeferredValue, useState, type ReactElement, type SyntheticEvent } from 'react';
import type { DayPickerProps } from './DayField';
import FieldFrame from './FieldFrame';

// A browser reports 31 February, or half a date, as empty. This fails the form's rule instead.
const UNREADABLE = 'unreadable';

export default function DayPicker({
  label,
  value,
  onChange,
  error,
  latest,
}: DayPickerProps): ReactElement {
  const [focused, setFocused] = useState(false);
  // A date input is slow to build, so its dialog opens first.
  const due = useDeferredValue(true, false);

  function report({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    onChange(input.validity.badInput ? UNREADABLE : input.value || null);
  }

  return (
    <FieldFrame label={label} icon="calendar-blank-outline" focused={focused} error={error}>
      <div className="box min-h-7">
        {due && (
          <input
            type="date"
            ref={(input) => {
              // Choosing "No date" must also clear a half-typed one, which React takes for empty already.
              if (input?.validity.badInput && value === null && !focused) input.value = '';
            }}
            aria-label={label}
            aria-invalid={Boolean(error)}
            max={latest ?? '2999-12-31'}
            value={value === UNREADABLE ? '' : (value ?? '')}
            onChange={report}
            onFocus={() => setFocused(true)}
            onBlur={(event) => {
              setFocused(false);
              report(event);
            }}
            className="min-h-7 w-full min-w-0 bg-transparent pr-2 font-medium text-[1rem] text-ink"
          />
        )}
      </div>
    </FieldFrame>
  );
}
