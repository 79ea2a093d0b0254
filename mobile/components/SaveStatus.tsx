import { memo, useDeferredValue, type ReactElement } from 'react';
import { PROBLEM_LOOK, type Look } from '../config/looks';
import { useTheme } from '../hooks/display';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { EditableTable } from '../services/sync/tables';
import { useRefusal, useSaveState, type SaveState } from '../stores/useRecords';
import AppText from './AppText';
import Box from './Box';
import Icon from './Icon';

const STATES: Record<SaveState, Look & { words: string }> = {
  saved: { words: 'Saved', hue: 'green', icon: 'cloud-check-outline' },
  onDevice: { words: 'Saved on this device', hue: 'amber', icon: 'cellphone-check' },
  saving: { words: 'Saving…', hue: 'amber', icon: 'clock-outline' },
  noRoom: { words: 'Not saved: this device is full', ...PROBLEM_LOOK },
  refused: { words: 'Kept here, but not sent', ...PROBLEM_LOOK },
};

interface SaveStatusProps {
  table: EditableTable;
  id: string;
}

export default memo(function SaveStatus({ table, id }: SaveStatusProps): ReactElement {
  const theme = useTheme();
  // What was tapped or typed is painted first.
  const { words, hue, icon } = STATES[useDeferredValue(useSaveState(table, id))];
  const refusal = useRefusal(table, id);
  const failed = hue === 'red';
  useAnnouncement(failed ? words : undefined);
  return (
    <Box
      role={failed ? 'alert' : undefined}
      className="flex-row items-center justify-center gap-1.5">
      <Icon name={icon} color={theme[hue].text} size={18} />
      <AppText
        variant="caption"
        muted
        color={failed ? theme.red.text : undefined}
        className="shrink">
        {refusal ? `${words}: ${refusal}` : words}
      </AppText>
    </Box>
  );
});
