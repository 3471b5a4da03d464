import type { BridgeDefinition } from "../definitions";
import type { BotCommands, Command } from "./bot-commands";
import { getLoginFlows, type FlowScript } from "./login-flows";
import { LoginProcess } from "./login-process";

/** The user's logins on one bridge, and the commands that manage them. */
export class BotLogins {
  readonly loginsById = new Map<string, { name: string; state: string }>();
  flows: Record<string, FlowScript>;
  /** The account that the next completed login yields. */
  nextLogin: { id: string; name: string };
  successText = "Successfully logged in as";
  /** Called when a login starts to wait for the network's own app. */
  onCodeDisplayed: (process: LoginProcess) => void = () => {};
  pendingLogin?: LoginProcess;

  constructor(
    { id, login }: BridgeDefinition,
    private readonly commands: BotCommands
  ) {
    this.flows = getLoginFlows(id);
    this.nextLogin = login;
    this.loginsById.set(login.id, { name: login.name, state: "CONNECTED" });

    commands.registerCommand("list-logins", ({ room }) =>
      room.sendNotice(this.formatLogins())
    );
    commands.registerCommand("login", command => this.startLogin(command));
    commands.registerCommand("relogin", ({ args, room }) =>
      this.startLogin({ args: args.slice(1), room })
    );
    commands.registerCommand("logout", command => this.logOut(command));
    commands.registerCommand("cancel", command => this.cancelLogin(command));
    commands.handleInput = async input =>
      (await this.pendingLogin?.submitInput(input)) ?? false;
  }

  getPendingLogin(): LoginProcess {
    if (!this.pendingLogin) throw new Error("No login is in progress");
    return this.pendingLogin;
  }

  private formatLogins() {
    const lines = [...this.loginsById].map(
      ([id, { name, state }]) => `* \`${id}\` (${name}) - \`${state}\``
    );
    return lines.join("\n") || "You're not logged in";
  }

  private async startLogin({ args: [flowId], room }: Command) {
    if (this.pendingLogin) {
      return room.sendNotice(
        `You already have an ongoing login. You can use \`${this.commands.prefix} cancel\` to cancel it.`
      );
    }
    const flows = Object.entries(this.flows);
    const [, flow] =
      flows.find(([id]) => id === flowId || flows.length === 1) ?? [];
    if (!flow) {
      const lines = flows.map(
        ([id, { description }]) => `* \`${id}\` - ${description}`
      );
      return room.sendNotice(
        `Please specify a login flow, e.g. \`login ${flows[0]?.[0]}\`.\n\n${lines.join("\n")}`
      );
    }

    const endLogin = async (failureReason?: string) => {
      const { id, name } = this.nextLogin;
      this.pendingLogin = undefined;
      if (!failureReason) this.loginsById.set(id, { name, state: "CONNECTED" });
      await room.sendNotice(
        failureReason
          ? `Login failed: ${failureReason}`
          : `${this.successText} ${name}`
      );
    };
    this.pendingLogin = new LoginProcess(
      room,
      flow,
      endLogin,
      this.onCodeDisplayed
    );
    return this.pendingLogin.completeStep();
  }

  private logOut({ args: [loginId = ""], room }: Command) {
    return room.sendNotice(
      this.loginsById.delete(loginId)
        ? "Logged out"
        : `Login \`${loginId}\` not found`
    );
  }

  private async cancelLogin({ room }: Command) {
    await room.sendNotice(
      this.pendingLogin ? "Login cancelled." : "No ongoing command."
    );
    await this.pendingLogin?.failLogin("context canceled");
  }
}
