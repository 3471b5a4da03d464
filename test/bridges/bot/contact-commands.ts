import type { RemoteContact } from "../definitions";
import type { DirectPortal, FakeBridge } from "../fake-bridge";
import type { Ghost } from "../ghosts";
import type { Command } from "./bot-commands";

function createLink(id: string, text: string): string {
  return `<a href="https://matrix.to/#/${id.replace("!", "%21")}">${text}</a>`;
}

function createStartChatReply(
  { remoteId, displayName, user }: Ghost,
  roomId: string
) {
  return {
    msgtype: "m.notice",
    body: `Created chat with \`${remoteId}\` / ${displayName}: ${displayName} (https://matrix.to/#/${roomId})`,
    format: "org.matrix.custom.html",
    formatted_body: `Created chat with <code>${remoteId}</code> / ${createLink(user.userId, displayName)}: ${createLink(roomId, displayName)}`
  };
}

/**
 * Makes the bot answer `resolve-identifier` and `start-chat` for the numbers of
 * `contacts`. The returned list receives each portal that the bot creates.
 */
export function registerContactCommands(
  bridge: FakeBridge,
  contacts: readonly RemoteContact[]
): DirectPortal[] {
  const portals: DirectPortal[] = [];

  function registerLookup(
    name: string,
    answerCommand: (
      command: Command,
      contact: RemoteContact,
      ghost: Ghost
    ) => Promise<unknown>
  ) {
    bridge.commands.registerCommand(name, async command => {
      const identifier = command.args.at(-1);
      const contact = contacts.find(
        ({ phoneNumber }) => phoneNumber === identifier
      );
      if (!contact)
        return command.room.sendNotice(
          `Identifier \`${identifier}\` not found`
        );
      return answerCommand(
        command,
        contact,
        await bridge.ghosts.getGhost(contact)
      );
    });
  }

  registerLookup("resolve-identifier", ({ room }, _contact, ghost) =>
    room.sendNotice(`Found \`${ghost.remoteId}\` / ${ghost.displayName}`)
  );
  registerLookup("start-chat", async ({ room }, contact, ghost) => {
    const portal = await bridge.createDirectChat(contact, {
      acceptInvite: false
    });
    portals.push(portal);
    return room.sendEvent(
      "m.room.message",
      createStartChatReply(ghost, portal.roomId)
    );
  });
  return portals;
}
