export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the app's screens to a browser. A `port` of 0 selects a free port. */
export async function startPreviewServer(port: number): Promise<PreviewServer> {
  // Vite is published as an ES module only.
  const { createServer } = await import("vite");
  const server = await createServer({
    root: __dirname,
    clearScreen: false,
    server: { port }
  });
  await server.listen();
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error(`Vite reported no local URL for port ${port}.`);
  return { url, close: () => server.close() };
}
