import { z } from "zod";
import { jsonObjectSchema } from "../schemas";
import type { Store } from "../store";
import { Room } from "../store/room";
import type { User } from "../store/users";
import { powerLevelsSchema } from "./access";
import { appendJoinEvent, inviteUser } from "./membership";

const stateEventSchema = z.object({
  type: z.string(),
  state_key: z.string().optional(),
  content: jsonObjectSchema
});

export const createRoomSchema = z.object({
  preset: z
    .enum(["private_chat", "trusted_private_chat", "public_chat"])
    .default("private_chat"),
  name: z.string().optional(),
  topic: z.string().optional(),
  invite: z.array(z.string()).default([]),
  is_direct: z.boolean().default(false),
  initial_state: z.array(stateEventSchema).default([]),
  creation_content: jsonObjectSchema.optional(),
  power_level_content_override: jsonObjectSchema.optional()
});

type RoomConfig = z.infer<typeof createRoomSchema>;
type StateEvent = z.infer<typeof stateEventSchema>;

const defaultEventLevels = {
  "m.room.avatar": 50,
  "m.room.canonical_alias": 50,
  "m.room.encryption": 100,
  "m.room.history_visibility": 100,
  "m.room.name": 50,
  "m.room.power_levels": 100,
  "m.room.server_acl": 100,
  "m.room.tombstone": 150
};

function buildInitialState(config: RoomConfig): StateEvent[] {
  const { name, topic, preset } = config;
  const powerLevels = {
    ...powerLevelsSchema.parse({ events: defaultEventLevels }),
    ...config.power_level_content_override
  };
  return [
    { type: "m.room.power_levels", content: powerLevels },
    {
      type: "m.room.join_rules",
      content: { join_rule: preset === "public_chat" ? "public" : "invite" }
    },
    {
      type: "m.room.history_visibility",
      content: { history_visibility: "shared" }
    },
    ...(preset === "public_chat"
      ? []
      : [
          { type: "m.room.guest_access", content: { guest_access: "can_join" } }
        ]),
    ...config.initial_state,
    ...(name === undefined ? [] : [{ type: "m.room.name", content: { name } }]),
    ...(topic === undefined
      ? []
      : [{ type: "m.room.topic", content: { topic } }])
  ];
}

export function createRoom(
  store: Store,
  creator: User,
  config: RoomConfig
): Room {
  const sender = creator.userId;
  const invitees = config.invite.map(userId => store.users.get(userId));
  const room = new Room(store.stream);
  store.rooms.set(room.roomId, room);

  room.appendEvent({
    type: "m.room.create",
    sender,
    stateKey: "",
    content: {
      ...config.creation_content,
      ...(config.preset === "trusted_private_chat" && {
        additional_creators: config.invite
      }),
      room_version: "12"
    }
  });
  appendJoinEvent(room, creator);
  for (const { type, content, state_key: stateKey = "" } of buildInitialState(
    config
  )) {
    room.appendEvent({ type, sender, stateKey, content });
  }
  for (const invitee of invitees) {
    inviteUser(room, {
      sender,
      invitee,
      content: config.is_direct ? { is_direct: true } : {}
    });
  }
  return room;
}
