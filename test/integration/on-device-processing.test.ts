import { SPEECH_OGG } from "../fakes/fake-audio";
import { sendVoiceMessage } from "../bridges/voice-messages";
import { nodeEmbedder } from "../search/node-embedder";
import {
  MIRA,
  sendNumberedTexts,
  startTestDeployment,
  TestDevice
} from "../support";
import { recordRequestUrls } from "../support/request-recorder";

const OLD_MESSAGE = { timestamp: Date.UTC(2024, 0, 1) };
/** Every session syncs and exchanges encryption keys, whatever else it does. */
const SESSION_ROUTE_PATTERN = /^\/v3\/(sync$|keys\/|room_keys\/)/;

/** Keeps the origin of a `url` that is not under `homeserverUrl`. */
function getRoute(url: string, homeserverUrl: string): string {
  const { origin, pathname } = new URL(url);
  return (origin + pathname)
    .replace(`${homeserverUrl}/_matrix/client`, "")
    .replace(/(?<=\/rooms\/)[^/]+|(?<=\/download\/).+/, "ID");
}

test("indexing, transcription and search request only the homeserver's history and media", async () => {
  const deployment = await startTestDeployment();
  const { contact, user } =
    await deployment.bridges.signal.createDirectChat(MIRA);
  const eventId = await sendVoiceMessage(
    contact,
    deployment.user,
    { content: SPEECH_OGG },
    OLD_MESSAGE
  );
  await sendNumberedTexts(contact, 12);
  await user.sendReceipt(await contact.sendText("Latest"));
  const device = new TestDevice();
  device.platform.embedder = nodeEmbedder;
  await device.signIn(deployment);
  await device.session.finishPendingWork();
  const { searchIndex, transcription, search } = device.session;
  const urls = recordRequestUrls();

  device.platform.isUnmetered.setValue(true);
  await searchIndex.startIndexing();
  await transcription.transcribeBacklog(new AbortController().signal);
  await searchIndex.startIndexing();
  const { results } = await search.searchMessages({
    text: "meet by the trains",
    network: null,
    threadId: null
  });

  expect(results[0]?.message.eventId).toBe(eventId);
  const routes = urls.map(url => getRoute(url, deployment.homeserver.baseUrl));
  expect(
    new Set(routes.filter(route => !SESSION_ROUTE_PATTERN.test(route)))
  ).toEqual(new Set(["/v3/rooms/ID/messages", "/v1/media/download/ID"]));
});
