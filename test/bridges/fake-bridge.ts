import { createBridgeRegistration, registerAppserviceUser } from "./appservice";
import { BotCommands } from "./bot/bot-commands";
import { BotLogins } from "./bot/bot-logins";
import {
  createMemberLookup,
  type DirectChat,
  type GroupChat,
  type InviteOptions
} from "./chat";
import type { BridgeContext } from "./context";
import type { BridgeDefinition, RemoteContact } from "./definitions";
import { Ghosts, type Ghost } from "./ghosts";
import {
  buildBridgeStateContent,
  createManagementRoom,
  type BridgeStateEvent,
  type BridgeStateOptions,
  type ManagementRoom
} from "./management-room";
import type { MatrixUser } from "./matrix-user";
import { createGhostMember, createPortal, type Portal } from "./portal";

export type DirectPortal = Portal & DirectChat;
export type GroupPortal = Portal & GroupChat;

export interface PortalOptions extends InviteOptions {
  /** Replaces the definition's `protocolId`, for example with `gmessages-sms`. */
  protocolId?: string;
  /** The login that owns the portal, for a user who has several on this bridge. */
  loginId?: string;
  /** Whether the own ghost is absent until `joinOwnGhost`, and so no service member. */
  ownGhostJoinsLate?: boolean;
}

export interface DirectPortalOptions extends PortalOptions {
  /** Whether the room has the contact's name and avatar (`private_chat_portal_meta`). Defaults to true. */
  isNamed?: boolean;
}

export interface RemoteGroup {
  name: string;
  members: RemoteContact[];
  avatarUrl?: string;
  channelId?: string;
  roomType?: "group_dm";
}

async function nameAfterContact(
  { bot }: Portal,
  { displayName, avatarUrl }: Ghost
): Promise<void> {
  await bot.sendState("m.room.name", {
    name: displayName,
    "fi.mau.implicit_name": true
  });
  if (avatarUrl) await bot.sendState("m.room.avatar", { url: avatarUrl });
}

/** A mautrix bridge on which the user is logged in. It acts only through the appservice HTTP API. */
export class FakeBridge {
  readonly definition: BridgeDefinition;
  readonly bot: MatrixUser;
  readonly ghosts: Ghosts;
  readonly commands: BotCommands;
  readonly logins: BotLogins;
  private managementRoom?: Promise<ManagementRoom>;

  constructor(private readonly context: BridgeContext) {
    this.definition = context.definition;
    this.bot = context.bot;
    this.ghosts = new Ghosts(context);
    this.commands = new BotCommands(context);
    this.logins = new BotLogins(context.definition, this.commands);
  }

  /** Makes the bot answer invites and commands. It is off by default, because its long poll slows every test. */
  startBot(): Promise<void> {
    return this.commands.startListening();
  }

  async createDirectChat(
    contact: RemoteContact,
    { isNamed = true, ...options }: DirectPortalOptions = {}
  ): Promise<DirectPortal> {
    const ghost = await this.ghosts.getGhost(contact);
    const portal = await createPortal(this.context, this.ghosts, {
      ...options,
      roomType: "dm",
      channelId: this.definition.getDirectChannelId(ghost.remoteId),
      topic: this.definition.getDirectTopic?.(contact) ?? "",
      contacts: [ghost],
      ownGhost: await this.findInitialOwnGhost(options)
    });
    if (isNamed) await nameAfterContact(portal, ghost);
    if (this.context.settings.doublePuppeting) {
      await this.context.user.addDirectRoom(ghost.user.userId, portal.roomId);
    }
    return { ...portal, contact: createGhostMember(ghost, portal.roomId) };
  }

  async createGroupChat(
    { members, ...group }: RemoteGroup,
    options: PortalOptions = {}
  ): Promise<GroupPortal> {
    const ghostsByName = new Map<string, Ghost>();
    for (const member of members)
      ghostsByName.set(member.name, await this.ghosts.getGhost(member));

    const portal = await createPortal(this.context, this.ghosts, {
      ...options,
      ...group,
      channelId:
        group.channelId ?? this.definition.getGroupChannelId(group.name),
      contacts: [...ghostsByName.values()],
      ownGhost: await this.findInitialOwnGhost(options)
    });
    const membersByName = new Map(
      [...ghostsByName].map(([name, ghost]) => [
        name,
        createGhostMember(ghost, portal.roomId)
      ])
    );
    return { ...portal, getMember: createMemberLookup(membersByName) };
  }

  /** The first call starts the bot and creates the room. */
  async getManagementRoom(
    options: InviteOptions = {}
  ): Promise<ManagementRoom> {
    // A signed-in app sends a command as soon as the room exists.
    await this.startBot();
    this.managementRoom ??= createManagementRoom(this.context, options);
    const room = await this.managementRoom;
    this.commands.managementRoomId = room.roomId;
    return room;
  }

  async sendBridgeState(
    state: BridgeStateEvent,
    options: BridgeStateOptions = {}
  ): Promise<string> {
    const { bot } = await this.getManagementRoom();
    const { id, name } = this.definition.login;
    this.logins.loginsById.set(options.loginId ?? id, { name, state });
    return bot.sendEvent(
      "m.room.message",
      buildBridgeStateContent(this.definition, state, options),
      options
    );
  }

  private async findInitialOwnGhost({
    ownGhostJoinsLate = this.definition.ownGhostJoinsLate
  }: PortalOptions): Promise<Ghost | undefined> {
    if (ownGhostJoinsLate || this.context.settings.doublePuppeting)
      return undefined;
    return this.ghosts.getOwnGhost();
  }
}

/** The homeserver must have loaded `createBridgeRegistration(definition)`. */
export async function startBridge(
  options: Omit<BridgeContext, "bot">
): Promise<FakeBridge> {
  const { homeserver, definition } = options;
  const bot = await registerAppserviceUser(
    homeserver,
    createBridgeRegistration(definition),
    `${definition.id}bot`
  );
  await bot.setProfile({ displayname: `${definition.displayName} bridge bot` });
  return new FakeBridge({ ...options, bot });
}
