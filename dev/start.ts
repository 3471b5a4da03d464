import { startDemoServer } from "./demo";
import { startPreviewServer } from "./preview-server";

async function main() {
  const { SHEAF_HOMESERVER_PORT = "8118", SHEAF_PREVIEW_PORT = "5173" } =
    process.env;
  const demo = await startDemoServer({ port: Number(SHEAF_HOMESERVER_PORT) });
  const preview = await startPreviewServer(Number(SHEAF_PREVIEW_PORT));

  console.log(`
  Preview          ${preview.url}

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
