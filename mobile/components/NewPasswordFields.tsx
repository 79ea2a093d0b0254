import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { MIN_PASSWORD_LENGTH } from '@fivefold/core/limits';
import { PASSWORD_FIELD } from '../config/fieldKinds';
import Field from './Field';

const NEW_PASSWORD = { ...PASSWORD_FIELD, autoComplete: 'new-password' } as const;

interface NewPasswordFieldsProps {
  onDone: () => void;
}

/** For a form that follows `newPasswordRules`. */
export default function NewPasswordFields({ onDone }: NewPasswordFieldsProps): ReactElement {
  const { control, setFocus } = useFormContext<{ password: string; again: string }>();
  return (
    <>
      <Field
        control={control}
        name="password"
        label="New password"
        {...NEW_PASSWORD}
        placeholder={`${MIN_PASSWORD_LENGTH}+ characters`}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('again')}
      />
      <Field
        control={control}
        name="again"
        label="New password again"
        {...NEW_PASSWORD}
        enterKeyHint="go"
        onSubmitEditing={() => onDone()}
      />
    </>
  );
}
