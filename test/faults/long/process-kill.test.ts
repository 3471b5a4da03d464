import { readdirSync } from "node:fs";
import path from "node:path";
import fc from "fast-check";
import type { Deployment } from "../../bridges";
import { openSynchronousDatabase } from "../../fakes/node-databases";
import { startTestDeployment, waitUntil, type TestDevice } from "../../support";
import { signInWithKeys, waitForUploadedKeys } from "../../support/encryption";
import {
  createChats,
  ENCRYPTED_THREAD_KEY,
  readDeviceState,
  type BridgedChat
} from "../chats";
import { SEED } from "../seed";
import { bundleScript, runNodeProcess } from "./child-process";
import type {
  CrashReport,
  CrashRequest,
  CrashTask,
  DatabaseName
} from "./crashing-app";

const DATABASE_NAMES: DatabaseName[] = ["main", "crypto"];
/** In each of three phases. With those during merging, 200 in all. */
const KILLS_PER_DATABASE = 30;
const MERGING_KILL_COUNT = 20;
/** Every encrypted message then writes a room key and advances an Olm session. */
const MESSAGES_PER_ROOM_KEY = 1;
/** With the other chats, more rooms than the first transaction of a sync holds. */
const EXTRA_CHAT_COUNT = 36;

/** Runs `task` on the device's files in a child process, until that is killed. Then restarts the app. */
type CrashRunner = (task: CrashTask) => Promise<CrashReport>;

const bundlePath = bundleScript(require.resolve("./crashing-app"));
let deployment: Deployment;
let chats: BridgedChat[];
let device: TestDevice;
/** Never killed. */
let referenceDevice: TestDevice;

beforeEach(async () => {
  deployment = await startTestDeployment();
  chats = await createChats(deployment, MESSAGES_PER_ROOM_KEY);
  device = await signInWithKeys(deployment);
  referenceDevice = await signInWithKeys(deployment);
  referenceDevice.platform.isForeground.setValue(false);
});

function assertDatabasesIntact(directory: string) {
  for (const name of readdirSync(directory)) {
    if (!name.endsWith(".db")) continue;
    const database = openSynchronousDatabase(path.join(directory, name));
    const rows = database.execute("PRAGMA integrity_check");
    database.close();
    expect(rows).toEqual([{ integrity_check: "ok" }]);
  }
}

async function crashAndRestart(
  options: Pick<CrashRequest, "task" | "databaseName" | "statementIndex">
): Promise<CrashReport> {
  await device.manager.closeSession();
  const { dataDirectory, secretStore } = device.platform;
  const request: CrashRequest = {
    ...options,
    dataDirectory,
    secrets: [...secretStore.secrets]
  };
  const { output, ...exit } = await runNodeProcess([
    // The process ends before optimized code would pay off.
    "--no-opt",
    "--liftoff-only",
    bundlePath,
    JSON.stringify(request)
  ]);
  expect(exit).toMatchObject({ signal: "SIGKILL", errorOutput: "" });

  const report = JSON.parse(output) as CrashReport;
  for (const [name, value] of report.secrets)
    await secretStore.setSecret(name, value);
  assertDatabasesIntact(dataDirectory);
  await device.restartApp();
  return report;
}

/** Repeats `runRound` until `killCount` kills have interrupted its task, each at a random statement. */
async function repeatKills(
  databaseName: DatabaseName,
  killCount: number,
  runRound: (runCrash: CrashRunner, roundIndex: number) => Promise<void>
) {
  const randomNumbers = fc.sample(fc.noBias(fc.nat()), {
    seed: SEED,
    numRuns: killCount
  });
  // Each round that completes its task measures this. The timing of requests can change it.
  let statementCount = Infinity;
  let interruptionCount = 0;

  const runCrash: CrashRunner = async task => {
    const statementIndex = randomNumbers[interruptionCount]! % statementCount;
    const report = await crashAndRestart({
      task,
      databaseName,
      statementIndex
    });
    if (report.isTaskInterrupted) interruptionCount += 1;
    else statementCount = report.statementCount;
    return report;
  };

  for (let roundIndex = 0; interruptionCount < killCount; roundIndex++) {
    await runRound(runCrash, roundIndex);
    expect(statementCount).toBeGreaterThan(0);
  }
}

