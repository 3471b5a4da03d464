import "./src/platform/globals";
import { createSessionManager } from "@sheaf/core/session";
import { createElement } from "react";
import { AppRegistry } from "react-native";
import { name as appName } from "./app.json";
import { App } from "./src/app/App";
import { createNativePlatform } from "./src/platform/native-platform";

const platform = createNativePlatform();
const sessionManager = createSessionManager(platform);

function Root() {
  return createElement(App, { platform, sessionManager });
}

AppRegistry.registerComponent(appName, () => Root);
