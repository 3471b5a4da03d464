import { AppRegistry } from "react-native";
import { createWakeAlarm } from "./wake-alarm";

test("the headless task lasts until the listener has finished", async () => {
  const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask");
  const alarm = createWakeAlarm({
    setAlarm: jest.fn(),
    cancelAlarm: jest.fn(),
    hasPermission: jest.fn(),
    requestPermission: jest.fn()
  });
  let hasFinished = false;
  alarm.onAlarm(async () => {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    hasFinished = true;
  });
  const getTask = registerTask.mock.lastCall?.[1];

  await getTask?.()({});

  expect(hasFinished).toBe(true);
});
