import type { ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useApp } from '../stores/context';
import { useTheme } from './display';
import { useAttempt } from './useAttempt';

export function usePullToRefresh(): ReactElement<RefreshControlProps> | undefined {
  const { amber, card } = useTheme();
  const refresh = useAttempt(useApp().session.refresh);
  if (Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={refresh.busy}
      onRefresh={refresh.run}
      tintColor={amber.text}
      colors={[amber.text]}
      progressBackgroundColor={card}
    />
  );
}
