import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Tappable from '../../components/Tappable';
import TickBox from '../../components/TickBox';
import { mayBeShared } from '../../services/tokenVault';
import { useKeepSignedIn } from '../../stores/signIn';

export default function KeepSignedIn(): ReactElement | null {
  const kept = useKeepSignedIn();
  if (!mayBeShared) return null;
  return (
    <Tappable
      role="checkbox"
      aria-checked={kept}
      onPress={() => useKeepSignedIn.setState(!kept)}
      className="min-h-11 flex-row items-center gap-3 rounded-md">
      <TickBox ticked={kept} />
      <Box className="flex-1">
        <AppText variant="strong">Keep me signed in</AppText>
        <AppText variant="caption" muted>
          Not on a shared computer
        </AppText>
      </Box>
    </Tappable>
  );
}
