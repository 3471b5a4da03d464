import { createChat, type Chat, type InviteOptions } from "./chat";
import type { BridgeContext } from "./context";
import type { Ghosts } from "./ghosts";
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

async function inviteUser(
  { settings }: BridgeContext,
  { bot, user }: Pick<Portal, "bot" | "user">,
  acceptInvite: boolean
): Promise<void> {
  await bot.invite(
    user.userId,
    settings.doublePuppeting ? { "fi.mau.will_auto_accept": true } : {}
  );
  if (acceptInvite || settings.doublePuppeting) await user.join();
}

export async function createPortal(
  context: BridgeContext,
  ghosts: Ghosts,
  { acceptInvite = true, ...info }: PortalInfo & InviteOptions
): Promise<Portal> {
  const roomId = await context.bot.createRoom(buildPortalConfig(context, info));
  const bot = new RoomMember(context.bot, roomId);
  const user = new RoomMember(context.user, roomId);
  for (const contact of info.contacts) await bot.addMember(contact.user);
  let ownGhost = info.ownGhost && (await bot.addMember(info.ownGhost.user));
  await inviteUser(context, { bot, user }, acceptInvite);

  return {
    ...createChat({ reader: bot, user }),
    bot,
    async joinOwnGhost() {
      if (context.settings.doublePuppeting) {
        return new RoomMember(context.user, roomId, {
          "fi.mau.double_puppet_source": `mautrix-${context.definition.id}`
        });
      }
      ownGhost ??= await bot.addMember((await ghosts.getOwnGhost()).user);
      return ownGhost;
    },
    sendDeliveryError: (eventId, reason) =>
      bot.sendEvent("m.room.message", {
        msgtype: "m.notice",
        body: `\u26a0\ufe0f Your message was not bridged: ${reason}`,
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
