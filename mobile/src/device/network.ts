import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo polls a Google address on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function onReconnect(listener: () => void): () => void {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && wasOffline) {
      listener();
    }
    wasOffline = isConnected === false;
  });
}
