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
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant={scheme}
          accentColor={amber.text}
          onDismiss={() => setPicking(false)}
          onValueChange={(_event, date) => {
            setPicking(false);
            onChange(moment(date).format('YYYY-MM-DD'));
          }}
        />
      )}
    </>
  );
}
