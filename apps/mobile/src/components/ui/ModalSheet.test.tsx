import { render } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { ModalSheet } from "./ModalSheet";

test("Android's back button closes the sheet instead of the screen", () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  const onClose = jest.fn();
  render(
    <ModalSheet visible title="Appearance" onClose={onClose}>
      {null}
    </ModalSheet>
  );
  const [, handleBackPress] = addBackListener.mock.calls[0]!;

  const isHandled = handleBackPress({
    type: "hardwareBackPress",
    timeStamp: 0
  });

  expect(isHandled).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
