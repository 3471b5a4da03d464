import { ApiClient } from "../../homeserver/api-client";
import { SYNAPSE_SERVER_NAME } from "../synapse";
import type { NetworkEmulation, Person } from "./networks";
import {
  RemoteChat,
  type ChatDescription,
  type DeliveredEvent,
  type RemoteUser
} from "./remote-chat";

/** The fields of `fi.mau.bridge_state` that a network connector sets. */
export interface ConnectionState {
  state_event:
    | "CONNECTING"
    | "CONNECTED"
    | "TRANSIENT_DISCONNECT"
    | "BAD_CREDENTIALS"
    | "UNKNOWN_ERROR"
    | "LOGGED_OUT";
  error?: string;
  message?: string;
  user_action?: "RELOGIN" | "OPEN_NATIVE" | "RESTART";
}

export interface DeliveryFailure {
  message: string;
  /** Selects "was not bridged" over "may not have been bridged". Defaults to true. */
  isCertain?: boolean;
  /** Selects `FAIL_PERMANENT` over `FAIL_RETRIABLE`. */
  isPermanent?: boolean;
}

export interface RemoteAccountOptions {
  bridgeUrl: string;
  emulation: NetworkEmulation;
  matrixUserId: string;
  owner: Person;
}

/** Scripts what the remote network does for one account. */
export class RemoteAccount {
  readonly loginId: string;
  readonly self: RemoteUser;
  private readonly options: RemoteAccountOptions;
  private readonly controlApi: ApiClient;
  private readonly contacts: Person[] = [];

  constructor(options: RemoteAccountOptions) {
    this.options = options;
    this.loginId = options.emulation.describeLogin(options.owner).loginId;
    this.self = this.getRemoteUser(options.owner);
    this.controlApi = new ApiClient({
      baseUrl: `${options.bridgeUrl}/control/accounts/${this.loginId}`
    });
  }

  /** The identifiers that `person` has on this network. */
  getRemoteUser(person: Person): RemoteUser {
    const { emulation } = this.options;
    const user = emulation.describeUser(person);
    return {
      ...user,
      phoneNumber: person.isPhoneNumberHidden ? undefined : person.phoneNumber,
      ghostUserId: `@${emulation.definition.name.network_id}_${user.remoteId}:${SYNAPSE_SERVER_NAME}`
    };
  }

  /** Declares the account to the bridge process, which keeps it in memory. */
  async uploadProfile(): Promise<void> {
    const { emulation, matrixUserId, owner } = this.options;
    await this.controlApi.put("", {
      ...emulation.describeLogin(owner),
      matrixUserId,
      self: this.self,
      contacts: this.contacts.map(person => ({
        user: this.getRemoteUser(person),
        chat: this.describeDirectChat(person)
      }))
    });
  }

  /** Replaces the displayed QR payload or pairing code. */
  refreshLoginCode(code: string): Promise<void> {
    return this.postLoginAction("refresh", code);
  }

  /** Scans the QR code, or enters the pairing code, in the network's own app. */
  confirmLogin(): Promise<void> {
    return this.postLoginAction("confirm");
  }

  failLogin(message: string): Promise<void> {
    return this.postLoginAction("fail", message);
  }

  timeOutLogin(): Promise<void> {
    return this.failLogin(this.options.emulation.loginTimeoutMessage);
  }

  /** After `BAD_CREDENTIALS` or `LOGGED_OUT` the bridge refuses to deliver messages. */
  async setConnectionState(state: ConnectionState): Promise<void> {
    await this.controlApi.put("/state", state);
  }

  /** Adds `person` to the contact list, which `resolve-identifier` and `start-chat` search. */
  async addContact(person: Person): Promise<RemoteUser> {
    this.contacts.push(person);
    await this.uploadProfile();
    return this.getRemoteUser(person);
  }

  /** Creates the portal. `person` is not added to the contact list. */
  createDirectChat(person: Person): Promise<RemoteChat> {
    return RemoteChat.createPortal(
      this.controlApi,
      this.describeDirectChat(person)
    );
  }

  createGroupChat({
    name,
    topic,
    members
  }: {
    name: string;
    topic?: string;
    members: Person[];
  }): Promise<RemoteChat> {
    return RemoteChat.createPortal(this.controlApi, {
      id: this.options.emulation.createGroupChatId(),
      isDirect: false,
      name,
      topic,
      members: members.map(person => this.getRemoteUser(person))
    });
  }

  /** Makes the remote network reject the next event from Matrix. */
  async failNextDelivery(failure: DeliveryFailure): Promise<void> {
    await this.controlApi.put("/next-failure", { isCertain: true, ...failure });
  }

  /** The events delivered to all chats since the bridge process started, oldest first. */
  listDeliveredEvents(): Promise<DeliveredEvent[]> {
    return this.controlApi.get("/delivered-events");
  }

  private describeDirectChat(person: Person): ChatDescription {
    return {
      ...this.options.emulation.describeDirectChat(person),
      isDirect: true,
      members: [this.getRemoteUser(person)]
    };
  }

  /** Waits until a login to this account displays a code, then applies the action. */
  private async postLoginAction(
    type: "refresh" | "confirm" | "fail",
    value?: string
  ): Promise<void> {
    await this.controlApi.post("/login-actions", { type, value });
  }
}
