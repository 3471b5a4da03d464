import type { Session } from "@sheaf/core/session";
import { FIRST_RUN_KEY } from "@sheaf/mobile/src/features/bridges/useFirstRunRedirect";
import { screen } from "@testing-library/react-native";
import { WAKE_MESSAGE } from "../../../dev/FakePushChannel";
import { LOGIN_INPUTS, OWN_PHONE_NUMBER, type Deployment } from "../../bridges";
import type { FakeAiServer } from "../../fakes/fake-ai-server";
import type { PushGateway } from "../../fakes/push-gateway";
import {
  openTab,
  pressButton,
  renderApp,
  startTestServices,
  submitCredentials,
  submitServerAddress,
  type TestAppPlatform
} from "../../screens/support";
import {
  findOwnMessage,
  openThread,
  sendMessage
} from "../../screens/support/chat";
import { waitUntil } from "../../support";
import { createPickedFile } from "../../support/attachments";
import {
  answerLoginField,
  waitForLoginStep
} from "../../support/bridge-actions";
import { createEncryptedPortal } from "../../support/encryption";
import {
  PRIVATE_TEXT,
  sendEveryMessageKind,
  sendForeignUrls,
  type ReceivedMessages
} from "./incoming-content";

const HOUR_MS = 60 * 60 * 1000;
const AI_API_KEY = "sk-key-of-the-tour";

export interface TourSetup {
  deployment: Deployment;
  platform: TestAppPlatform;
  aiServer: FakeAiServer;
  gateway: PushGateway;
  /** A server that only other people's events name. */
  foreignUrl: string;
}

interface Tour extends TourSetup {
  session: Session;
}

async function signIn(setup: TourSetup) {
  const { platform, deployment } = setup;
  platform.settingsStore.setString(FIRST_RUN_KEY, "true");
  const services = startTestServices(platform);
  renderApp(platform, services);
  await submitServerAddress(deployment.homeserver.baseUrl);
  await submitCredentials(deployment.account);
  await pressButton("Skip for now");
  const state = services.sessionManager.state.getValue();
  if (state.status !== "signedIn")
    throw new Error(`The session status is ${state.status}, not signedIn`);
  return {
    ...setup,
    sessionManager: services.sessionManager,
    session: state.session
  };
}

async function connectBridge({ session, deployment }: Tour) {
  const { telegram } = deployment.bridges;
  const attempt = session.bridges.createLoginAttempt({
    botUserId: telegram.bot.userId,
    network: "telegram"
  });
  attempt.startLogin();
  await answerLoginField(attempt, "Phone number", OWN_PHONE_NUMBER);
  await answerLoginField(attempt, "Code", LOGIN_INPUTS.code);
  await answerLoginField(attempt, "Password", LOGIN_INPUTS.password);
  await waitForLoginStep(attempt, { kind: "connected" });
}

async function sendAttachments({ session, platform }: Tour, roomId: string) {
  await session.attachments.sendAttachment({
    roomId,
    file: createPickedFile(platform, `${PRIVATE_TEXT}.pdf`, PRIVATE_TEXT),
    caption: "",
    isDocument: true
  });
  await session.location.sendLocation(
    { roomId },
    await platform.getCurrentPosition()
  );
  await session.polls.createPoll(
    { roomId },
    {
      question: `More ${PRIVATE_TEXT}?`,
      options: ["Yes", "No"],
      allowsMultipleSelections: false,
      hidesResults: false
    }
  );
  const recorder = session.voice.createRecorder();
  await recorder.startRecording(roomId, async () => true);
  platform.audioRecorder.reportProgress(3000);
  await recorder.sendRecording({ roomId });
}

async function answerCards({ session }: Tour, received: ReceivedMessages) {
  const eventId = received.inviteEventId;
  await screen.findByText(`${PRIVATE_TEXT} tasting`);
  const { content } = await session.calendar.getCalendarState(eventId);
  if (content.type !== "invite")
    throw new Error(`The content type is ${content.type}, not invite`);
  await session.calendar.sendReply({
    eventId,
    invite: content.invite,
    answer: { response: "accepted" },
    text: PRIVATE_TEXT
  });
  await session.polls.toggleVote(received.pollEventId, "Yes");
}

