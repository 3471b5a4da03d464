import { selectValues, waitForStoredValue, type SqlValue } from "../storage";
import type { ContactDependencies } from "./dependencies";
import { NewChatError } from "./errors";

const ROOM_TIMEOUT_MS = 30_000;

/** Waits until sync has stored `roomId` and its row of `rooms` satisfies `conditionSql`. */
export async function waitForRoom(
  dependencies: ContactDependencies,
  roomId: string,
  conditionSql: string,
  parameters: readonly SqlValue[] = []
): Promise<void> {
  const sql = `SELECT roomId FROM rooms WHERE roomId = ? AND (${conditionSql})`;
  const storedRoomId = await waitForStoredValue(
    dependencies,
    async reader =>
      (await selectValues<string>(reader, sql, [roomId, ...parameters]))[0],
    ROOM_TIMEOUT_MS
  );
  if (!storedRoomId) throw new NewChatError("notSynced", roomId);
}
