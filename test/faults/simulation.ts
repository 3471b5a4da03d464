import { splitIntoBatches } from "@sheaf/core/runtime";
import { startTestDeployment, TestDevice } from "../support";
import { waitForUploadedKeys } from "../support/encryption";
import { createChats, readDeviceState, type BridgedChat } from "./chats";
import { createFaultInjector, DiskFullError } from "./fault-injector";
import {
  FAULT_KINDS,
  type PlannedMessage,
  type Round
} from "./simulation-plan";

/** Below the timeline limit, so that no sync of the fault-free run is limited. */
const STEPS_PER_SYNC = 15;
/** A tenth of the default, so that faults also hit the sharing of room keys. */
const MESSAGES_PER_ROOM_KEY = 10;

/** A text that could not be stored stays in the composer, and the user sends it again. */
async function sendUntilStored(
  device: TestDevice,
  roomId: string,
  text: string
): Promise<void> {
  try {
    await device.session.outbox.sendText(roomId, text);
  } catch (error) {
    if (!(error instanceof DiskFullError)) throw error;
    await sendUntilStored(device, roomId, text);
  }
}

/** Retries failed messages until all are sent. Returns the number of retries. */
async function drainOutbox(device: TestDevice): Promise<number> {
  const { outbox, timeline } = device.session;
  let retryCount = 0;
  for (const thread of await device.getInbox()) {
    await device.waitThroughBackoff(async () => {
      const { messages } = await timeline.getTimelinePage(thread.id, null);
      const unsent = messages.filter(({ sendState }) => sendState !== "sent");
      for (const { sendState, txnId } of unsent) {
        if (sendState !== "failed" || !txnId) continue;
        await outbox.retryMessage(txnId);
        retryCount += 1;
      }
      if (unsent.length > 0)
        throw new Error(`${unsent.length} messages are not sent`);
    });
  }
  return retryCount;
}

/** Each room must hold exactly its planned messages in order, on the homeserver and on the device. */
async function assertPlannedTimelines(
  rounds: Round[],
  chats: BridgedChat[],
  device: TestDevice
) {
  for (const [chatIndex, chat] of chats.entries()) {
    const expectedTexts = rounds
      .flat()
      .flatMap(step => step.messages)
      .filter(message => message.chatIndex === chatIndex)
      .map(message => message.text);
    expect(await chat.fetchServerTexts()).toEqual(expectedTexts);
    await device.waitThroughBackoff(async () => {
      const storedTexts = (await device.getMessages(chat.roomId))
        .filter(message => message.roomId === chat.roomId)
        .map(message => message.body);
      expect(storedTexts).toEqual(expectedTexts);
    });
  }
}

async function startSimulation() {
  const deployment = await startTestDeployment();
  const chats = await createChats(deployment, MESSAGES_PER_ROOM_KEY);
  const device = new TestDevice();
  const { injectFault, clearFaults, firedKinds } = createFaultInjector(
    deployment,
    device
  );
  await device.restartApp();
  await device.signIn(deployment);
  await waitForUploadedKeys(device, deployment.user);
  await device.syncNow();

  function sendMessage({ chatIndex, isOutbound, text }: PlannedMessage) {
    const { roomId, sendContactText } = chats[chatIndex]!;
    return isOutbound
      ? sendUntilStored(device, roomId, text)
      : sendContactText(text);
  }

  /** Returns the number of retries by the user. */
  async function runRound(round: Round) {
    for (const { faults, messages } of round) {
      for (const fault of faults) await injectFault(fault);
      await Promise.all(messages.map(sendMessage));
    }
    device.setConnected(true);
    const retryCount = await drainOutbox(device);
    clearFaults();
    return retryCount;
  }

  return { chats, device, firedKinds, runRound };
}

/** Resolves with the device's final state. Rejects unless every kind of fault fires and every room ends as planned. */
export async function runWithFaults(rounds: Round[]) {
  const { chats, device, firedKinds, runRound } = await startSimulation();
  let retryCount = 0;
  for (const round of rounds) retryCount += await runRound(round);
  await device.syncNow();

  await assertPlannedTimelines(rounds, chats, device);
  expect(firedKinds).toEqual(new Set(FAULT_KINDS));
  expect(retryCount).toBeGreaterThan(0);
  return readDeviceState(device);
}

/** Like `runWithFaults`. To save time, the device syncs after each batch of steps instead of long-polling. */
export async function runWithoutFaults(rounds: Round[]) {
  const { chats, device, runRound } = await startSimulation();
  device.platform.isForeground.setValue(false);
  const batches = rounds.flatMap(round =>
    splitIntoBatches(round, STEPS_PER_SYNC)
  );
  for (const steps of batches) {
    await runRound(steps.map(step => ({ ...step, faults: [] })));
    await device.syncNow();
  }

  await assertPlannedTimelines(rounds, chats, device);
  return readDeviceState(device);
}
