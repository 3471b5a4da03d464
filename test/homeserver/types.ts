export type JsonObject = Record<string, unknown>;

export interface Account {
  /** The localpart of the user ID. */
  username: string;
  password: string;
  displayName?: string;
}

export interface AppserviceRegistration {
  id: string;
  asToken: string;
  senderLocalpart: string;
  userNamespaces: { regex: string; exclusive: boolean }[];
}

/** What the fake homeserver and Synapse have in common. */
export interface TestHomeserver {
  serverName: string;
  /** The address for the client under test. */
  baseUrl: string;
  /** The address for bridges and other users, to which injected faults do not apply. */
  internalUrl: string;
  /** Creates the account without a device and returns its user ID. */
  registerUser(account: Account): Promise<string>;
  close(): Promise<void>;
  /** Aborts when `close` is called. */
  closeSignal: AbortSignal;
}

export interface BasicEvent {
  type: string;
  content: JsonObject;
}

export interface ToDeviceEvent extends BasicEvent {
  sender: string;
}

/** A room event in the format of the client-server API. */
export interface ClientEvent extends BasicEvent {
  event_id: string;
  room_id?: string;
  sender: string;
  origin_server_ts: number;
  state_key?: string;
  redacts?: string;
  unsigned?: JsonObject;
}
