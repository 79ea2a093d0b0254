import { useState, type ReactElement } from 'react';
import { shortDate } from '@fivefold/core/dateWords';
import { deletionDueAt } from '@fivefold/core/deletion';
import { DELETION_DELAY_DAYS } from '@fivefold/core/limits';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmModal from '../../components/ConfirmModal';
import IconSquare from '../../components/IconSquare';
import ListRow from '../../components/ListRow';
import ProblemNotice from '../../components/ProblemNotice';
import type { Look } from '../../config/looks';
import { useAttempt } from '../../hooks/useAttempt';
import { useStudent } from '../../stores/context';

const LOOK: Look = { hue: 'red', icon: 'account-remove-outline' };

export default function DeletionCard(): ReactElement {
  const { api, profile, clock, adoptProfile } = useStudent();
  const [confirming, setConfirming] = useState(false);
  const change = useAttempt(async (call: 'requestDeletion' | 'cancelDeletion') => {
    setConfirming(false);
    await adoptProfile(await api[call]());
  });
  const requestedAt = profile.deletionRequestedAt;

  return (
    <>
      <Card className="px-3.5">
        {requestedAt ? (
          <>
            <ListRow
              leading={<IconSquare hue="red" icon="clock-outline" />}
              title="Request received"
              detail={`Your account will be deleted on ${shortDate(clock.dayOf(deletionDueAt(requestedAt)))}`}
            />
            <Button
              label="Cancel request"
              kind="outline"
              busy={change.busy}
              className="mb-3.5"
              onPress={() => change.run('cancelDeletion')}
            />
          </>
        ) : (
          <ListRow
            leading={<IconSquare {...LOOK} />}
            title="Request deletion"
            detail={change.busy ? 'One moment…' : 'Remove your account and your work'}
            onPress={() => setConfirming(true)}
          />
        )}
      </Card>
      <ProblemNotice error={change.error} />
      {confirming && (
        <ConfirmModal
          look={LOOK}
          title="Delete your account?"
          detail={`In ${DELETION_DELAY_DAYS} days, your reports, homework and everything else will be removed for good. You can cancel until then.`}
          confirmLabel="Yes, request deletion"
          cancelLabel="Keep my account"
          onConfirm={() => change.run('requestDeletion')}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
