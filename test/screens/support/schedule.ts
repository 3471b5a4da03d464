import { fireEvent, screen } from "@testing-library/react-native";
import { fillField, pressButton } from "./user-actions";

/** Enters `ts` in the open time picker sheet. */
export async function pickTime(
  ts: number,
  confirmLabel: string
): Promise<void> {
  await pressButton("Pick a time");
  fireEvent(await screen.findByTestId("date-time-picker"), "change", ts);
  await pressButton(confirmLabel);
}

export async function scheduleMessage(
  text: string,
  sendAt: number
): Promise<void> {
  await fillField("Message", text);
  await pressButton("Schedule message");
  await pickTime(sendAt, "Schedule");
}
