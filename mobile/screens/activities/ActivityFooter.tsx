import type { ReactElement } from 'react';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Pill from '../../components/Pill';
import SaveStatus from '../../components/SaveStatus';
import { setComplete, useActivityState } from '../../stores/activities';
import { useStudent } from '../../stores/context';

interface ActivityFooterProps {
  id: string;
}

export default function ActivityFooter({ id }: ActivityFooterProps): ReactElement {
  const { records } = useStudent();
  const state = useActivityState(id);
  const complete = state === 'complete';
  return (
    <>
      {state && (
        <Box className="flex-row flex-wrap items-center justify-center gap-3">
          {complete && <Pill label="Complete. Well done!" hue="green" />}
          <SaveStatus table="activityProgress" id={id} />
        </Box>
      )}
      <Button
        label={complete ? 'Mark as not complete' : 'Mark complete'}
        kind={complete ? 'quiet' : 'primary'}
        icon={complete ? 'undo' : 'check'}
        onPress={() => void setComplete(records, id, !complete)}
      />
    </>
  );
}
