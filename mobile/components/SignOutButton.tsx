import { useState, type ReactElement } from 'react';
import { useApp } from '../stores/context';
import Button from './Button';
import ConfirmModal from './ConfirmModal';

const WORDS = {
  allSent: {
    title: 'Sign out?',
    detail: 'Your work is saved to your account, and will be cleared from this device.',
    confirmLabel: 'Yes, sign out',
  },
  unsent: {
    title: 'Some work hasn’t been sent',
    detail:
      'It is only on this device, and signing out will delete it. To keep it, stay signed in until it has been sent.',
    confirmLabel: 'Sign out and lose it',
  },
};

export default function SignOutButton(): ReactElement {
  const { session } = useApp();
  const [asking, setAsking] = useState<keyof typeof WORDS | null>(null);
  const ask = async (): Promise<void> =>
    setAsking((await session.hasUnsentWork()) ? 'unsent' : 'allSent');

  return (
    <>
      <Button label="Sign out" kind="tinted" hue="red" icon="logout" onPress={ask} />
      {asking && (
        <ConfirmModal
          {...WORDS[asking]}
          look={{ hue: 'red', icon: 'logout' }}
          cancelLabel="Stay signed in"
          onConfirm={session.signOut}
          onCancel={() => setAsking(null)}
        />
      )}
    </>
  );
}
