import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import Field from '../../components/Field';
import Form from '../../components/Form';
import { EMAIL_FIELD, PASSWORD_FIELD } from '../../config/fieldKinds';
import { emailRule, passwordRule } from '../../config/formRules';
import { useAttempt } from '../../hooks/useAttempt';
import { useApp } from '../../stores/context';
import { signInWithPassword } from '../../stores/signIn';
import KeepSignedIn from './KeepSignedIn';

const resolver = yupResolver(object({ email: emailRule, password: passwordRule }));

export default function PasswordForm(): ReactElement {
  const app = useApp();
  const { control, handleSubmit, setFocus } = useForm({
    resolver,
    defaultValues: { email: '', password: '' },
  });
  const signIn = useAttempt(handleSubmit((details) => signInWithPassword(app, details)));

  return (
    <Form action={signIn} label="Sign in">
      <Field
        control={control}
        name="email"
        {...EMAIL_FIELD}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <Field
        control={control}
        name="password"
        label="Password"
        {...PASSWORD_FIELD}
        enterKeyHint="go"
        onSubmitEditing={() => signIn.run()}
      />
      <KeepSignedIn />
    </Form>
  );
}
