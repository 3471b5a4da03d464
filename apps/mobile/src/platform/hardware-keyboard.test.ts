import { createHardwareEnterKey } from "./hardware-keyboard";

test("captures Enter until the last subscriber leaves", () => {
  const setEnterCaptured = jest.fn();
  const enterKey = createHardwareEnterKey({
    setEnterCaptured,
    onEnterPress: () => ({ remove: jest.fn() })
  });
  const unsubscribeFirst = enterKey.subscribe(jest.fn());
  const unsubscribeSecond = enterKey.subscribe(jest.fn());

  unsubscribeFirst();
  expect(setEnterCaptured).toHaveBeenLastCalledWith(true);

  unsubscribeSecond();
  expect(setEnterCaptured).toHaveBeenLastCalledWith(false);
});
