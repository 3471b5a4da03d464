import { createLogger, systemClock, type LogEntry } from "@sheaf/core/runtime";
import { fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { ErrorBoundary } from "./ErrorBoundary";

// React reports every caught error on the console.
jest.spyOn(console, "error").mockImplementation(() => {});

function Fallback({ onRetry }: { onRetry: () => void }) {
  return <Text onPress={onRetry}>Try again</Text>;
}

function renderFailingScreen() {
  const logEntries: LogEntry[] = [];
  const logger = createLogger(entry => logEntries.push(entry), systemClock);
  const FailingScreen = jest.fn((): ReactNode => {
    throw new TypeError("Cannot render 'gate code 4821'");
  });
  render(
    <ErrorBoundary logger={logger} Fallback={Fallback}>
      <FailingScreen />
    </ErrorBoundary>
  );
  return { logEntries, FailingScreen };
}

test("a rendering error shows the fallback", () => {
  renderFailingScreen();

  expect(screen.getByText("Try again")).toBeOnTheScreen();
});

test("a rendering error is logged without its message", () => {
  const { logEntries } = renderFailingScreen();

  expect(logEntries).toEqual([
    {
      ts: expect.any(Number),
      level: "error",
      event: "render.failed",
      error: "TypeError"
    }
  ]);
});

test("Try again renders the screen again", () => {
  const { FailingScreen } = renderFailingScreen();
  FailingScreen.mockReturnValue(<Text>Inbox</Text>);

  fireEvent.press(screen.getByText("Try again"));

  expect(screen.getByText("Inbox")).toBeOnTheScreen();
});
