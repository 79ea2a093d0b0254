import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import Form from '../../components/Form';
import { EMAIL_FIELD } from '../../config/fieldKinds';
import { emailRule } from '../../config/formRules';
import { useAttempt } from '../../hooks/useAttempt';
import { useApp } from '../../stores/context';

const resolver = yupResolver(object({ email: emailRule }));

interface AskForCodeFormProps {
  email: string;
  onAsked: (email: string) => void;
}

export default function AskForCodeForm({ email, onAsked }: AskForCodeFormProps): ReactElement {
  const { api } = useApp();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email } });
  const ask = useAttempt(
    handleSubmit((typed) => api.requestCode(typed.email).then(() => onAsked(typed.email))),
  );

  return (
    <Form action={ask} label="Email me a code">
      <AppText muted>We’ll email you a code, so that you can choose a password.</AppText>
      <Field
        control={control}
        name="email"
        {...EMAIL_FIELD}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => ask.run()}
      />
    </Form>
  );
}
