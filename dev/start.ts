import { startFakeAiServer } from "../test/fakes/fake-ai-server";
import { startDemoServer } from "./demo";
import { answerVerifications, SECOND_DEVICE_NAME } from "./demo/second-device";

async function main() {
  const { SHEAF_HOMESERVER_PORT = "8118", SHEAF_PREVIEW_PORT = "5173" } =
    process.env;
  const demo = await startDemoServer({ port: Number(SHEAF_HOMESERVER_PORT) });
  answerVerifications(demo.secondDevice.session, emoji => {
    const labels = emoji.map(({ symbol, name }) => `${symbol} ${name}`);
    console.log(`  ${SECOND_DEVICE_NAME} shows: ${labels.join(", ")}`);
  });
  const aiServer = await startFakeAiServer();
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
  Recovery key     ${demo.recoveryKey}
  Fake AI server   ${aiServer.url}

  "Compare emoji" is answered by a second device, whose emoji appear here.
`);
}

main().catch((error: unknown) => {
  console.error(error);
  console.error(
    "\nIf a port is in use, set SHEAF_PREVIEW_PORT or SHEAF_HOMESERVER_PORT. 0 selects a free port."
  );
  process.exit(1);
});
