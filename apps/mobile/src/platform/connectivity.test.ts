import { setImmediate } from "node:timers/promises";
import { DeviceEventEmitter } from "react-native";
import { createConnectivity } from "./connectivity";

// The library reads its native module on import, so the mock has to exist first.
jest.mock("@react-native-community/netinfo", () => {
  jest.requireActual("react-native").NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({ type: "wifi", isConnected: true })
  };
  return jest.requireActual("@react-native-community/netinfo");
});

const fetchMock = jest
  .spyOn(globalThis, "fetch")
  .mockReturnValue(new Promise(() => {}));

async function startConnectivity() {
  const observables = createConnectivity();
  // Lets the library read the initial state.
  await setImmediate();
  return observables;
}

function emitNetworkState(state: object) {
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);
}

test("sends no reachability request", async () => {
  await startConnectivity();

  expect(fetchMock).not.toHaveBeenCalled();
});

test("reports a disconnection and a reconnection", async () => {
  const { connectivity } = await startConnectivity();
  const listener = jest.fn();
  connectivity.subscribe(listener);

  emitNetworkState({ type: "none", isConnected: false });
  emitNetworkState({ type: "cellular", isConnected: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  [
    "a local network without internet access",
    { type: "wifi", isConnected: true, isInternetReachable: false }
  ],
  ["a network of unknown type", { type: "unknown", isConnected: false }]
])("is connected on %s", async (_description, state) => {
  const { connectivity } = await startConnectivity();
  emitNetworkState({ type: "none", isConnected: false });

  emitNetworkState(state);

  expect(connectivity.getValue()).toBe(true);
});

test.each([
  [false, true],
  [true, false]
])(
  "with isConnectionExpensive %s, isUnmetered is %s",
  async (isConnectionExpensive, expectedValue) => {
    const { isUnmetered } = await startConnectivity();

    emitNetworkState({
      type: "wifi",
      isConnected: true,
      details: { isConnectionExpensive }
    });

    expect(isUnmetered.getValue()).toBe(expectedValue);
  }
);
