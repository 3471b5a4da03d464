import { startDemoServer } from "./demo";

async function main() {
  const { SHEAF_HOMESERVER_PORT = "8118", SHEAF_PREVIEW_PORT = "5173" } =
    process.env;
  const demo = await startDemoServer({ port: Number(SHEAF_HOMESERVER_PORT) });
  // Vite is published as an ES module only.
  const { createServer } = await import("vite");
  const preview = await createServer({
    root: __dirname,
    clearScreen: false,
    server: { port: Number(SHEAF_PREVIEW_PORT) }
  });
  await preview.listen();

  console.log(`
  Preview          ${preview.resolvedUrls?.local[0]}

  Server address   ${demo.baseUrl}
  Username         ${demo.username}
  Password         ${demo.password}
`);
}

main().catch((error: unknown) => {
  console.error(error);
  console.error(
    "\nIf a port is in use, set SHEAF_PREVIEW_PORT or SHEAF_HOMESERVER_PORT. 0 selects a free port."
  );
  process.exit(1);
});
