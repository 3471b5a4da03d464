import type { AiServer } from "@sheaf/core/reply-suggestions";
import axios from "axios";
import type { Deployment } from "../bridges";
import {
  startFakeAiServer,
  SUGGESTED_REPLIES,
  type FakeAiServer
} from "../fakes/fake-ai-server";
import {
  MIRA,
  registerCleanup,
  sendNumberedTexts,
  signInDevice,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";

let deployment: Deployment;
let device: TestDevice;
let aiServer: FakeAiServer;
let server: AiServer;

beforeEach(async () => {
  aiServer = await startFakeAiServer();
  registerCleanup(() => aiServer.close());
  server = { endpoint: `${aiServer.url}/v1`, model: "qwen2.5:7b", apiKey: "" };
  deployment = await startTestDeployment();
  device = await signInDevice(deployment);
});

async function enableSuggestions(apiKey = "") {
  await device.session.replySuggestions.saveServer({ ...server, apiKey });
  device.session.replySuggestions.setEnabled(true);
}

/** Multiplies the timeouts of requests to the AI server. A `factor` of 0 disables them. */
function scaleRequestTimeouts(factor: number) {
  const interceptorId = axios.interceptors.request.use(config =>
    config.timeout && config.url?.startsWith(server.endpoint)
      ? { ...config, timeout: config.timeout * factor }
      : config
  );
  registerCleanup(() => axios.interceptors.request.eject(interceptorId));
}

function fetchSuggestions(
  conversation = "Them: Hi",
  signal = new AbortController().signal
) {
  return device.session.replySuggestions.fetchSuggestions(conversation, signal);
}

test("the request holds the text of the last 10 messages, and no name, ID or token", async () => {
  const chat = await deployment.bridges.signal.createDirectChat(MIRA);
  const texts = await sendNumberedTexts(chat.contact, 12);
  await waitUntil(async () =>
    expect(await device.getTexts(chat.roomId)).toContain("Message 12")
  );
  await enableSuggestions();
  const conversation = await device.session.replySuggestions.getConversation(
    chat.roomId
  );

  expect(await fetchSuggestions(conversation!)).toEqual(SUGGESTED_REPLIES);

  const [request] = aiServer.requests;
  expect(request?.body?.messages[0]?.content.match(/Message \d+/g)).toEqual(
    texts.slice(2)
  );
  expect(JSON.stringify(request)).not.toMatch(
    /Mira|example\.org|authorization/
  );
});

test("a saved server gets no request while suggestions are off", async () => {
  await device.session.replySuggestions.saveServer(server);

  expect(await fetchSuggestions()).toEqual([]);
  expect(aiServer.requests).toEqual([]);
});

test("the server, model and key survive a restart", async () => {
  await enableSuggestions("secret-key");
  await device.restartApp();

  await fetchSuggestions();

  expect(aiServer.requests).toMatchObject([
    {
      headers: { authorization: "Bearer secret-key" },
      body: { model: server.model }
    }
  ]);
});

test("an interrupted save does not send the new key to the old server", async () => {
  await enableSuggestions("old-key");
  const { preferences, replySuggestions } = device.session;
  jest.spyOn(preferences, "updatePreferences").mockReturnValueOnce();
  await replySuggestions.saveServer({
    ...server,
    endpoint: `${aiServer.url}/v2`,
    apiKey: "new-key"
  });

  await fetchSuggestions();

  expect(aiServer.requests).toMatchObject([{ path: "/v1/chat/completions" }]);
  expect(JSON.stringify(aiServer.requests)).not.toContain("new-key");
});

test("the key is not among the settings", async () => {
  await enableSuggestions("secret-key");

  expect([...device.platform.settings.values()].join()).not.toContain(
    "secret-key"
  );
});

test("sign-out deletes the key", async () => {
  await enableSuggestions("secret-key");

  await device.manager.signOut();

  expect([...device.platform.secretStore.secrets]).toEqual([]);
});

test.each([
  { completionStatus: 500 },
  { apiKey: "other" },
  { completion: "No." }
])("a server with %j gives no suggestions", async settings => {
  Object.assign(aiServer.settings, settings);
  await enableSuggestions();

  expect(await fetchSuggestions()).toEqual([]);
});

test("an unanswered request times out without suggestions", async () => {
  aiServer.settings.isResponding = false;
  await enableSuggestions();
  scaleRequestTimeouts(0.001);

  expect(await fetchSuggestions()).toEqual([]);
});

test("the connection test reports a timeout", async () => {
  aiServer.settings.isResponding = false;
  scaleRequestTimeouts(0.001);

  expect(
    await device.session.replySuggestions.testConnection(server)
  ).toMatchObject({ failure: "timeout" });
});

test("an unanswered request can be cancelled", async () => {
  aiServer.settings.isResponding = false;
  await enableSuggestions();
  scaleRequestTimeouts(0);
  const controller = new AbortController();
  const suggestions = fetchSuggestions("Them: Hi", controller.signal);
  await waitUntil(() => expect(aiServer.requests).toHaveLength(1));

  controller.abort();

  expect(await suggestions).toEqual([]);
});

test("the connection test selects the first chat model", async () => {
  expect(
    await device.session.replySuggestions.testConnection({
      ...server,
      model: ""
    })
  ).toEqual({
    models: ["llama3.2:3b", "qwen2.5:7b"],
    model: "llama3.2:3b",
    failure: null
  });
});

test.each([
  ["keyRejected", { apiKey: "other" }],
  ["noModels", { models: [] }],
  ["incompatibleServer", { completionStatus: 404 }],
  ["serverError", { completionStatus: 500 }],
  ["unusableAnswer", { completion: "No." }]
])("the connection test reports %s", async (failure, settings) => {
  Object.assign(aiServer.settings, settings);

  expect(
    await device.session.replySuggestions.testConnection(server)
  ).toMatchObject({ failure });
});
