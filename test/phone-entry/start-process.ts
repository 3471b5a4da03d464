import type { AppServices } from "@sheaf/mobile/src/app/app-services";
import type { ReactElement } from "react";
import type * as ReactNative from "react-native";
import appConfig from "../../apps/mobile/app.json";
import { registerCleanup } from "../support";

type RootComponent = () => ReactElement<{ services: AppServices }>;

/** Loads index.ts. `Root` is the component that the activity and the scene ask for. */
export function startProcess(): { Root: RootComponent; services: AppServices } {
  const { AppRegistry } = jest.requireMock<typeof ReactNative>("react-native");
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("../../apps/mobile/index");

  const [, getRoot] =
    registerComponent.mock.calls.find(([name]) => name === appConfig.name) ??
    [];
  if (!getRoot)
    throw new Error(`No component is registered as "${appConfig.name}"`);

  const Root = getRoot() as RootComponent;
  const { services } = Root().props;
  registerCleanup(services.stopServices);
  return { Root, services };
}
