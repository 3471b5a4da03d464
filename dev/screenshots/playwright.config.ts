import { defineConfig } from "@playwright/test";
import { baseConfig } from "../../test/e2e/support/base-config";

export default defineConfig(baseConfig, {
  outputDir: "../../build/test-results/screenshots",
  timeout: 300_000,
  use: { deviceScaleFactor: 2 }
});
