import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { fullDate } from '@fivefold/core/dateWords';
import type { Day } from '@fivefold/core/schoolClock';
import { useTheme } from '../hooks/display';
import { useToday } from '../stores/time';
import AppText from './AppText';
import type { DayPickerProps } from './DayField';
import FieldFrame from './FieldFrame';
import Tappable from './Tappable';

// On iOS the picker is a control in the form. On Android it is a dialog.
const INLINE = Platform.OS === 'ios';

// The system's picker works in the phone's own time zone, so days go in and out by that clock.
const onPhonesClock = (day: Day): Date => moment(day).hour(12).toDate();

export default function DayPicker({
  label,
  value,
  onChange,
  error,
  latest,
}: DayPickerProps): ReactElement {
  const { scheme, amber } = useTheme();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const shown = value ? fullDate(value) : 'Pick a date';

  return (
    <>
      <Tappable
        aria-label={`${label}: ${shown}`}
        aria-expanded={picking}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(!picking);
          // The iOS picker reports only a change, so the day that it opens on must be set already.
          if (INLINE && !value) onChange(today);
        }}>
        <FieldFrame label={label} icon="calendar-blank-outline" focused={picking} error={error}>
          <AppText muted={!value}>{shown}</AppText>
        </FieldFrame>
      </Tappable>
      {picking && (
        <DateTimePicker
          testID="day-picker"
          value={onPhonesClock(value ?? today)}
          maximumDate={latest ? onPhonesClock(latest) : undefined}
          display={INLINE ? 'compact' : 'default'}
          themeVariant={scheme}
          accentColor={amber.text}
          onDismiss={() => setPicking(false)}
          onValueChange={(_event, date) => {
            setPicking(INLINE);
            onChange(moment(date).format('YYYY-MM-DD'));
          }}
        />
      )}
    </>
  );
}
