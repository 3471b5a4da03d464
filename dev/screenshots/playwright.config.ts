import { defineConfig } from "@playwright/test";
import { baseConfig } from "../../test/e2e/support/base-config";

export default defineConfig(baseConfig, {
  outputDir: "../../build/test-results/screenshots",
  use: { deviceScaleFactor: 2 }
});
