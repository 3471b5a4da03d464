import type { SyncResponse } from "../../homeserver";
import type { BridgeContext } from "../context";
import { RoomMember } from "../room-member";

export interface Command {
  args: string[];
  /** The bot, in the room of the command. */
  room: RoomMember;
}

type CommandHandler = (command: Command) => Promise<unknown>;

/** Returns false if no input is expected. */
type InputHandler = (input: string) => Promise<boolean>;

/** Accepts the user's invites and dispatches their commands, as mautrix does. */
export class BotCommands {
  /** The operator can change it. */
  prefix: string;
  isUserPermitted = true;
  managementRoomId?: string;
  handleInput: InputHandler = async () => false;
  private readonly handlers = new Map<string, CommandHandler>();
  private queue: Promise<void> = Promise.resolve();
  private startup?: Promise<void>;

  constructor(private readonly context: BridgeContext) {
    this.prefix = context.definition.commandPrefix;
    this.registerCommand("help", ({ room }) =>
      room.sendNotice(
        `This is your management room: prefixing commands with \`${this.prefix}\` is not required.`
      )
    );
    this.registerCommand("set-management-room", ({ room }) => {
      this.managementRoomId = room.roomId;
      return room.sendNotice("Management room updated");
    });
  }

  registerCommand(name: string, handler: CommandHandler): void {
    this.handlers.set(name, handler);
  }

  startListening(): Promise<void> {
    const { bot, homeserver } = this.context;
    this.startup ??= bot.observeSync(response => {
      this.queue = this.queue
        .then(() => this.handleSync(response))
        .catch((error: unknown) => {
          if (!homeserver.closeSignal.aborted)
            console.error(`${bot.userId} failed`, error);
        });
    });
    return this.startup;
  }

  /** Like a stopped bridge. The returned function starts it again, and it then handles what it missed. */
  pauseBot(): () => void {
    let resumeBot!: () => void;
    const resumed = new Promise<void>(resolve => (resumeBot = resolve));
    this.queue = this.queue.then(() => resumed);
    return resumeBot;
  }

  private async handleSync({ rooms }: SyncResponse) {
    const { bot, user } = this.context;
    for (const roomId of Object.keys(rooms?.invite ?? {}))
      await this.answerInvite(new RoomMember(bot, roomId));
    for (const [roomId, { timeline }] of Object.entries(rooms?.join ?? {})) {
      for (const { sender, content } of timeline.events) {
        if (sender === user.userId && typeof content.body === "string")
          await this.handleText(new RoomMember(bot, roomId), content.body);
      }
    }
  }

  private async answerInvite(room: RoomMember) {
    if (!this.isUserPermitted) return room.leave();
    await room.join();
    const hint = this.managementRoomId
      ? `Use \`${this.prefix} help\` for help.`
      : "Use `help` for help or `login` to log in.\n\nThis room has been marked as your management room.";
    this.managementRoomId ??= room.roomId;
    await room.sendText(
      `Hello, I'm a ${this.context.definition.displayName} bridge bot.\n\n${hint}`
    );
  }

  private async handleText(room: RoomMember, body: string) {
    if (room.roomId !== this.managementRoomId && !body.startsWith(this.prefix))
      return;
    const text = body.startsWith(`${this.prefix} `)
      ? body.slice(this.prefix.length + 1)
      : body;
    const [name = "", ...args] = text.trim().split(/\s+/);
    const handler = this.handlers.get(name.toLowerCase());
    if (handler) await handler({ args, room });
    else if (!(await this.handleInput(text)))
      await room.sendNotice(
        "Unknown command, use the `help` command for help."
      );
  }
}
