import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import type { Attempt } from '../hooks/useAttempt';
import Button from './Button';
import ProblemNotice from './ProblemNotice';

interface FormProps {
  action: Attempt<[]>;
  label: string;
  children: ReactNode;
}

// In a browser this is a real form, for password managers, but it must never reload the page.
const stayOnPage: object = {
  ref: (form: HTMLFormElement | null) =>
    form?.addEventListener('submit', (event) => event.preventDefault()),
};

/** Fields that go to the server, with what went wrong and the button that sends them. */
export default function Form({ action, label, children }: FormProps): ReactElement {
  return (
    <View role="form" className="gap-3" {...(Platform.OS === 'web' && stayOnPage)}>
      {children}
      <ProblemNotice error={action.error} />
      <Button label={label} onward busy={action.busy} onPress={action.run} />
    </View>
  );
}
