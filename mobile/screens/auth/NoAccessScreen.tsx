import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { OFFLINE_TRUST_DAYS } from '@fivefold/core/limits';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import SignOutButton from '../../components/SignOutButton';
import { OFFLINE_LOOK } from '../../config/looks';
import { useAttempt } from '../../hooks/useAttempt';
import { useApp } from '../../stores/context';
import type { Block } from '../../stores/signedInSession';
import WelcomeFrame from './WelcomeFrame';

/** Each explanation wraps around the student's address. */
const WORDS: Record<Block, { title: string; before: string; after: string }> = {
  not_rostered: {
    title: 'You’re not on the list yet',
    before: 'Your school has not registered',
    after: 'for Fivefold.',
  },
  no_licence: {
    title: 'Fivefold is paused at your school',
    before: 'Your school’s licence isn’t active, so',
    after: 'can’t get in for now. Your work is safe.',
  },
  deleted: {
    title: 'This account has been deleted',
    before: 'The records for',
    after: 'have been removed. Your school can give you a fresh start.',
  },
  unconfirmed: {
    title: 'Connect to carry on',
    before: 'Fivefold has to check that',
    after: `is on your school’s list, at least every ${OFFLINE_TRUST_DAYS} days. Your work is safe on this device.`,
  },
};

interface NoAccessScreenProps {
  block: Block;
  email: string;
}

export default function NoAccessScreen({ block, email }: NoAccessScreenProps): ReactElement {
  const { session } = useApp();
  const [reached, setReached] = useState<boolean | null>(null);
  const retry = useAttempt(async () => setReached(await session.refresh()));
  const { title, before, after } = WORDS[block];
  const offline = block === 'unconfirmed';

  const detail = (
    <>
      {before}{' '}
      <AppText variant="strong" muted>
        {email}
      </AppText>{' '}
      {after}
    </>
  );
  return (
    <WelcomeFrame>
      {Platform.OS === 'web' && <title>No access · Fivefold</title>}
      <EmptyState
        alone
        look={offline ? OFFLINE_LOOK : { hue: 'amber', icon: 'account-lock' }}
        title={title}
        detail={detail}>
        {!offline && (
          <Notice
            hue="amber"
            icon="human-male-board"
            title="Contact your teacher or programme lead"
          />
        )}
        <Button label="Retry" icon="refresh" busy={retry.busy} onPress={retry.run} />
        {reached !== null && !retry.busy && (
          <AppText role="alert" variant="caption" muted className="text-center">
            {reached
              ? 'We checked just now, and nothing has changed.'
              : 'We couldn’t check. Are you online?'}
          </AppText>
        )}
        <SignOutButton />
      </EmptyState>
    </WelcomeFrame>
  );
}
