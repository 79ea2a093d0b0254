import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { object } from 'yup';
import { EMAIL_CODE_MINUTES, MAX_LENGTH } from '@fivefold/core/limits';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import Form from '../../components/Form';
import NewPasswordFields from '../../components/NewPasswordFields';
import { filledText, newPasswordRules } from '../../config/formRules';
import { useAttempt } from '../../hooks/useAttempt';
import { useApp } from '../../stores/context';
import { signInWithCode } from '../../stores/signIn';
import KeepSignedIn from './KeepSignedIn';

const resolver = yupResolver(
  object({
    code: filledText(MAX_LENGTH.code, 'Type the code from the email'),
    ...newPasswordRules,
  }),
);

interface UseCodeFormProps {
  email: string;
}

export default function UseCodeForm({ email }: UseCodeFormProps): ReactElement {
  const app = useApp();
  const form = useForm({ resolver, defaultValues: { code: '', password: '', again: '' } });
  const save = useAttempt(
    form.handleSubmit(({ code, password }) => signInWithCode(app, { email, code, password })),
  );

  return (
    <FormProvider {...form}>
      <Form action={save} label="Save and sign in">
        <AppText muted>
          If <AppText variant="strong">{email}</AppText> is on your school’s list, a code is on its
          way. It works for {EMAIL_CODE_MINUTES} minutes.
        </AppText>
        <Field
          control={form.control}
          name="code"
          label="Code"
          icon="key-outline"
          autoFocus
          autoComplete="one-time-code"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordFields onDone={save.run} />
        <KeepSignedIn />
      </Form>
    </FormProvider>
  );
}
