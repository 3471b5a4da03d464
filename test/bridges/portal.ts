import { createChat, type Chat, type InviteOptions } from "./chat";
import type { BridgeContext } from "./context";
import type { Ghost, Ghosts } from "./ghosts";
import {
  buildBridgeInfoEvents,
  buildPortalConfig,
  type PortalInfo
} from "./portal-state";
import { RoomMember } from "./room-member";

export interface Portal extends Chat {
  bot: RoomMember;
  /**
   * Returns the sender of what the user writes in the network's own app: their own ghost,
   * or with double puppeting the user.
   */
  joinOwnGhost(): Promise<RoomMember>;
  /** Posts the notice that the user's message `eventId` did not reach the remote network. */
  sendDeliveryError(eventId: string, reason: string): Promise<string>;
  /** As when a chat changes between SMS and RCS, or from a phone number to a LID. */
  updateBridgeInfo(
    changes: Partial<Pick<PortalInfo, "protocolId" | "channelId">>
  ): Promise<void>;
}

/** What mautrix adds to every message from the remote network. */
const bridgedMessageDefaults = {
  "com.beeper.disappearing_timer": {},
  "m.mentions": {}
};

const autoAcceptedInvite = { "fi.mau.will_auto_accept": true };

export function createGhostMember(ghost: Ghost, roomId: string): RoomMember {
  return new RoomMember(ghost.user, roomId, bridgedMessageDefaults);
}

function createDoublePuppetMarker({ definition }: BridgeContext) {
  return { "fi.mau.double_puppet_source": `mautrix-${definition.id}` };
}

function createDoublePuppet(
  context: BridgeContext,
  roomId: string
): RoomMember {
  return new RoomMember(context.user, roomId, {
    ...bridgedMessageDefaults,
    ...createDoublePuppetMarker(context)
  });
}

async function joinAsDoublePuppet(context: BridgeContext, user: RoomMember) {
  const content = {
    ...(await context.user.getProfile()),
    ...createDoublePuppetMarker(context),
    membership: "join"
  };
  await user.sendState("m.room.member", content, user.userId);
}

async function joinGhost(bot: RoomMember, ghost: Ghost): Promise<RoomMember> {
  const member = createGhostMember(ghost, bot.roomId);
  await bot.invite(member.userId, autoAcceptedInvite);
  await member.join();
  return member;
}

/** As in mautrix, the user is invited before the ghosts join. */
export async function createPortal(
  context: BridgeContext,
  ghosts: Ghosts,
  { acceptInvite = true, ...info }: PortalInfo & InviteOptions
): Promise<Portal> {
  const roomId = await context.bot.createRoom(buildPortalConfig(context, info));
  const bot = new RoomMember(context.bot, roomId);
  const user = new RoomMember(context.user, roomId);
  const { doublePuppeting } = context.settings;

  await bot.invite(user.userId, doublePuppeting ? autoAcceptedInvite : {});
  if (doublePuppeting) await joinAsDoublePuppet(context, user);
  else if (acceptInvite) await user.join();
  for (const contact of info.contacts) await joinGhost(bot, contact);
  let ownGhost = info.ownGhost && (await joinGhost(bot, info.ownGhost));

  return {
    ...createChat({ reader: bot, user }),
    bot,
    async joinOwnGhost() {
      if (doublePuppeting) return createDoublePuppet(context, roomId);
      ownGhost ??= await joinGhost(bot, await ghosts.getOwnGhost());
      return ownGhost;
    },
    sendDeliveryError: (eventId, reason) =>
      bot.sendEvent("m.room.message", {
        msgtype: "m.notice",
        body: `\u26a0\ufe0f Your message was not bridged: ${reason}`,
        "m.mentions": { user_ids: [user.userId] },
        "m.relates_to": { "m.in_reply_to": { event_id: eventId } }
      }),
    async updateBridgeInfo(changes) {
      Object.assign(info, changes);
      for (const event of buildBridgeInfoEvents(context, info)) {
        await bot.sendState(event.type, event.content, event.state_key);
      }
    }
  };
}