async function waitForConvergence(expectedOverrides: object = {}) {
  await device.session.finishPendingWork();
  await waitUntil(async () => {
    await referenceDevice.syncNow();
    expect(await readDeviceState(device)).toEqual({
      ...(await readDeviceState(referenceDevice)),
      ...expectedOverrides
    });
  });
}

function waitForLastText({ roomId }: BridgedChat, text: string) {
  return waitUntil(async () =>
    expect((await device.getTexts(roomId)).at(-1)).toBe(text)
  );
}

describe.each(DATABASE_NAMES)(
  `${KILLS_PER_DATABASE} kills in the %s database (seed ${SEED})`,
  databaseName => {
    test("during migration leave a device that syncs and decrypts", async () => {
      const { homeserver, account, user } = deployment;
      const encryptedChat = chats.at(-1)!;

      await repeatKills(
        databaseName,
        KILLS_PER_DATABASE,
        async (runCrash, roundIndex) => {
          await device.manager.signOut();

          await runCrash({
            phase: "migration",
            baseUrl: homeserver.baseUrl,
            account
          });

          const { status } = device.manager.state.getValue();
          expect(status).not.toBe("unavailable");
          if (status !== "signedIn") await device.signIn(deployment);
          await waitForUploadedKeys(device, user);
          await encryptedChat.sendContactText(`Message ${roundIndex}`);
          await waitForLastText(encryptedChat, `Message ${roundIndex}`);
          // A new device has no keys for the messages of earlier rounds.
          await waitForConvergence({
            [ENCRYPTED_THREAD_KEY]: expect.anything()
          });
        }
      );
    });

    test("during sync lose no message or room key", async () => {
      const senders = chats.map(chat => chat.sendContactText);
      const extraChatCount = databaseName === "main" ? EXTRA_CHAT_COUNT : 0;
      for (let index = 0; index < extraChatCount; index++) {
        const { contact } = await deployment.bridges.telegram.createDirectChat({
          name: `Contact ${index}`,
          phoneNumber: `+49155500001${10 + index}`
        });
        senders.push(text => contact.sendText(text));
      }

      await repeatKills(
        databaseName,
        KILLS_PER_DATABASE,
        async (runCrash, roundIndex) => {
          await device.manager.closeSession();
          for (const sendText of senders)
            await sendText(`Message ${roundIndex}`);

          await runCrash({ phase: "sync" });

          await waitForConvergence();
          await waitForLastText(chats.at(-1)!, `Message ${roundIndex}`);
        }
      );
    });

    test("during sending deliver each queued message once", async () => {
      const targetChats = chats.slice(-2);
      const fetchTexts = () =>
        Promise.all(chats.map(chat => chat.fetchServerTexts()));

      await repeatKills(
        databaseName,
        KILLS_PER_DATABASE,
        async (runCrash, roundIndex) => {
          const previousTexts = await fetchTexts();
          const messages = [...targetChats, ...targetChats].map(
            ({ roomId }, index) => ({
              roomId,
              text: `Reply ${roundIndex}.${index}`
            })
          );

          const report = await runCrash({ phase: "sending", messages });

          await waitForConvergence();
          const texts = await fetchTexts();
          const sentCount = texts.flat().length - previousTexts.flat().length;
          // The process can die between the commit of `sendText` and its return.
          expect([0, 1]).toContain(sentCount - report.confirmedActionCount);
          expect(texts).toEqual(
            chats.map((chat, chatIndex) => [
              ...previousTexts[chatIndex]!,
              ...messages
                .slice(0, sentCount)
                .filter(message => message.roomId === chat.roomId)
                .map(message => message.text)
            ])
          );
        }
      );
    });
  }
);

test(`${MERGING_KILL_COUNT} kills during merging lose no confirmed merge (seed ${SEED})`, async () => {
  const roomIds: [string, string] = [chats[0]!.roomId, chats[2]!.roomId];
  async function areRoomsMerged() {
    const threads = await Promise.all(roomIds.map(id => device.getThread(id)));
    return new Set(threads.map(thread => thread.id)).size === 1;
  }

  await repeatKills("main", MERGING_KILL_COUNT, async runCrash => {
    if (await areRoomsMerged()) {
      await device.session.contacts.unmergeRooms([roomIds[1]]);
      await waitForConvergence();
    }

    const report = await runCrash({ phase: "merging", roomIds });

    await waitForConvergence();
    if (report.confirmedActionCount > 0)
      expect(await areRoomsMerged()).toBe(true);
  });
});
