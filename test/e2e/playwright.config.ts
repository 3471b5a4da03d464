import { defineConfig } from "@playwright/test";
import { baseConfig } from "./support/base-config";

export default defineConfig(baseConfig, {
  outputDir: "../../build/test-results/e2e",
  // The default is half of the cores, which is one worker on a two-core machine.
  workers: 2,
  use: { screenshot: "only-on-failure" }
});