async function searchHistory({ session }: Tour, received: ReceivedMessages) {
  await waitUntil(async () =>
    expect(
      await session.transcription.getTranscript(received.voiceEventId)
    ).toMatchObject({ status: "done" })
  );
  await session.searchIndex.startIndexing();
  const { results } = await session.search.searchMessages({
    text: PRIVATE_TEXT,
    network: null,
    threadId: null
  });
  expect(results).not.toEqual([]);
}

async function scheduleItems({ session }: Tour, received: ReceivedMessages) {
  const { roomId } = received;
  const dueTs = Date.now() + HOUR_MS;
  await session.scheduledMessages.scheduleMessage({
    roomId,
    body: PRIVATE_TEXT,
    sendAt: dueTs
  });
  await session.reminders.setReminder({
    eventId: received.pollEventId,
    roomId,
    network: "signal",
    remindAt: dueTs
  });
}

async function enableSuggestions({ session, aiServer }: Tour) {
  await session.replySuggestions.saveServer({
    endpoint: `${aiServer.url}/v1`,
    model: "qwen2.5:7b",
    apiKey: AI_API_KEY
  });
  session.replySuggestions.setEnabled(true);
  await screen.findAllByLabelText(/^Suggested reply/);
}

async function enableUnifiedPush({ session, platform, gateway }: Tour) {
  platform.pushChannels.unifiedpush.endpoint = gateway.endpoint;
  session.preferences.updatePreferences({ pushMode: "unifiedpush" });
  await session.push.updateRegistration();
}

/** The phone's image loader would request these without passing through JavaScript. */
function listImageUris(): string[] {
  return screen.UNSAFE_root.findAll(
    element => typeof element.props.source?.uri === "string"
  ).map(element => String(element.props.source.uri));
}

/** Uses every feature once, and leaves the app signed in and in the background. */
export async function runTour(setup: TourSetup) {
  const { telegram } = setup.deployment.bridges;
  telegram.logins.loginsById.clear();
  await telegram.startBot();

  const tour = await signIn(setup);
  const { deployment, platform, session, foreignUrl } = tour;
  const recoveryKey = await session.security.recovery.createRecoveryKey();
  await connectBridge(tour);

  await sendForeignUrls(deployment, foreignUrl);
  await session.sync.syncNow();
  await openThread("Ben");
  await screen.findByLabelText(/^Ben, Look at/);
  const imageUris = listImageUris();
  await pressButton("Back");

  const received = await sendEveryMessageKind(deployment, foreignUrl);
  await session.sync.syncNow();
  await openThread("Jonas");
  await waitUntil(() => expect(listImageUris()).not.toEqual([]));
  imageUris.push(...listImageUris());
  await answerCards(tour, received);
  await pressButton("Back");
  await searchHistory(tour, received);
  await scheduleItems(tour, received);
  for (const name of [/^Scheduled/, /^Bridges/, /^Settings/, /^Inbox/])
    await openTab(name);

  const encryptedChat = await createEncryptedPortal(deployment);
  await session.sync.syncNow();
  await sendAttachments(tour, encryptedChat.roomId);
  await openThread("Mira");
  await sendMessage(PRIVATE_TEXT);
  await findOwnMessage(PRIVATE_TEXT, "Sent");
  await encryptedChat.sendContactText(`${PRIVATE_TEXT} tomorrow?`);
  await screen.findByLabelText(new RegExp(`^Mira, ${PRIVATE_TEXT} tomorrow`));
  const aiRequestCountWhileOff = setup.aiServer.requests.length;
  await enableSuggestions(tour);
  await pressButton("Back");

  await enableUnifiedPush(tour);
  platform.isForeground.setValue(false);
  await encryptedChat.sendContactText(`${PRIVATE_TEXT} today!`);
  await platform.pushChannels.unifiedpush.playScript(WAKE_MESSAGE);
  await platform.watch.openApp();

  return { ...tour, recoveryKey, imageUris, aiRequestCountWhileOff };
}
