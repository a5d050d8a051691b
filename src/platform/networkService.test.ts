import { setImmediate as flushPromises } from "node:timers/promises";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { networkService } from "./networkService";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function startWatching(initialState: Promise<NetworkState>) {
  const remove = jest.fn();
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialState);
  const states: boolean[] = [];
  const unsubscribe = networkService.watchConnection((isOnline) => states.push(isOnline));
  const emitState = jest.mocked(addNetworkStateListener).mock.lastCall![0];
  return { states, emitState, unsubscribe, remove };
}

describe("networkService", () => {
  it.each<[NetworkState, boolean]>([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: true, isInternetReachable: false }, true],
    [{}, true],
    [{ isConnected: false, isInternetReachable: false }, false],
  ])("reports the initial state %j as isOnline = %s", async (state, expected) => {
    const { states } = startWatching(Promise.resolve(state));
    await flushPromises();
    expect(states).toEqual([expected]);
  });

  it("reports online when the initial query fails", async () => {
    const { states } = startWatching(Promise.reject(new Error("Query failed")));
    await flushPromises();
    expect(states).toEqual([true]);
  });

  it("reports each change", async () => {
    const { states, emitState } = startWatching(Promise.resolve({ isConnected: true }));
    await flushPromises();
    emitState({ isConnected: false });
    emitState({ isConnected: true });
    expect(states).toEqual([true, false, true]);
  });

  it("drops an initial state that arrives after a change", async () => {
    const { states, emitState } = startWatching(Promise.resolve({ isConnected: true }));
    emitState({ isConnected: false });
    await flushPromises();
    expect(states).toEqual([false]);
  });

  it("reports nothing after unsubscribing", async () => {
    const { states, unsubscribe, remove } = startWatching(Promise.resolve({ isConnected: true }));
    unsubscribe();
    await flushPromises();
    expect(states).toEqual([]);
    expect(remove).toHaveBeenCalledTimes(1);
  });
});
