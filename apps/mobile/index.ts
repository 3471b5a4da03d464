import "./src/platform/globals";
import { createElement } from "react";
import { AppRegistry } from "react-native";
import { name as appName } from "./app.json";
import { App } from "./src/app/App";
import { startAppServices } from "./src/app/app-services";
import { createNativePlatform } from "./src/platform/native-platform";

// A headless task loads this file too, but mounts no component.
const services = startAppServices(createNativePlatform());

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
