import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Only a plain "not connected" counts. A connection that leads nowhere shows as a failed call. */
export function watchNetwork(onChange: (online: boolean) => void): () => void {
  let heard = false;
  function report({ isConnected }: NetworkState): void {
    heard = true;
    onChange(isConnected !== false);
  }

  const subscription = addNetworkStateListener(report);
  getNetworkStateAsync().then(
    (state) => heard || report(state),
    () => undefined,
  );
  return () => subscription.remove();
}
