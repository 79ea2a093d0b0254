import { addEventListener, configure } from '@react-native-community/netinfo';

// Left alone, NetInfo polls Google to see whether the internet is there.
configure({ reachabilityShouldRun: () => false });

export function onReconnect(listener: () => void): () => void {
  let wasConnected: boolean | null = true;
  return addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected;
  });
}
