import {
  deleteMuteRules,
  isPermanentRefusal,
  putMuteRule,
  putRoomAccountData,
  setRoomTag,
  type MatrixClient
} from "../matrix";
import type { Logger } from "../runtime";
import type { Store } from "../storage";
import { FLAG_TAGS, MARKED_UNREAD_EVENT_TYPE } from "./room-flags";
import { updateThreadSummaries } from "./summaries";
import type { ThreadFlag } from "./types";

export interface FlagUploadDependencies {
  store: Store;
  client: MatrixClient;
  userId: string;
  logger: Logger;
}

interface PendingFlag {
  roomId: string;
  flag: ThreadFlag;
  pendingValue: number;
}

function sendFlag(
  { client, userId }: FlagUploadDependencies,
  { roomId, flag, pendingValue }: PendingFlag
): Promise<void> {
  const isSet = Boolean(pendingValue);
  if (flag === "muted")
    return isSet
      ? putMuteRule(client, roomId)
      : deleteMuteRules(client, roomId);
  if (flag === "markedUnread") {
    return putRoomAccountData(client, userId, {
      roomId,
      type: MARKED_UNREAD_EVENT_TYPE,
      content: { unread: isSet }
    });
  }
  return setRoomTag(client, userId, { roomId, tag: FLAG_TAGS[flag], isSet });
}

/** A change that the homeserver refuses is reverted. */
async function uploadFlag(
  dependencies: FlagUploadDependencies,
  pendingFlag: PendingFlag
) {
  const { roomId, flag, pendingValue } = pendingFlag;
  let acceptedValue: number | null = pendingValue;
  try {
    await sendFlag(dependencies, pendingFlag);
  } catch (error) {
    if (!isPermanentRefusal(error)) throw error;
    dependencies.logger.warn("flags.uploadRefused", error);
    acceptedValue = null;
  }
  await dependencies.store.write(async transaction => {
    // A change made during the request has another value, and stays pending.
    await transaction.execute(
      `UPDATE room_flags SET syncedValue = coalesce(?, syncedValue), pendingValue = nullif(pendingValue, ?)
       WHERE roomId = ? AND flag = ?`,
      [acceptedValue, pendingValue, roomId, flag]
    );
    await updateThreadSummaries(transaction, [roomId]);
  });
}

export async function uploadPendingFlags(
  dependencies: FlagUploadDependencies
): Promise<void> {
  const pendingFlags = await dependencies.store.read(reader =>
    reader.selectRows<PendingFlag>(
      "SELECT roomId, flag, pendingValue FROM room_flags WHERE pendingValue IS NOT NULL"
    )
  );
  for (const pendingFlag of pendingFlags)
    await uploadFlag(dependencies, pendingFlag);
}
