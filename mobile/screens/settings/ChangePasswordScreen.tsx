import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { object } from 'yup';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import Form from '../../components/Form';
import NewPasswordFields from '../../components/NewPasswordFields';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { PASSWORD_FIELD } from '../../config/fieldKinds';
import { newPasswordRules, passwordRule } from '../../config/formRules';
import { useAttempt } from '../../hooks/useAttempt';
import { useGo } from '../../navigation/useGo';
import { useStudent } from '../../stores/context';
import { showToast } from '../../stores/toast';

const resolver = yupResolver(object({ currentPassword: passwordRule, ...newPasswordRules }));

export default function ChangePasswordScreen(): ReactElement {
  const go = useGo();
  const { api } = useStudent();
  const form = useForm({
    resolver,
    defaultValues: { currentPassword: '', password: '', again: '' },
  });
  const change = useAttempt(
    form.handleSubmit(async ({ currentPassword, password }) => {
      await api.changePassword({ currentPassword, newPassword: password });
      showToast('Password changed');
      go.to('Settings');
    }),
  );

  return (
    <Screen>
      <ScreenHeader eyebrow="Settings" title="Change password" onBack={() => go.back('Settings')} />
      <FormProvider {...form}>
        <Form action={change} label="Save new password">
          <AppText muted>
            Three random words make a strong one. Changing it signs out your other devices.
          </AppText>
          <Field
            control={form.control}
            name="currentPassword"
            label="Current password"
            {...PASSWORD_FIELD}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <NewPasswordFields onDone={change.run} />
        </Form>
      </FormProvider>
    </Screen>
  );
}
