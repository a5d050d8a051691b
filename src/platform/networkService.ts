import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { NetworkService } from "@/context/DependenciesContext";

export const networkService: NetworkService = {
  watchConnection(listener) {
    let isInitialStatePending = true;

    // `isInternetReachable` is ignored: Android reports false until it has validated a new network.
    function reportState({ isConnected }: NetworkState): void {
      isInitialStatePending = false;
      listener(isConnected !== false);
    }

    const subscription = addNetworkStateListener(reportState);
    // Android emits only changes, so the initial state is queried. A failed query means unknown.
    void getNetworkStateAsync()
      .catch((): NetworkState => ({}))
      .then((state) => {
        if (isInitialStatePending) reportState(state);
      });

    return () => {
      isInitialStatePending = false;
      subscription.remove();
    };
  },
};
