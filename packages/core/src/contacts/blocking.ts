import {
  fetchGlobalAccountData,
  putGlobalAccountData,
  readObject
} from "../matrix";
import { THREAD_ID_SQL } from "../messages";
import { GLOBAL_SCOPE, readAccountData, saveAccountData } from "../rooms";
import { selectValues, type Reader } from "../storage";
import { updateThreadSummaries } from "../threads";
import type { ContactDependencies } from "./dependencies";
import type { Contact } from "./types";

const IGNORE_LIST_TYPE = "m.ignored_user_list";

function readPeerUserIds(reader: Reader, threadId: string): Promise<string[]> {
  return selectValues<string>(
    reader,
    `SELECT peerUserId FROM rooms CROSS JOIN identities USING (roomId)
     WHERE threadId = ${THREAD_ID_SQL} AND peerUserId IS NOT NULL
     EXCEPT SELECT userId FROM own_ghosts`,
    [threadId]
  );
}

export async function readBlockState(
  reader: Reader,
  threadId: string
): Promise<Contact["blockState"]> {
  const peerUserIds = await readPeerUserIds(reader, threadId);
  if (peerUserIds.length === 0) return "unavailable";
  const content = await readAccountData(reader, GLOBAL_SCOPE, IGNORE_LIST_TYPE);
  const ignoredUsers = readObject(content, "ignored_users") ?? {};
  return peerUserIds.every(userId => userId in ignoredUsers)
    ? "blocked"
    : "unblocked";
}

/** Starts from the homeserver's copy of the ignore list, since a write replaces all of it. */
export async function setBlocked(
  { store, client, userId }: ContactDependencies,
  threadId: string,
  isBlocked: boolean
): Promise<void> {
  const peerUserIds = await store.read(reader =>
    readPeerUserIds(reader, threadId)
  );
  const currentContent = await fetchGlobalAccountData(
    client,
    userId,
    IGNORE_LIST_TYPE
  );
  const ignoredUsers = { ...readObject(currentContent, "ignored_users") };
  for (const peerUserId of peerUserIds) {
    if (isBlocked) ignoredUsers[peerUserId] = {};
    else delete ignoredUsers[peerUserId];
  }

  const content = { ...currentContent, ignored_users: ignoredUsers };
  await putGlobalAccountData(client, userId, IGNORE_LIST_TYPE, content);
  await store.write(async transaction => {
    await saveAccountData(transaction, [
      { roomId: GLOBAL_SCOPE, type: IGNORE_LIST_TYPE, content }
    ]);
    await updateThreadSummaries(transaction, [threadId]);
  });
}
