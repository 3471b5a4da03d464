import type { JsonObject } from "../homeserver";
import { createChat, type Chat, type InviteOptions } from "./chat";
import type { BridgeContext } from "./context";
import type { BridgeDefinition } from "./definitions";
import { RoomMember, type SendOptions } from "./room-member";

export interface ManagementRoom extends Chat {
  bot: RoomMember;
}

/** The states that a bridge reports under the default `bridge_status_notices: errors`. */
export type BridgeStateEvent =
  "BAD_CREDENTIALS" | "UNKNOWN_ERROR" | "TRANSIENT_DISCONNECT" | "CONNECTED";

export interface BridgeStateOptions extends SendOptions {
  /** A code such as `wa-logged-out`. */
  error?: string;
  message?: string;
  /** Defaults to the login of the bridge's definition. */
  loginId?: string;
}

/** The room that a bot creates when it has something to report and the user has none. */
export async function createManagementRoom(
  context: BridgeContext,
  { acceptInvite = true }: InviteOptions
): Promise<ManagementRoom> {
  const roomId = await context.bot.createRoom({
    name: context.definition.displayName,
    topic: `${context.definition.displayName} bridge management room`,
    is_direct: true,
    power_level_content_override: { users: { [context.user.userId]: 50 } },
    invite: [context.user.userId]
  });
  const bot = new RoomMember(context.bot, roomId);
  const user = new RoomMember(context.user, roomId);
  if (acceptInvite) await user.join();
  return { ...createChat({ reader: bot, user }), bot };
}

export function buildBridgeStateContent(
  { login }: BridgeDefinition,
  state: BridgeStateEvent,
  {
    error,
    message,
    loginId = login.id,
    timestamp = Date.now()
  }: BridgeStateOptions
): JsonObject {
  const errorSuffix = error ? ` (\`${error}\`)` : "";
  const messageSuffix = message ? `: ${message}` : "";
  return {
    msgtype: state === "CONNECTED" ? "m.notice" : "m.text",
    body: `State update for ${login.name}: \`${state}\`${errorSuffix}${messageSuffix}`,
    "fi.mau.bridge_state": {
      state_event: state,
      error,
      message,
      user_action: state === "BAD_CREDENTIALS" ? "RELOGIN" : undefined,
      remote_id: loginId,
      remote_name: login.name,
      timestamp: Math.floor(timestamp / 1000),
      ttl: error ? 3600 : 21_600,
      source: "bridge"
    }
  };
}
