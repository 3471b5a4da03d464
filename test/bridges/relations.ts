import type { JsonObject } from "../homeserver";
import type { RoomMember } from "./room-member";

export function buildReply(targetId: string, body: string): JsonObject {
  return {
    msgtype: "m.text",
    body,
    "m.relates_to": { "m.in_reply_to": { event_id: targetId } }
  };
}

export function buildEdit(targetId: string, body: string): JsonObject {
  return {
    msgtype: "m.text",
    body: `* ${body}`,
    "m.new_content": { msgtype: "m.text", body },
    "m.relates_to": { rel_type: "m.replace", event_id: targetId }
  };
}

export function buildReaction(targetId: string, key: string): JsonObject {
  return {
    "m.relates_to": { rel_type: "m.annotation", event_id: targetId, key }
  };
}

/** Publishes what the room's network can carry, as a bridge bot does. */
export function declareFeatures(
  bot: RoomMember,
  features: JsonObject
): Promise<string> {
  return bot.sendState("com.beeper.room_features", features);
}
