import { ROOM_BRIDGE_STATE_SQL } from "../bridges";
import {
  findActionRefusal,
  findContentRefusal,
  readMessage,
  readRoomFeatures,
  type RelationAction,
  type SendRefusal
} from "../messages";
import { readOwnUserId, selectValues, type Reader } from "../storage";
import { SendRefusedError, type NewEvent } from "./types";

interface Relation {
  roomId: string;
  action: RelationAction;
  targetEventId: string;
}

function throwIfRefused(refusal: SendRefusal | null, roomId: string): void {
  if (refusal)
    throw new SendRefusedError(refusal.reason, roomId, refusal.limit);
}

export async function assertRoomReachable(
  reader: Reader,
  roomId: string
): Promise<void> {
  const [bridgeState] = await selectValues<string>(
    reader,
    `SELECT ${ROOM_BRIDGE_STATE_SQL} FROM rooms WHERE roomId = ? AND membership = 'join'`,
    [roomId]
  );
  if (!bridgeState) throw new SendRefusedError("roomUnavailable", roomId);
  if (bridgeState !== "connected")
    throw new SendRefusedError("bridgeNotConnected", roomId);
}

export async function assertRelationAllowed(
  reader: Reader,
  { roomId, action, targetEventId }: Relation,
  nowTs: number
): Promise<void> {
  const target = await readMessage(reader, targetEventId);
  if (target?.roomId !== roomId)
    throw new SendRefusedError("targetUnavailable", roomId);
  const context = {
    features: await readRoomFeatures(reader, roomId),
    userId: await readOwnUserId(reader),
    nowTs
  };
  throwIfRefused(findActionRefusal(action, target, context), roomId);
}

/** Rejects with `SendRefusedError` unless the room and its network can take `event` now. */
export async function assertSendable(
  reader: Reader,
  event: NewEvent,
  nowTs: number
): Promise<void> {
  const { roomId, replyToEventId } = event;
  await assertRoomReachable(reader, roomId);
  const relation = replyToEventId
    ? { action: "reply" as const, targetEventId: replyToEventId }
    : event.change;
  if (relation)
    await assertRelationAllowed(reader, { roomId, ...relation }, nowTs);
  const features = await readRoomFeatures(reader, roomId);
  throwIfRefused(findContentRefusal(features, event), roomId);
}
