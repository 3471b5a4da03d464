import { copyFileSync, existsSync, mkdtempSync } from "node:fs";
import path from "node:path";
import type { ToDeviceEvent } from "./key-server";
import { createNodeCryptoRuntime } from "./node-crypto-runtime";
import { BOB, openDevicePair, TestDevice } from "./test-device";

export const MESSAGE_BODY = "Grüße 🍝";

/** A room key on its way to Bob in a new Olm session, and a message that needs it. */
export interface RoomKeyDelivery {
  toDeviceEvents: ToDeviceEvent[];
  encryptedEvent: string;
}

/** Leaves Bob's store in `directory`, in its state before the delivery. */
export async function prepareRoomKeyDelivery(
  directory: string
): Promise<RoomKeyDelivery> {
  const [alice, bob] = await openDevicePair(createNodeCryptoRuntime(directory));
  const encryptedEvent = await alice.encryptMessage(BOB.userId, MESSAGE_BODY);
  await alice.close();
  await bob.close();
  return {
    toDeviceEvents: bob.server.takeToDeviceEvents(BOB.deviceId),
    encryptedEvent
  };
}

/** Copies Bob's store as a crash would leave it, and returns the new subdirectory that holds the copy. */
export function copyStore(directory: string): string {
  const copyDirectory = mkdtempSync(path.join(directory, "copy-"));
  for (const fileName of [BOB.deviceId, `${BOB.deviceId}-wal`]) {
    const sourcePath = path.join(directory, fileName);
    if (existsSync(sourcePath))
      copyFileSync(sourcePath, path.join(copyDirectory, fileName));
  }
  return copyDirectory;
}

/** Opens Bob from `directory`. `onStatement` sees only the SQL statements that follow the opening. */
export async function openObservedDevice(
  directory: string,
  onStatement: (sql: string) => void
): Promise<TestDevice> {
  let isOpen = false;
  const runtime = createNodeCryptoRuntime(directory, {
    onStatement(sql) {
      if (isOpen) onStatement(sql);
    }
  });
  const bob = await TestDevice.open(runtime, BOB);
  isOpen = true;
  return bob;
}

/** Delivers the room key, calling `onWritePosition` before each SQL write and once after the commit. */
export async function deliverRoomKey(
  directory: string,
  delivery: RoomKeyDelivery,
  onWritePosition: () => void
): Promise<void> {
  const bob = await openObservedDevice(directory, sql => {
    if (!sql.startsWith("SELECT")) onWritePosition();
  });
  await bob.receiveSync(delivery.toDeviceEvents);
  onWritePosition();
  await bob.close();
}

/** Restarts Bob from `directory`. His sync token was not saved, so the server repeats the delivery. */
export async function decryptAfterRestart(
  directory: string,
  delivery: RoomKeyDelivery
): Promise<string> {
  const bob = await TestDevice.open(createNodeCryptoRuntime(directory), BOB);
  try {
    await bob.receiveSync(delivery.toDeviceEvents);
    return await bob.decryptMessage(delivery.encryptedEvent);
  } finally {
    await bob.close();
  }
}
