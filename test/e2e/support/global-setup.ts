import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { InlineConfig } from "vite";

/**
 * Serves the preview as one development bundle, which loads faster than the dev
 * server's modules. Its directory and port are unique, so runs can share a host.
 */
export default async function setUpPreview() {
  const { build, preview } = await import("vite");
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "sheaf-preview-"));
  const config: InlineConfig = {
    root: path.join(__dirname, "../../../dev"),
    logLevel: "error",
    build: {
      outDir: outputDirectory,
      minify: false,
      reportCompressedSize: false
    },
    preview: { port: 0 }
  };
  // React reports its warnings only in a development build.
  process.env.NODE_ENV = "development";
  await build(config);
  const server = await preview(config);
  // Playwright's workers read this variable as their `baseURL`.
  process.env.PLAYWRIGHT_TEST_BASE_URL = server.resolvedUrls?.local[0];

  return async () => {
    await server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
