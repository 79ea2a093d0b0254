import { useId, useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { storableText } from '@fivefold/core/text';
import type { IconName } from '../config/icons';
import { useTheme } from '../hooks/display';
import FieldFrame from './FieldFrame';
import IconButton from './IconButton';

interface FieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Set where the label is already shown above the field. */
  labelledAbove?: boolean;
  /** The id of the text that a screen reader should read with it. */
  describedBy?: string;
  icon?: IconName;
}

/** A text input in a react-hook-form form. A secret one has a button that shows what was typed. */
export default function Field<Values extends FieldValues>({
  control,
  name,
  label,
  labelledAbove,
  describedBy,
  icon,
  secureTextEntry,
  onChangeText,
  ...input
}: FieldProps<Values>): ReactElement {
  const theme = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const [shown, setShown] = useState(false);
  const errorId = useId();

  const reveal = secureTextEntry && (
    <IconButton
      bare
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={shown ? 'Hide what I typed' : 'Show what I typed'}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <FieldFrame
      label={labelledAbove ? undefined : label}
      icon={icon}
      focused={focused}
      error={error?.message}
      errorId={errorId}
      trailing={reveal}>
      <TextInput
        ref={ref}
        value={value}
        onChangeText={(typed) => {
          const text = storableText(typed);
          onChange(text);
          onChangeText?.(text);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : describedBy}
        secureTextEntry={secureTextEntry && !shown}
        placeholderTextColor={theme.muted}
        cursorColor={theme.amber.text}
        // iOS scrolls a field clear of the keyboard only if it does not scroll itself.
        scrollEnabled={input.multiline ? false : undefined}
        textAlignVertical={input.multiline ? 'top' : undefined}
        // A one-line input reaches up behind its label, so that the whole height takes a tap.
        className={`px-0 font-medium text-[1rem] text-ink web:!text-ink web:placeholder:text-muted ${input.multiline ? 'min-h-24 py-1.5 leading-[1.4] web:[field-sizing:content]' : '-mb-3 -mt-7 pb-3 pt-7.5'}`}
        {...input}
      />
    </FieldFrame>
  );
}
