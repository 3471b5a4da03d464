import { App } from "@sheaf/mobile/src/app/App";
import { startAppServices } from "@sheaf/mobile/src/app/app-services";
import { createRoot } from "react-dom/client";
import { addDemoItemsAfterSignIn } from "./demo/scheduled-items";
import {
  invertTimelineWheel,
  unflipTimelineMeasurement
} from "./inverted-timeline";
import "./phone.css";
import { createBrowserPlatform } from "./platform";
import { reportNoScreenReader } from "./screen-reader";
import { SecondTabNotice } from "./SecondTabNotice";
import { suppressClickAfterDrag } from "./suppress-click-after-drag";
import { acquireTabLock } from "./tab-lock";

const container = document.getElementById("root");
if (!container) throw new Error('index.html has no element with ID "root".');
const root = createRoot(container);

invertTimelineWheel();
unflipTimelineMeasurement();
suppressClickAfterDrag();
reportNoScreenReader();
await acquireTabLock(() => root.render(<SecondTabNotice />));
const services = startAppServices(createBrowserPlatform());
addDemoItemsAfterSignIn(services.sessionManager);
root.render(<App services={services} />);
