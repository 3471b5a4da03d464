import { fireEvent, screen } from "@testing-library/react-native";
import type { ReactTestInstance } from "react-test-renderer";
import type { TestAppPlatform } from "./app-platform";
import { closeApp, renderApp } from "./render-app";
import { fillField, pressButton } from "./user-actions";

/** A row's label is its title, networks, unread count, preview and time, separated by commas. */
export function findInboxRow(labelPrefix: string) {
  return screen.findByRole("button", { name: new RegExp(`^${labelPrefix},`) });
}

/** Resolves once the thread's composer is shown. */
export async function openThread(labelPrefix: string): Promise<void> {
  fireEvent.press(await findInboxRow(labelPrefix));
  await screen.findByLabelText("Message");
}

export async function sendMessage(text: string): Promise<void> {
  await fillField("Message", text);
  await pressButton("Send");
}

export function findOwnMessage(
  text: string,
  sendState: "Queued" | "Sending" | "Sent" | "Not sent"
) {
  return screen.findByLabelText(new RegExp(`^You, ${text}, .*, ${sendState}$`));
}

export function findReplyChip(label: string) {
  return screen.findByRole("button", { name: `Reply network: ${label}` });
}

export async function chooseSheetOption(label: string): Promise<void> {
  fireEvent.press(await screen.findByRole("radio", { name: label }));
}

export async function chooseReplyNetwork(label: string): Promise<void> {
  await pressButton(/^Reply network/);
  await chooseSheetOption(label);
}

export function scrollList(testId: "inbox" | "timeline", offset: number): void {
  fireEvent.scroll(screen.getByTestId(testId), {
    nativeEvent: { contentOffset: { x: 0, y: offset } }
  });
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
export function getListIndex(element: ReactTestInstance): number {
  if (typeof element.props.index === "number") return element.props.index;
  if (!element.parent) throw new Error("element is not inside a list cell");
  return getListIndex(element.parent);
}

/** Restarts the app on a database that rejects each statement matching `sqlPattern`, until the returned function is called. */
export async function restartWithFailingSql(
  platform: TestAppPlatform,
  sqlPattern: RegExp
): Promise<() => void> {
  await closeApp(platform);
  const { openDatabase } = platform.databases;
  let isFailing = true;
  platform.databases.openDatabase = async (name, encryptionKey) => {
    const database = await openDatabase(name, encryptionKey);
    return {
      ...database,
      execute: (sql, parameters) =>
        isFailing && sqlPattern.test(sql)
          ? Promise.reject(new Error("disk I/O error"))
          : database.execute(sql, parameters)
    };
  };
  renderApp(platform);
  return () => {
    isFailing = false;
  };
}
