import { defineConfig } from "@playwright/test";
import { baseConfig } from "./support/base-config";

export default defineConfig(baseConfig, {
  outputDir: "../../build/test-results/e2e",
  use: { screenshot: "only-on-failure" }
});
