import { addNetworkStateListener } from "expo-network";

/** Android repeats the same state at each change of signal or bandwidth, which is no reason to sync again. */
export function onNetworkChange(hear: (isConnected: boolean) => void): void {
  let lastState = "";
  addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    const state = [type, isConnected, isInternetReachable].join();
    if (state === lastState) return;
    lastState = state;
    // Not `isInternetReachable`: Android says no to that on a depot's Wi-Fi, where the server may well be.
    hear(isConnected !== false);
  });
}
