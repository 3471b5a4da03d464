require("react-native-reanimated").setUpTests();
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
);
// gesture-handler 3 calls getUIRuntimeHolder() on import, which throws under the worklets Jest resolver. The web variant is a no-op.
jest.mock(
  "react-native-gesture-handler/src/handlers/gestures/installUIRuntimeBindings",
  () =>
    require("react-native-gesture-handler/src/handlers/gestures/installUIRuntimeBindings.web")
);
// The real sheet opens and closes only after layout events, which the test renderer does not send.
jest.mock("@gorhom/bottom-sheet", () => require("@gorhom/bottom-sheet/mock"));

// The preset's window of 750 × 1334 would select the tablet layout.
const { Dimensions } = require("react-native");
beforeEach(() => {
  Dimensions.set({
    window: { ...Dimensions.get("window"), width: 390, height: 844 }
  });
});

// The app reacts to real HTTP responses at any moment, which act() cannot enclose.
// Testing Library's asynchronous cleanup would turn the act() warnings on again.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
require("@testing-library/react-native/dont-cleanup-after-each");
const testingLibrary = require("@testing-library/react-native");
afterEach(() => {
  if (!testingLibrary.screen.isDetached) testingLibrary.screen.unmount();
});

// Screens wait for real HTTP and SQLite, and compile on first use, also on a loaded machine.
testingLibrary.configure({ asyncUtilTimeout: 30_000 });

// The preset wraps Date.now in a mock function, which would record each of React's calls.
performance.now = Date.now;

// Keeps the garbage collection timers of unused queries from holding the process open.
require("@tanstack/react-query").timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval
});
